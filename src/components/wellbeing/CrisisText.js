import Headset from "lucide-react-native/icons/headset";
import Phone from "lucide-react-native/icons/phone";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import InfoRow from "@/components/base/InfoRow";

/** Names no phone number, because a language does not tell the country. */
export default function CrisisText() {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <InfoRow icon={Phone} title={t("help.emergencyTitle")} description={t("help.emergencyText")} />
      <InfoRow icon={Headset} title={t("help.crisisLineTitle")} description={t("help.crisisLineText")} />
      <InfoRow icon={Users} title={t("help.trustedPersonTitle")} description={t("help.trustedPersonText")} />
    </View>
  );
}
