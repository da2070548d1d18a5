import { clsx } from "clsx";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import MoodFace from "@assets/MoodFace";
import AppText from "@/components/base/AppText";
import Bar from "@/components/base/Bar";
import Card from "@/components/base/Card";
import Icon from "@/components/base/Icon";
import { computeBeliefDelta, computeMoodDelta } from "@/entities/thoughtRecord";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayout } from "@/hooks/useLayout";

function DeltaCard({ title, delta, label, children }) {
  const { isLargeText } = useLayout();
  return (
    <Card accessible role="group" aria-label={label} className={clsx(!isLargeText && "flex-1")}>
      <View className="-mb-1">
        <AppText variant="detail" font="semibold" color="text-muted">
          {title}
        </AppText>
        <AppText variant="figure">{delta}</AppText>
      </View>
      {children}
    </Card>
  );
}

export default function DeltaCards({ record }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatDelta } = useFormatters();
  const { moodBefore, moodAfter, beliefBefore, beliefAfter } = record;
  const moodDelta = formatDelta(computeMoodDelta(record));
  const beliefDelta = formatDelta(computeBeliefDelta(record));
  const moodLabel = t("record.moodChange", { delta: moodDelta, before: t(`moods.${moodBefore}`), after: t(`moods.${moodAfter}`) });
  const beliefLabel = t("record.beliefChange", { delta: beliefDelta, before: beliefBefore, after: beliefAfter });

  return (
    <View className={clsx("gap-3", !isLargeText && "flex-row")}>
      <DeltaCard title={t("record.mood")} delta={moodDelta} label={moodLabel}>
        <View className="grow flex-row items-center gap-1">
          <MoodFace mood={moodBefore} size={40} />
          <Icon icon={ArrowRight} color="text-muted" size={16} />
          <MoodFace mood={moodAfter} size={40} />
        </View>
      </DeltaCard>
      <DeltaCard title={t("record.belief")} delta={beliefDelta} label={beliefLabel}>
        <View className="gap-1.5">
          <Bar
            variant="caption"
            label={t("record.before")}
            valueText={beliefBefore}
            fraction={beliefBefore / 100}
            fillClassName="bg-primary opacity-40"
          />
          <Bar variant="caption" label={t("record.after")} valueText={beliefAfter} fraction={beliefAfter / 100} />
        </View>
      </DeltaCard>
    </View>
  );
}
