import { getCalendars, getLocales } from "expo-localization";
import { PixelRatio } from "react-native";

export const device = {
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  getTimeZone: () => getCalendars()[0].timeZone,
  /** Returns 0 for Sunday through 6 for Saturday. expo-localization counts from 1. */
  getFirstWeekday: () => getCalendars()[0].firstWeekday - 1,
  getFontScale: () => PixelRatio.getFontScale(),
};
