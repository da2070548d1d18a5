import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { LOCALES } from "@/entities/settings";
import { LANGUAGES } from "@/locales/languages";
import { selectLocale } from "@/store/settingsSlice";
import RadioList from "./RadioList";

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({ value: locale, title: LANGUAGES[locale].nativeName }));

export default function LanguagePicker({ onSelect }) {
  const { t } = useTranslation();
  const locale = useSelector(selectLocale);
  return <RadioList label={t("settings.language")} options={LANGUAGE_OPTIONS} selectedValue={locale} onSelect={onSelect} hasTwoColumns />;
}
