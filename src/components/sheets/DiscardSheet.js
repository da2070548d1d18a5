import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet";

export default function DiscardSheet({ isOpen, onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t("discard.title")}
      message={t("discard.message")}
      cancelLabel={t("discard.keep")}
      confirmLabel={t("discard.confirm")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
