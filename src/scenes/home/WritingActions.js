import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Sprout from "lucide-react-native/icons/sprout";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import { CARD_CLASSES } from "@/components/base/Card";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { ROUTES } from "@/navigation/routes";

function ActionCard({ icon, label, isPrimary = false, onPress }) {
  const { isCompact } = useLayout();
  const color = isPrimary ? "on-primary" : "text";
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={clsx(
        "px-4 py-3.5",
        isCompact ? "flex-row items-center gap-3" : "flex-1 gap-1.5",
        isPrimary ? "rounded-card border border-primary bg-primary" : CARD_CLASSES,
      )}
    >
      <Icon icon={icon} color={color} size={24} />
      <AppText font="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

function WritingActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  return (
    <View className={clsx("gap-3", !isCompact && "flex-row")}>
      <ActionCard icon={PencilLine} label={t("note.new")} onPress={() => navigation.navigate(ROUTES.note)} />
      <ActionCard icon={Sprout} label={t("home.reframe")} onPress={() => navigation.navigate(ROUTES.wizard)} isPrimary />
    </View>
  );
}

export default memo(WritingActions);
