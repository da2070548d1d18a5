import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Bar from "@/components/base/Bar";
import { MOODS } from "@/entities/mood";
import { useFormatters } from "@/hooks/useFormatters";
import PatternCard from "./PatternCard";
import ShortList from "./ShortList";

function MeanMoodBar({ meanMood, ...barProps }) {
  const { formatNumber } = useFormatters();
  return <Bar variant="caption" valueText={formatNumber(meanMood, 1)} fraction={meanMood / MOODS.length} {...barProps} />;
}

export default function TagMoodsCard({ tagMoods, tags }) {
  const { t } = useTranslation();
  const namesById = new Map(tags.map((tag) => [tag.id, tag.name]));
  const namedTagMoods = tagMoods.filter(({ tagId }) => namesById.has(tagId));

  const renderTag = ({ tagId, withTag, withoutTag }) => (
    <View key={tagId} accessible className="gap-1.5 border-t border-border pb-1 pt-2.5">
      <AppText font="semibold">{namesById.get(tagId)}</AppText>
      <MeanMoodBar label={t("patterns.tags.withTag", { count: withTag.dayCount })} meanMood={withTag.meanMood} />
      <MeanMoodBar
        label={t("patterns.tags.withoutTag", { count: withoutTag.dayCount })}
        meanMood={withoutTag.meanMood}
        fillClassName="bg-primary opacity-40"
      />
    </View>
  );

  return (
    <PatternCard title={t("patterns.tags.title")} description={namedTagMoods.length > 0 ? t("patterns.tags.description") : t("patterns.tags.empty")}>
      <ShortList items={namedTagMoods} initialCount={3} renderItem={renderTag} />
    </PatternCard>
  );
}
