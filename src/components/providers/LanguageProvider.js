import { useLayoutEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useSelector } from "react-redux";
import { createI18n } from "@/locales/createI18n";
import { selectLocale } from "@/store/settingsSlice";

export default function LanguageProvider({ children }) {
  const locale = useSelector(selectLocale);
  const [i18n] = useState(() => createI18n(locale));

  // A layout effect runs before the frame is painted, so no frame shows the previous language.
  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
  }, [i18n, locale]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
