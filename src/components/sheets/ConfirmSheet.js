import { useTranslation } from "react-i18next";
import Button from "@/components/base/Button";
import Sheet from "./Sheet";

/** Asks before a destructive action. The safe answer is the primary one, and either answer closes the sheet. */
export default function ConfirmSheet({ confirmLabel, cancelLabel, onConfirm, onClose, ...sheetProps }) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    return onConfirm();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Button label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
      <Button variant="danger" label={confirmLabel ?? t("common.delete")} onPress={handleConfirm} />
    </Sheet>
  );
}
