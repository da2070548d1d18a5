import { useTranslation } from "react-i18next";
import CurrentPinForm from "@/components/pin/CurrentPinForm";
import { useSavePin } from "./useSavePin";

export default function RemovePinScreen({ navigation }) {
  const { t } = useTranslation();
  const savePinAndLeave = useSavePin();
  return <CurrentPinForm title={t("pin.enterCurrent")} onVerified={() => savePinAndLeave(null)} onBack={navigation.goBack} />;
}
