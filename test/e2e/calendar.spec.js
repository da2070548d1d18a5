import { expect, test } from "./support/fixtures";
import { swipeHorizontally } from "./support/gestures";

const SWIPE_DISTANCE = 120;

test.beforeEach(async ({ app, t }) => {
  await app.openPreview("empty");
  await app.openTab(t("tabs.mood"));
});

test("a swipe to the right shows the previous month", async ({ app }) => {
  await swipeHorizontally(app.getButton("Wednesday, January 13"), SWIPE_DISTANCE);

  await expect(app.getButton("December 2026")).toBeVisible();
  await expect(app.getButton("Wednesday, December 16, 2026")).toBeVisible();
});

test("a swipe to the left shows the next month", async ({ app, t }) => {
  await app.pressButton(t("calendar.previousMonth"));

  await swipeHorizontally(app.getButton("Wednesday, December 16, 2026"), -SWIPE_DISTANCE);

  await expect(app.getButton("January 2027")).toBeVisible();
  await expect(app.getButton("Wednesday, January 13")).toBeVisible();
});
