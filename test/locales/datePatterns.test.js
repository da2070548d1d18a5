import { LOCALES } from "@/entities/settings";
import { LANGUAGES } from "@/locales/languages";
import { listDates, listMonths, parseDate } from "@/utils/date";
import { collapseWhitespace } from "@/utils/text";

const SUNDAY_EVENING = "2025-11-09T21:05";
const DATES_IN_EACH_MONTH = listMonths(2025).map((month) => `${month}-09`);
const DATES_OF_ONE_WEEK = listDates({ startDate: "2025-11-03", endDate: "2025-11-09" });

function formatDate(date, locale, patternName) {
  const { dayjsLocale, translation } = LANGUAGES[locale];
  return collapseWhitespace(parseDate(date).locale(dayjsLocale).format(translation.dateFormat[patternName]));
}

const EXPECTED_TEXTS = {
  en: { long: "Sunday, November 9", short: "Nov 9", shortWithYear: "Nov 9, 2025", monthAndYear: "November 2025", time: "9:05 PM" },
  lt: { long: "lapkričio 9 d., sekmadienis", short: "lapkričio 9 d.", shortWithYear: "2025-11-09", monthAndYear: "2025 m. lapkritis", time: "21:05" },
  ru: { long: "воскресенье, 9 ноября", short: "9 нояб.", shortWithYear: "9 нояб. 2025 г.", monthAndYear: "ноябрь 2025", time: "21:05" },
  pl: { long: "niedziela, 9 listopada", short: "9 lis", shortWithYear: "9 lis 2025", monthAndYear: "listopad 2025", time: "21:05" },
  es: { long: "domingo, 9 de noviembre", short: "9 nov", shortWithYear: "9 nov 2025", monthAndYear: "noviembre de 2025", time: "21:05" },
  fr: { long: "dimanche 9 novembre", short: "9 nov.", shortWithYear: "9 nov. 2025", monthAndYear: "novembre 2025", time: "21:05" },
  de: { long: "Sonntag, 9. November", short: "9. Nov.", shortWithYear: "9. Nov. 2025", monthAndYear: "November 2025", time: "21:05" },
  pt: { long: "domingo, 9 de novembro", short: "9 de nov.", shortWithYear: "9 de nov. de 2025", monthAndYear: "novembro de 2025", time: "21:05" },
  tr: { long: "9 Kasım Pazar", short: "9 Kas", shortWithYear: "9 Kas 2025", monthAndYear: "Kasım 2025", time: "21:05" },
};

describe.each(LOCALES)("in %s", (locale) => {
  test.each(["long", "short", "shortWithYear", "monthAndYear", "time"])("%s gives the expected text", (patternName) => {
    expect(formatDate(SUNDAY_EVENING, locale, patternName)).toBe(EXPECTED_TEXTS[locale][patternName]);
  });

  test("longWithYear equals the CLDR full date in every month", () => {
    const formatter = new Intl.DateTimeFormat(locale, { dateStyle: "full", timeZone: "UTC" });
    const expectedTexts = DATES_IN_EACH_MONTH.map((date) => collapseWhitespace(formatter.format(new Date(date))));

    expect(DATES_IN_EACH_MONTH.map((date) => formatDate(date, locale, "longWithYear"))).toEqual(expectedTexts);
  });

  test.each([
    ["monthShort", 5, DATES_IN_EACH_MONTH],
    ["weekdayShort", 4, DATES_OF_ONE_WEEK],
    ["weekdayNarrow", 2, DATES_OF_ONE_WEEK],
  ])("%s has at most %i characters", (patternName, maxLength, dates) => {
    const texts = dates.map((date) => formatDate(date, locale, patternName));

    expect(texts.filter((text) => text.length > maxLength)).toEqual([]);
  });
});
