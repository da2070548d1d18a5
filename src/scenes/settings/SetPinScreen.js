import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import CurrentPinForm from "@/components/pin/CurrentPinForm";
import NewPinForm from "@/components/pin/NewPinForm";
import { selectHasPin } from "@/store/settingsSlice";
import { useSavePin } from "./useSavePin";

/** Sets a first PIN, or changes the current one after verifying it. */
export default function SetPinScreen({ navigation }) {
  const { t } = useTranslation();
  const hasPin = useSelector(selectHasPin);
  const [isVerified, setIsVerified] = useState(!hasPin);
  const savePinAndLeave = useSavePin();

  if (isVerified) return <NewPinForm onChoose={savePinAndLeave} onBack={navigation.goBack} />;
  return <CurrentPinForm title={t("pin.enterCurrent")} onVerified={() => setIsVerified(true)} onBack={navigation.goBack} />;
}
