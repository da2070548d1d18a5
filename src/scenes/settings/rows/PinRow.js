import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Button from "@/components/base/Button";
import LinkRow from "@/components/base/LinkRow";
import Sheet from "@/components/sheets/Sheet";
import { useSheet } from "@/hooks/useSheet";
import { ROUTES } from "@/navigation/routes";
import { selectHasPin } from "@/store/settingsSlice";

export default function PinRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPin = useSelector(selectHasPin);
  const [openSheet, sheetProps] = useSheet();

  function openScreen(routeName) {
    sheetProps.onClose();
    navigation.navigate(routeName);
  }

  return (
    <>
      <LinkRow
        icon={Lock}
        title={t("settings.pin")}
        value={hasPin ? t("settings.pinOn") : t("settings.pinOff")}
        onPress={hasPin ? openSheet : () => openScreen(ROUTES.setPin)}
      />
      <Sheet title={t("settings.pin")} {...sheetProps}>
        <Button label={t("pin.change")} onPress={() => openScreen(ROUTES.setPin)} />
        <Button variant="danger" label={t("pin.remove")} onPress={() => openScreen(ROUTES.removePin)} />
      </Sheet>
    </>
  );
}
