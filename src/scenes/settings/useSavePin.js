import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { announceMessage } from "@/hooks/useAnnouncement";
import { savePin } from "@/store/pin";

/** Returns a function that saves a PIN, or removes it for null, and leaves the screen. It resolves to an error message or null. */
export function useSavePin() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return async function savePinAndLeave(pin) {
    if (!(await dispatch(savePin(pin)))) return t("errors.writeFailed");
    announceMessage(pin === null ? t("pin.removed") : t("pin.saved"));
    navigation.goBack();
    return null;
  };
}
