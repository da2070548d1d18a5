// Hermes has no Intl.PluralRules, and without it i18next uses English plurals for ru, pl and lt.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { LANGUAGES } from "./languages";

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: "en",
    resources: Object.fromEntries(Object.entries(LANGUAGES).map(([code, { translation }]) => [code, { translation }])),
    initAsync: false,
    // React Native renders no HTML, so an escaped tag name would show its entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
