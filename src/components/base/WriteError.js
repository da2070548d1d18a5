import { useTranslation } from "react-i18next";
import ErrorMessage from "./ErrorMessage";

export default function WriteError() {
  const { t } = useTranslation();
  return <ErrorMessage message={t("errors.writeFailed")} />;
}
