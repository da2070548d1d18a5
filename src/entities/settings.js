import { z } from "zod";
import { timestampSchema } from "./fields";

export const LOCALES = ["en", "lt", "ru", "pl", "es", "fr", "de", "pt", "tr"];
export const LOCK_DELAYS_SEC = [0, 30, 60, 300, 900];
export const WEEK_STARTS = ["language", "device"];

export const DEFAULT_SETTINGS = {
  locale: "en",
  weekStart: "language",
  lockDelaySec: 60,
  pinHash: null,
  pinSalt: null,
  failedAttempts: 0,
  lockedUntil: null,
};

/** An invalid preference takes its default. An invalid PIN field fails the parse, because a default would remove the lock. */
export const storedSettingsSchema = z
  .object({
    locale: z.enum(LOCALES).catch(DEFAULT_SETTINGS.locale),
    weekStart: z.enum(WEEK_STARTS).catch(DEFAULT_SETTINGS.weekStart),
    lockDelaySec: z.literal(LOCK_DELAYS_SEC).catch(DEFAULT_SETTINGS.lockDelaySec),
    pinHash: z.hex().length(64).nullable(),
    pinSalt: z.hex().length(32).nullable(),
    failedAttempts: z.int().min(0),
    lockedUntil: timestampSchema.nullable(),
  })
  .refine((settings) => (settings.pinHash === null) === (settings.pinSalt === null), { path: ["pinHash"] });

/** Returns the first supported code in `languageCodes`, which are in the user's order of preference. */
export function findSupportedLocale(languageCodes) {
  return languageCodes.find((code) => LOCALES.includes(code)) ?? DEFAULT_SETTINGS.locale;
}

/** Returns 0 for Sunday or 1 for Monday. */
export function getLocaleFirstWeekday(locale) {
  return ["en", "pt"].includes(locale) ? 0 : 1;
}
