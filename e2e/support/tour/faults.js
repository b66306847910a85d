import fs from 'node:fs';
import { createRequire } from 'node:module';

const AXE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const GRAVE = ['serious', 'critical'];
// More than the longest screen needs, and less than a list of every country.
const MOST_GROWTH = 3000;

/** In the page: runs axe-core once the app has drawn itself. */
async function runAxe(options) {
  const frame = () => new Promise((drawn) => globalThis.requestAnimationFrame(drawn));
  await frame().then(frame);
  return (await globalThis.axe.run({ resultTypes: ['violations'], ...options })).violations;
}

const axeFaults = async (page, options) =>
  (await page.evaluate(runAxe, options))
    .filter(({ impact }) => GRAVE.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));

/** In the page: what is too small for a thumb, sticks out sideways, or is cut off without a sign. */
function layoutFaults() {
  const { document, innerWidth, getComputedStyle: styleOf } = globalThis;
  const TOUCH = 44;
  const TARGETS =
    'a, button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${element.ariaLabel || element.textContent || element.outerHTML}`);
  // The calendar's dates do not scroll themselves: they are moved along with its grid.
  const movesSideways = (element) =>
    Boolean(element) &&
    (/auto|scroll/.test(styleOf(element).overflowX) ||
      element.style.transform.includes('translateX') ||
      movesSideways(element.parentElement));
  const hasText = (element) =>
    [...element.childNodes].some((node) => node.nodeName === '#text' && node.data.trim());

  for (const element of document.body.querySelectorAll('*')) {
    const isTarget = element.matches(TARGETS);
    if (!isTarget && !hasText(element)) continue;
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const { left, right, width, height } = (
      element.closest('label') ?? element
    ).getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) {
      if (!movesSideways(element)) report('beyond the edge', element);
    } else if (isTarget && Math.round(Math.min(width, height)) < TOUCH) {
      report(`only ${width}×${height} points`, element);
    }
    const isCut = hasText(element) && element.scrollWidth > element.clientWidth + 1;
    if (isCut && styleOf(element).textOverflow !== 'ellipsis') report('cut off', element);
  }
  return faults;
}

/** In the page: how much taller it must be for nothing inside it to scroll. */
function heightOutOfSight() {
  const hidden = [...globalThis.document.body.querySelectorAll('*')]
    .filter((element) => /auto|scroll/.test(globalThis.getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hidden);
}

/**
 * The faults of layout, and every serious or critical one that axe-core finds in light or dark. It
 * leaves the page in the other scheme, since drawing it anew is the slowest part.
 */
export async function faultsOn(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE);
  const size = page.viewportSize();
  const faults = await page.evaluate(layoutFaults);

  // axe-core judges no contrast in what a scrolling view has out of sight, so the window grows.
  const more = Math.min(await page.evaluate(heightOutOfSight), MOST_GROWTH);
  if (more > 0) {
    faults.push(...(await axeFaults(page, { runOnly: ['scrollable-region-focusable'] })));
    await page.setViewportSize({ ...size, height: size.height + more });
  }
  faults.push(...(await axeFaults(page)));

  const isDark = await page.evaluate(
    () => globalThis.matchMedia('(prefers-color-scheme: dark)').matches,
  );
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  faults.push(...(await axeFaults(page, { runOnly: ['color-contrast'] })));
  await page.setViewportSize(size);
  return faults;
}
