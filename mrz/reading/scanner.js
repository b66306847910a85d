import { decide } from './decide.js';
import { EFFORT, examine } from './examine.js';
import { hintFor } from './hints.js';
import { normalise } from './odds.js';

const FRAMES_KEPT = 6;
// After this many sightings, more are unlikely to help, and the owner is shown what there is.
const ENOUGH_FRAMES = { doubtful: 3, failing: 6 };
// A passing glance at print is not yet a reason to say that this is the wrong side.
const FRAMES_BEFORE_TURN_OVER = 3;
// Relatives' documents can differ in as few as a dozen characters.
const MOST_CONTRADICTIONS = 3;

function isSameDocument(a, b) {
  if (a.rows !== b.rows || a.columns !== b.columns) return false;
  const agreement = (odds, at) => odds.reduce((sum, share, i) => sum + share * b.odds[at][i], 0);
  return a.odds.filter((odds, at) => agreement(odds, at) < 0.01).length <= MOST_CONTRADICTIONS;
}

/**
 * The geometric mean of the sightings' odds, each weighted by how sure it is of that cell. A cell
 * hidden in one frame is taken from the others, and the same blur seen twice is no more certain.
 */
function vote(sightings) {
  const odds = sightings[0].odds.map((_, at) => {
    const views = sightings.map((sighting) => sighting.odds[at]);
    const weights = normalise(views.map((view) => Math.max(...view) ** 2));
    return normalise(
      views[0].map((_share, i) => views.reduce((all, view, n) => all * view[i] ** weights[n], 1)),
    );
  });
  return { ...sightings[0], odds };
}

const isClean = (result) => Boolean(result?.checksValid) && result.doubtful.length === 0;

/**
 * Reads successive frames of one camera. `add(frame)` gives `{result, done, hint}`: the best
 * reading so far or null, whether to stop, and if not, what would help. It keeps no pixels.
 */
export function createScanner({ today }) {
  let sightings = [];
  let result = null;
  let framesOfOtherPrint = 0;

  function takeIn({ sighting, reading }) {
    const earlier = sightings.filter((other) => isSameDocument(sighting, other));
    sightings = [sighting, ...earlier].slice(0, FRAMES_KEPT);
    const voted = earlier.length > 0 && decide(vote(sightings), today)?.result;
    const prefersVote = voted && (voted.checksValid || !reading.result.checksValid);
    result = prefersVote && !isClean(reading.result) ? voted : reading.result;
  }

  return {
    add(frame) {
      const found = examine(frame, today, EFFORT.live);
      if (found.reading) takeIn(found);
      const done = { result, done: true, hint: null };
      if (found.reading && isClean(result)) return done;
      const hint = hintFor(found);
      // A zone that is partly out of view fails its checks however often it is seen.
      const failing = hint === 'moveBack' ? Infinity : ENOUGH_FRAMES.failing;
      const enough = result?.checksValid ? ENOUGH_FRAMES.doubtful : failing;
      if (found.reading && sightings.length >= enough) return done;
      framesOfOtherPrint = hint === 'turnOver' ? framesOfOtherPrint + 1 : 0;
      const tooSoon = hint === 'turnOver' && framesOfOtherPrint < FRAMES_BEFORE_TURN_OVER;
      return { result, done: false, hint: tooSoon ? 'aim' : hint };
    },
  };
}
