const NativePluralRules = Intl.PluralRules;
const COUNTS = [0, 1, 2, 5, 11, 21, 22];

describe("without a native Intl.PluralRules, as on Hermes", () => {
  let createI18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    // The polyfill checks Intl.PluralRules when it loads, so a static import would run too early.
    ({ createI18n } = require("@/locales/createI18n"));
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  test.each([
    ["ru", ["0 записей", "1 запись", "2 записи", "5 записей", "11 записей", "21 запись", "22 записи"]],
    ["pl", ["0 wpisów", "1 wpis", "2 wpisy", "5 wpisów", "11 wpisów", "21 wpisów", "22 wpisy"]],
    ["lt", ["0 įrašų", "1 įrašas", "2 įrašai", "5 įrašai", "11 įrašų", "21 įrašas", "22 įrašai"]],
  ])("%s selects the plural form of each count", (locale, expectedTexts) => {
    const i18n = createI18n(locale);

    expect(COUNTS.map((count) => i18n.t("tags.entryCount", { count }))).toEqual(expectedTexts);
  });
});
