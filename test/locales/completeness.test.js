import { LOCALES } from "@/entities/settings";
import { LANGUAGES } from "@/locales/languages";
import { getTexts, isPluralKey, removePluralSuffix } from "./translations";

const ENGLISH_TEXTS = getTexts("en");
const ENGLISH_KEYS = Object.keys(ENGLISH_TEXTS);

const getEnglishText = (key) => ENGLISH_TEXTS[isPluralKey(key) ? `${removePluralSuffix(key)}_other` : key];

const listPlaceholders = (text = "") => (text.match(/{{.*?}}/g) ?? []).sort();

test("every locale that the settings accept has a translation file", () => {
  expect(Object.keys(LANGUAGES)).toEqual(LOCALES);
});

describe.each(LOCALES)("%s.json", (locale) => {
  const texts = getTexts(locale);
  const keys = Object.keys(texts);

  test("has the keys of en.json and no others", () => {
    const listBaseKeys = (fileKeys) => [...new Set(fileKeys.map(removePluralSuffix))].sort();

    expect(listBaseKeys(keys)).toEqual(listBaseKeys(ENGLISH_KEYS));
  });

  test("has exactly the CLDR plural categories of its language", () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const baseKeys = ENGLISH_KEYS.filter((key) => key.endsWith("_other")).map(removePluralSuffix);
    const expectedKeys = baseKeys.flatMap((baseKey) => pluralCategories.map((category) => `${baseKey}_${category}`));

    expect(keys.filter(isPluralKey).sort()).toEqual(expectedKeys.sort());
  });

  test("has the placeholders of each English text", () => {
    const placeholders = keys.map((key) => [key, listPlaceholders(texts[key])]);
    const expectedPlaceholders = keys.map((key) => [key, listPlaceholders(getEnglishText(key))]);

    expect(placeholders).toEqual(expectedPlaceholders);
  });

  test("has no empty text", () => {
    expect(keys.filter((key) => texts[key].trim() === "")).toEqual([]);
  });

  test("has no straight double quotation mark", () => {
    expect(keys.filter((key) => texts[key].includes('"'))).toEqual([]);
  });

  test("has one lowercase word as erase.word", () => {
    expect(texts["erase.word"]).toMatch(/^\p{Ll}+$/u);
  });
});
