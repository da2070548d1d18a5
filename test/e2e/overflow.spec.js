import { LANGUAGES } from "../../src/locales/languages";
import { findTextOverflow } from "./support/findTextOverflow";
import { expect, test } from "./support/fixtures";
import { collectFindings } from "./support/runTour";
import { createLargeTextVariant, createSmallScreenVariant } from "./support/variants";
import { TOURS } from "./tours";

const VARIANTS = Object.keys(LANGUAGES).flatMap((language) => [createSmallScreenVariant(language), createLargeTextVariant(language)]);

const listTexts = (translation) => (typeof translation === "string" ? [translation] : Object.values(translation).flatMap(listTexts));

async function listOverflows(page, language) {
  const findings = await page.evaluate(findTextOverflow, listTexts(LANGUAGES[language].translation));
  return findings.map(({ fault, text }) => `“${text}” ${fault}`);
}

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use(variant.options);

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`${tourName} tour has no overflowing text`, async ({ page, app, t, language }) => {
        expect(await collectFindings(tour, { app, t }, () => listOverflows(page, language))).toEqual([]);
      });
    }
  });
}
