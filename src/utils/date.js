import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

// A date is "YYYY-MM-DD" text and a month is "YYYY-MM" text. Arithmetic runs in UTC, where every day has 24 hours.
const DATE_FORMAT = "YYYY-MM-DD";

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

export const parseDate = (date) => dayjs.utc(date);

export const addDays = (date, dayCount) => parseDate(date).add(dayCount, "day").format(DATE_FORMAT);

export const addMonths = (month, monthCount) => parseDate(month).add(monthCount, "month").format("YYYY-MM");

export const getMonth = (date) => date.slice(0, 7);

export const getYear = (date) => Number(date.slice(0, 4));

export const getDayOfMonth = (date) => Number(date.slice(8));

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

export const getTrailingRange = (endDate, dayCount) => ({ startDate: addDays(endDate, 1 - dayCount), endDate });

export const getMonthRange = (month) => ({ startDate: `${month}-01`, endDate: parseDate(month).endOf("month").format(DATE_FORMAT) });

export const getYearRange = (year) => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });

/** For ranges that do not overlap, the result starts after it ends, and so holds no date. */
export function intersectRanges(first, second) {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function splitRangeByYear(range) {
  const firstYear = getYear(range.startDate);
  const yearCount = getYear(range.endDate) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => intersectRanges(range, getYearRange(firstYear + index)));
}

export const listMonths = (year) => Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));

export const listWeekdays = (firstWeekday) => Array.from({ length: DAYS_PER_WEEK }, (_, index) => (firstWeekday + index) % DAYS_PER_WEEK);

export function listDates({ startDate, endDate }) {
  const dayCount = parseDate(endDate).diff(parseDate(startDate), "day") + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the weeks of `month` as arrays of seven dates, with null for the days of other months. */
export function buildMonthGrid(month, firstWeekday) {
  const dates = listDates(getMonthRange(month));
  const leadingCount = listWeekdays(firstWeekday).indexOf(getWeekday(dates[0]));
  const weekCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount] ?? null),
  );
}

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const fields = { year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat("en-US", { ...fields, hourCycle: "h23", timeZone }));
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns the wall-clock time of `timestamp` in `timeZone`, as a dayjs object in UTC mode.
 * Hermes caches the UTC offset, so Date's local getters keep the old zone after the phone changes it.
 */
export function getLocalTime(timestamp, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(timestamp));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, Number(value)]));
  return dayjs.utc(Date.UTC(year, month - 1, day, hour, minute));
}

export const getLocalDate = (timestamp, timeZone) => getLocalTime(timestamp, timeZone).format(DATE_FORMAT);
