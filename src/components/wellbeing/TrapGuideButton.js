import { useNavigation } from "@react-navigation/native";
import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";
import Button from "@/components/base/Button";
import { ROUTES } from "@/navigation/routes";

export default function TrapGuideButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button variant="text" icon={Compass} label={t("guide.open")} onPress={() => navigation.navigate(ROUTES.trapGuide)} className="self-start" />
  );
}
