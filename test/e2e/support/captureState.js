// Consecutive screenshots overlap, so that nothing stays hidden behind the floating tab bar.
const SCROLL_FRACTION = 0.75;
const MAX_PAGE_COUNT = 14;

/** Runs in the page. Returns the vertical scroller of the top sheet or screen, or the root element when nothing scrolls. */
function findScroller() {
  const isScroller = (element) => ["auto", "scroll"].includes(getComputedStyle(element).overflowY) && element.scrollHeight > element.clientHeight + 1;
  return [...document.querySelectorAll('#root div:not([aria-hidden="true"] *)')].findLast(isScroller) ?? document.documentElement;
}

/** Content of more than MAX_PAGE_COUNT pages gets its first two pages and its last. */
function listScrollOffsets({ scrollHeight, clientHeight }) {
  const maxOffset = scrollHeight - clientHeight;
  const pageHeight = clientHeight * SCROLL_FRACTION;
  const pageCount = Math.ceil(maxOffset / pageHeight) + 1;
  if (pageCount > MAX_PAGE_COUNT) return [0, pageHeight, maxOffset];
  return Array.from({ length: pageCount }, (_, index) => Math.min(index * pageHeight, maxOffset));
}

/** Writes `<basePath>.png`, then `<basePath>.2.png` and so on for content that scrolls, and restores the scroll position. */
export async function captureState(app, basePath) {
  const scroller = await app.page.evaluateHandle(findScroller);
  const metrics = await scroller.evaluate(({ scrollTop, scrollHeight, clientHeight }) => ({ scrollTop, scrollHeight, clientHeight }));

  async function scrollToOffset(offset) {
    await scroller.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), offset);
    await app.waitUntilStable();
  }

  for (const [index, offset] of listScrollOffsets(metrics).entries()) {
    await scrollToOffset(offset);
    await app.page.screenshot({ path: index === 0 ? `${basePath}.png` : `${basePath}.${index + 1}.png` });
  }
  await scrollToOffset(metrics.scrollTop);
}
