import { expect, test } from "./support/fixtures";

/** Opens step 3 of the sample draft, whose belief is 80, and returns its slider and the centre of the slider's track. */
async function openBeliefSlider({ page, app, t }) {
  await app.openPreview("demo");
  await app.pressButton(t("home.continue.draft", { step: 4 }));
  await app.pressButton(t("common.back"));
  const slider = page.getByRole("slider");
  const { x, y, width, height } = await slider.locator('div:has(> [style*="translateX"])').boundingBox();
  return { slider, x: x + width / 2, y: y + height / 2 };
}

test("sets the rating for a tap on the track", async ({ page, app, t }) => {
  const { slider, x, y } = await openBeliefSlider({ page, app, t });
  await page.mouse.click(x, y);
  await expect(slider).toHaveAttribute("aria-valuenow", "50");
});

test("keeps the rating for a vertical drag that starts on the track", async ({ page, app, t }) => {
  const { slider, x, y } = await openBeliefSlider({ page, app, t });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 120, { steps: 10 });
  await page.mouse.up();
  await app.waitUntilStable();
  await expect(slider).toHaveAttribute("aria-valuenow", "80");
});
