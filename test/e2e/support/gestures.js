import { expect } from "@playwright/test";

const MOVE_COUNT = 10;

async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Swipes from the centre of `locator` by `distance` pixels, to the right when it is positive.
 * Playwright's own touchscreen only taps, and a mouse drag would end in a click on `locator`.
 */
export async function swipeHorizontally(locator, distance) {
  const page = locator.page();
  const cdp = await page.context().newCDPSession(page);
  const { x, y } = await getCenter(locator);

  await cdp.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber += 1) {
    await cdp.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [{ x: x + (distance * moveNumber) / MOVE_COUNT, y }] });
  }
  await cdp.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await cdp.detach();
}

/** Holds the thumb of `slider` and moves it until the slider shows `rating` (0-100). */
export async function dragSlider(slider, rating) {
  const { mouse } = slider.page();
  // The thumb has no role. It is the only part of the slider that is positioned by a transform.
  const thumb = slider.locator('[style*="translateX"]');
  const travelDistance = await thumb.evaluate((element) => element.parentElement.offsetWidth - element.offsetWidth);
  const position = await getCenter(thumb);
  const getRating = async () => Number(await slider.getAttribute("aria-valuenow"));

  async function moveThumb() {
    position.x += ((rating - (await getRating())) / 100) * travelDistance;
    await mouse.move(position.x, position.y, { steps: MOVE_COUNT });
    await slider.evaluate(() => new Promise(requestAnimationFrame));
    return getRating();
  }

  await mouse.move(position.x, position.y);
  await mouse.down();
  await expect.poll(moveThumb).toBe(rating);
  await mouse.up();
}
