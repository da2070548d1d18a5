import path from "node:path";
import { captureState } from "./support/captureState";
import { test } from "./support/fixtures";
import { runTour } from "./support/runTour";
import { createLargeTextVariant, createSmallScreenVariant, THEME_VARIANTS } from "./support/variants";
import { TOURS } from "./tours";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const VARIANTS = [...THEME_VARIANTS, createSmallScreenVariant("de"), createSmallScreenVariant("ru"), createLargeTextVariant("de")];

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use(variant.options);

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName} tour reaches and captures each state`, async ({ app, t }) => {
        await runTour(tour, { app, t }, (stateName) => captureState(app, path.join(OUTPUT_DIRECTORY, variant.name, stateName)));
      });
    }
  });
}
