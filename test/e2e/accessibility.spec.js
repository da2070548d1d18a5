import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";
import { collectFindings } from "./support/runTour";
import { THEME_VARIANTS } from "./support/variants";
import { TOURS } from "./tours";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

async function listViolations(page) {
  // Legacy mode runs the same rules without opening a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id} at ${node.target}: ${node.failureSummary.replace(/\s+/g, " ")}`));
}

for (const variant of THEME_VARIANTS) {
  test.describe(variant.name, () => {
    test.use(variant.options);

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName} tour has no WCAG 2.1 A or AA violation`, async ({ page, app, t }) => {
        expect(await collectFindings(tour, { app, t }, () => listViolations(page))).toEqual([]);
      });
    }
  });
}
