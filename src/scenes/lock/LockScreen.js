import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "@/components/base/Button";
import CurrentPinForm from "@/components/pin/CurrentPinForm";
import EraseForm from "@/components/privacy/EraseForm";
import ConfirmSheet from "@/components/sheets/ConfirmSheet";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useSheet } from "@/hooks/useSheet";
import { setStatus } from "@/store/appSlice";

export default function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [openForgotSheet, forgotSheetProps] = useSheet();
  const [isErasing, setIsErasing] = useState(false);
  const cancelErasing = () => setIsErasing(false);
  useBackHandler(cancelErasing, isErasing);

  function handleVerified() {
    dispatch(setStatus("unlocked"));
  }

  if (isErasing) return <EraseForm onBack={cancelErasing} />;

  return (
    <>
      <CurrentPinForm
        title={t("pin.enter")}
        onVerified={handleVerified}
        footer={<Button variant="headerText" label={t("pin.forgot")} onPress={openForgotSheet} className="mt-1 px-4" />}
      />
      <ConfirmSheet
        title={t("pin.forgotTitle")}
        message={t("pin.forgotMessage")}
        confirmLabel={t("erase.title")}
        onConfirm={() => setIsErasing(true)}
        {...forgotSheetProps}
      />
    </>
  );
}
