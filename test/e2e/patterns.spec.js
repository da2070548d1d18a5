import { expect, test } from "./support/fixtures";

const CARD_NAMES = ["reframing", "traps", "tags", "distribution", "weekdays", "year"];

for (const period of ["month", "year", "all"]) {
  test(`the demo scenario fills every patterns card for the period "${period}"`, async ({ app, t }) => {
    await app.openPreview("demo");
    await app.openTab(t("tabs.mood"));
    await app.pressButton(t("patterns.title"));

    await app.selectRadio(t(`patterns.periods.${period}`));

    for (const cardName of CARD_NAMES) {
      await expect(app.getHeading(t(`patterns.${cardName}.title`))).toBeVisible();
      await expect(app.getText(t(`patterns.${cardName}.empty`))).toBeHidden();
    }
  });
}
