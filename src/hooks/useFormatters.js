import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { LANGUAGES } from "@/locales/languages";
import { selectTimeZone, selectToday } from "@/store/clockSlice";
import { addDays, getLocalTime, getYear, parseDate } from "@/utils/date";

/** Returns functions that format dates, times and numbers in the app's language. A `patternName` is a key under `dateFormat`. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);
  const { dayjsLocale } = LANGUAGES[i18n.language];

  const applyPattern = (dateTime, patternName) => dateTime.locale(dayjsLocale).format(t(`dateFormat.${patternName}`));
  const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

  const formatDate = (date, patternName) => capitalizeText(applyPattern(parseDate(date), patternName));
  const formatWeekday = (weekday, patternName) => capitalizeText(applyPattern(parseDate(today).day(weekday), patternName));
  const formatTime = (timestamp) => applyPattern(getLocalTime(timestamp, timeZone), "time");

  /** Adds the year unless it is the current one. `length` is "long" or "short". */
  const formatDay = (date, length = "long") => formatDate(date, getYear(date) === getYear(today) ? length : `${length}WithYear`);

  function formatRelativeDay(date, length) {
    if (date === today) return t("common.today");
    if (date === addDays(today, -1)) return t("common.yesterday");
    return formatDay(date, length);
  }

  function formatNumber(value, decimalCount = 0) {
    return value.toLocaleString(i18n.language, { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount });
  }

  // Hermes on iOS ignores Intl's signDisplay option.
  function formatDelta(value, decimalCount) {
    const magnitude = formatNumber(Math.abs(value), decimalCount);
    if (value === 0) return magnitude;
    return value > 0 ? `+${magnitude}` : `−${magnitude}`;
  }

  return { formatDate, formatWeekday, formatTime, formatDay, formatRelativeDay, formatNumber, formatDelta };
}
