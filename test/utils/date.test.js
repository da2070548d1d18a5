import * as fc from "fast-check";
import {
  addDays,
  addMonths,
  buildMonthGrid,
  getLocalDate,
  getLocalTime,
  getMonthRange,
  getTrailingRange,
  getYearRange,
  listDates,
  listMonths,
  splitRangeByYear,
} from "@/utils/date";
import { assertProperty } from "../helpers/properties";

describe("local time", () => {
  test.each([
    ["2025-06-10T20:58:00Z", "Europe/Vilnius", "2025-06-10 23:58"],
    ["2025-06-10T21:02:00Z", "Europe/Vilnius", "2025-06-11 00:02"],
    ["2025-12-31T11:10:00Z", "Pacific/Auckland", "2026-01-01 00:10"],
    ["2025-12-31T11:10:00Z", "Asia/Kathmandu", "2025-12-31 16:55"],
    ["2026-01-01T05:00:00Z", "Pacific/Honolulu", "2025-12-31 19:00"],
    ["2025-10-26T00:30:00Z", "Europe/Vilnius", "2025-10-26 03:30"],
    ["2025-10-26T01:30:00Z", "Europe/Vilnius", "2025-10-26 03:30"],
  ])("%s in %s is %s", (timestamp, timeZone, expected) => {
    expect(getLocalTime(timestamp, timeZone).format("YYYY-MM-DD HH:mm")).toBe(expected);
  });

  test("at 00:30 after a 23-hour day in Vilnius, the last 7 days include that day", () => {
    const today = getLocalDate("2025-03-31T00:30:00+03:00", "Europe/Vilnius");
    expect(listDates(getTrailingRange(today, 7))).toEqual([25, 26, 27, 28, 29, 30, 31].map((day) => `2025-03-${day}`));
  });
});

describe("calendar arithmetic", () => {
  test.each([
    ["2024-02-28", 1, "2024-02-29"],
    ["2025-02-28", 1, "2025-03-01"],
    ["2025-10-26", 1, "2025-10-27"],
    ["2026-01-01", -1, "2025-12-31"],
  ])("%s plus %i days is %s", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test.each([
    ["2025-12", 1, "2026-01"],
    ["2025-03", -1, "2025-02"],
  ])("%s plus %i months is %s", (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toBe(expected);
  });

  test("a trailing range of 30 days is the end date and the 29 days before it", () => {
    expect(getTrailingRange("2025-03-01", 30)).toEqual({ startDate: "2025-01-31", endDate: "2025-03-01" });
  });

  test("February of a leap year ends on the 29th", () => {
    expect(getMonthRange("2024-02")).toEqual({ startDate: "2024-02-01", endDate: "2024-02-29" });
  });

  test("the months of a year hold the dates of that year", () => {
    expect(listMonths(2024).map(getMonthRange).flatMap(listDates)).toEqual(listDates(getYearRange(2024)));
  });
});

describe("buildMonthGrid", () => {
  test("gives October 2025, in which European clocks go back, 31 distinct cells", () => {
    expect(new Set(buildMonthGrid("2025-10", 1).flat().filter(Boolean)).size).toBe(31);
  });

  test.each([
    [0, 0],
    [1, 6],
    [6, 1],
  ])("with firstWeekday %i, puts Sunday 1 June 2025 at index %i", (firstWeekday, expectedIndex) => {
    expect(buildMonthGrid("2025-06", firstWeekday)[0].indexOf("2025-06-01")).toBe(expectedIndex);
  });

  test.each([
    ["2027-02", 4],
    ["2025-10", 5],
    ["2025-03", 6],
  ])("gives %s %i weeks of seven cells from Monday", (month, weekCount) => {
    expect(buildMonthGrid(month, 1).map((week) => week.length)).toEqual(Array(weekCount).fill(7));
  });

  test("holds each day of any month once, in order", () => {
    const inputArbitrary = fc.record({ year: fc.integer({ min: 1900, max: 2200 }), monthIndex: fc.nat(11), firstWeekday: fc.nat(6) });
    assertProperty(
      fc.property(inputArbitrary, ({ year, monthIndex, firstWeekday }) => {
        const dates = Array.from({ length: 31 }, (_, index) => new Date(Date.UTC(year, monthIndex, index + 1)).toISOString().slice(0, 10));
        const month = dates[0].slice(0, 7);
        expect(buildMonthGrid(month, firstWeekday).flat().filter(Boolean)).toEqual(dates.filter((date) => date.startsWith(month)));
      }),
    );
  });
});

test("splitting any range by year keeps each of its dates once, in order", () => {
  assertProperty(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 800 }), (dayOffset, dayCount) => {
      const range = getTrailingRange(addDays("2024-01-01", dayOffset), dayCount);
      expect(splitRangeByYear(range).flatMap(listDates)).toEqual(listDates(range));
    }),
  );
});
