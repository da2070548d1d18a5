import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Bar from "@/components/base/Bar";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayout } from "@/hooks/useLayout";
import PatternCard from "./PatternCard";

function Figure({ value, label }) {
  const { isLargeText } = useLayout();
  return (
    <View accessible className={clsx("rounded-chip bg-surface-muted p-3", !isLargeText && "flex-1")}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="text-muted">
        {label}
      </AppText>
    </View>
  );
}

export default function ReframingCard({ reframing }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatDelta } = useFormatters();
  const title = t("patterns.reframing.title");
  if (reframing === null) return <PatternCard title={title} description={t("patterns.reframing.empty")} />;

  const { recordCount, meanMoodDelta, meanBeliefDelta, improvedCount } = reframing;
  return (
    <PatternCard title={title} description={t("patterns.reframing.recordCount", { count: recordCount })}>
      <View className={clsx("gap-2", !isLargeText && "flex-row")}>
        <Figure value={formatDelta(meanMoodDelta, 1)} label={t("patterns.reframing.moodDelta")} />
        <Figure value={formatDelta(meanBeliefDelta)} label={t("patterns.reframing.beliefDelta")} />
      </View>
      <Bar
        label={t("patterns.reframing.improved")}
        valueText={t("patterns.reframing.improvedCount", { improved: improvedCount, total: recordCount })}
        fraction={improvedCount / recordCount}
      />
    </PatternCard>
  );
}
