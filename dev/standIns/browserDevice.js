const MONDAY = 1;

/** A phone whose language is `locale`, or the browser's when that is undefined. */
export function createBrowserDevice({ locale, fontScale }) {
  return {
    getLanguageCodes: () => (locale ? [locale] : navigator.languages.map((languageTag) => languageTag.split("-")[0])),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getFirstWeekday: () => MONDAY,
    getFontScale: () => fontScale,
  };
}
