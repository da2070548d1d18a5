import { getLocaleFirstWeekday, findSupportedLocale } from "@/entities/settings";

test.each(["en", "pt"])("the week starts on Sunday in %s", (locale) => {
  expect(getLocaleFirstWeekday(locale)).toBe(0);
});

test.each(["lt", "ru", "pl", "es", "fr", "de", "tr"])("the week starts on Monday in %s", (locale) => {
  expect(getLocaleFirstWeekday(locale)).toBe(1);
});

test.each([
  [["lt", "en"], "lt"],
  [["ja", null, "de"], "de"],
  [["ja"], "en"],
])("the device languages %j select %s", (languageCodes, expected) => {
  expect(findSupportedLocale(languageCodes)).toBe(expected);
});
