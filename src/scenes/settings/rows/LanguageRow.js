import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import LanguagePicker from "@/components/base/LanguagePicker";
import { LANGUAGES } from "@/locales/languages";
import SettingRow from "./SettingRow";

export default function LanguageRow() {
  const { t, i18n } = useTranslation();
  return (
    <SettingRow
      field="locale"
      icon={Languages}
      title={t("settings.language")}
      valueText={LANGUAGES[i18n.language].nativeName}
      renderPicker={(saveValue) => <LanguagePicker onSelect={saveValue} />}
    />
  );
}
