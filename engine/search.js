import { derivedOnce } from './catalog.js';

const lettersOf = (pairs) => Object.fromEntries(pairs.split(' ').map((pair) => pair.split(':')));

/** Letters that are not a Latin letter with a mark, as someone without them on the keyboard types. */
const PLAIN = lettersOf(
  'đ:d ð:d ł:l ø:o ß:ss æ:ae œ:oe þ:th ı:i ħ:h ' +
    'а:a б:b в:v г:g ґ:g д:d ђ:d е:e є:ie ж:zh з:z и:i і:i ј:j к:k л:l љ:lj м:m н:n њ:nj о:o п:p ' +
    'р:r с:s т:t ћ:c у:u ф:f х:kh ц:ts ч:ch џ:dz ш:sh щ:shch ъ: ы:y ь: э:e ю:iu я:ia ' +
    'α:a β:v γ:g δ:d ε:e ζ:z η:i θ:th ι:i κ:k λ:l μ:m ν:n ξ:x ο:o π:p ρ:r σ:s ς:s τ:t υ:u φ:f ' +
    'χ:ch ψ:ps ω:o',
);

/** The other way to do without a letter, which passports use too. */
const SPELLED_OUT = lettersOf(
  'đ:dj ä:ae ö:oe ü:ue ø:oe å:aa ђ:dj ж:z х:h ц:c ч:c ш:s й:y ю:yu я:ya υ:y',
);

const NOT_ASCII = /[^ -~]/g;
const MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’`´ʼ]/g;
const PHONE_NUMBER = /^[+(]*\d[\d\s()/-]{4,}$/;
const BATCH_SIZE = 200;

const swap = (text, letters) => text.replace(NOT_ASCII, (letter) => letters[letter] ?? letter);

const plain = (text) => swap(text.normalize('NFD').replace(MARKS_AND_APOSTROPHES, ''), PLAIN);

/** 'Đurđević' gives 'durdevic' and 'djurdjevic'. */
export function spellingsOf(text) {
  const lower = text.toLowerCase().normalize();
  return [...new Set([plain(lower), plain(swap(lower, SPELLED_OUT))])];
}

/** A document's name, in the host's spelling if that is the same name: DURDEVIC stays Đurđević. */
export const nameAsTyped = (scanned, typed) =>
  typed && spellingsOf(typed.replaceAll('-', ' ')).includes(scanned.toLowerCase())
    ? typed
    : scanned;

/** A scanned passport says MUELLER, and the host looks for Muller. */
const contracted = (text) => text.replace(/([aou])e|(d)j/g, '$1$2');

const digitsOf = (phone) => phone.replace(/\D/g, '');

/** All that a stay can be found by. */
const searchTextOf = derivedOnce(({ leadGuest, siteName }) => {
  const names = spellingsOf(
    `${leadGuest.firstName} ${leadGuest.lastName}`.trim() || (siteName ?? ''),
  );
  return [...new Set([...names, contracted(names[0])]), digitsOf(leadGuest.phone)].join(' ');
});

/** Each word of a query, in its spellings. A phone number is one word, without its leading zeros. */
function wordsOf(query) {
  if (PHONE_NUMBER.test(query)) return [[digitsOf(query).replace(/^0+(?=.)/, '')]];
  return query
    .split(/[\s,-]+/)
    .filter(Boolean)
    .map(spellingsOf);
}

function holdsAll(text, words) {
  for (const spellings of words) {
    const found = text.includes(spellings[0]) || (spellings[1] && text.includes(spellings[1]));
    if (!found) return false;
  }
  return true;
}

const batchesOf = derivedOnce((stays) =>
  Array.from({ length: Math.ceil(stays.length / BATCH_SIZE) }, (_, n) =>
    stays.slice(n * BATCH_SIZE, (n + 1) * BATCH_SIZE),
  ),
);

/** One look at a batch's `joined` texts rules out most batches, far quicker than a look at `each`. */
const textsOf = derivedOnce((batch) => {
  const each = batch.map(searchTextOf);
  return { each, joined: each.join(' ') };
});

/** Does ahead, a little with each step, the work that the first search of a list would have to. */
export function* prepareSearch(reservations) {
  for (const batch of batchesOf(reservations)) yield textsOf(batch);
}

/** The first `limit` stays whose lead guest's name or phone number holds every word of the query. */
export function searchStays(reservations, query, limit = Infinity) {
  const words = wordsOf(query.trim());
  if (words.length === 0) return reservations.slice(0, limit);
  const found = [];
  for (const batch of batchesOf(reservations)) {
    const { each, joined } = textsOf(batch);
    if (holdsAll(joined, words)) found.push(...batch.filter((_, n) => holdsAll(each[n], words)));
    if (found.length >= limit) break;
  }
  return found.slice(0, limit);
}

/** An empty list of choices lets all through. A stay is in a date range if any of its days is. */
export function filterStays(reservations, { statuses, sources, from, to }) {
  if (statuses.length === 0 && sources.length === 0 && !from && !to) return reservations;
  return reservations.filter(
    (stay) =>
      (statuses.length === 0 || statuses.includes(stay.status)) &&
      (sources.length === 0 || sources.includes(stay.source)) &&
      (!from || stay.checkOut >= from) &&
      (!to || stay.checkIn <= to),
  );
}

/**
 * Current and coming stays, soonest first, then ended ones, latest first. Only the distinct dates are
 * sorted, of which even the largest account has few.
 */
export function inListOrder(reservations, today) {
  const [current, ended] = [new Map(), new Map()];
  for (const stay of reservations) {
    const byDate = stay.checkOut < today ? ended : current;
    const sameDay = byDate.get(stay.checkIn);
    if (sameDay) sameDay.push(stay);
    else byDate.set(stay.checkIn, [stay]);
  }
  const ordered = [];
  for (const date of [...current.keys()].sort()) ordered.push(...current.get(date));
  for (const date of [...ended.keys()].sort().reverse()) ordered.push(...ended.get(date));
  return ordered;
}
