import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Bar from "@/components/base/Bar";
import Divider from "@/components/base/Divider";
import Icon from "@/components/base/Icon";
import IconTile from "@/components/base/IconTile";
import Touchable from "@/components/base/Touchable";
import TrapGuideButton from "@/components/wellbeing/TrapGuideButton";
import { TRAP_ICONS } from "@/components/wellbeing/trapIcons";
import { ROUTES } from "@/navigation/routes";
import { joinLabels } from "@/utils/labels";
import PatternCard from "./PatternCard";
import ShortList from "./ShortList";

export default function TrapRankingCard({ trapRanking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderTrap({ trap, recordCount }) {
    const name = t(`traps.${trap}.name`);
    const countText = t("patterns.traps.recordCount", { count: recordCount });
    return (
      <Touchable
        key={trap}
        label={joinLabels(name, countText)}
        onPress={() => navigation.navigate(ROUTES.trap, { trap })}
        className="min-h-11 flex-row items-center gap-3"
      >
        <IconTile icon={TRAP_ICONS[trap]} />
        <View className="flex-1">
          <Bar label={name} valueText={countText} fraction={recordCount / trapRanking[0].recordCount} />
        </View>
        <Icon icon={ChevronRight} color="text-muted" size={18} />
      </Touchable>
    );
  }

  return (
    <PatternCard title={t("patterns.traps.title")} description={trapRanking.length === 0 && t("patterns.traps.empty")}>
      <ShortList items={trapRanking} initialCount={5} renderItem={renderTrap} />
      <View className="-mb-3 gap-1">
        <Divider />
        <TrapGuideButton />
      </View>
    </PatternCard>
  );
}
