import CameraOff from "lucide-react-native/icons/camera-off";
import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import InfoRow from "@/components/base/InfoRow";

export default function PrivacyFacts() {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <InfoRow icon={WifiOff} title={t("privacy.offlineTitle")} description={t("privacy.offlineText")} />
      <InfoRow icon={Smartphone} title={t("privacy.noBackupTitle")} description={t("privacy.noBackupText")} />
      <InfoRow icon={Lock} title={t("privacy.encryptedTitle")} description={t("privacy.encryptedText")} />
      {Platform.OS === "android" && <InfoRow icon={CameraOff} title={t("privacy.screenshotsTitle")} description={t("privacy.screenshotsText")} />}
    </View>
  );
}
