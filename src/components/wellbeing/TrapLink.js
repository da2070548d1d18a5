import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import LinkRow from "@/components/base/LinkRow";
import { ROUTES } from "@/navigation/routes";
import { TRAP_ICONS } from "./trapIcons";

export default function TrapLink({ trap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={TRAP_ICONS[trap]}
      title={t(`traps.${trap}.name`)}
      description={t(`traps.${trap}.definition`)}
      onPress={() => navigation.navigate(ROUTES.trap, { trap })}
    />
  );
}
