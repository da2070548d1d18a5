import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import { getMoodBackgroundClass } from "@/components/mood/moodClasses";
import WeekdayLabel from "@/components/mood/WeekdayLabel";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useFormatters } from "@/hooks/useFormatters";
import { listWeekdays } from "@/utils/date";
import { joinLabels } from "@/utils/labels";
import PatternCard from "./PatternCard";

const HEIGHT_PER_MOOD = 22;

export default function WeekdayCard({ weekdayMoods }) {
  const { t } = useTranslation();
  const { formatNumber, formatWeekday } = useFormatters();
  const firstWeekday = useFirstWeekday();
  const title = t("patterns.weekdays.title");
  if (weekdayMoods === null) return <PatternCard title={title} description={t("patterns.weekdays.empty")} />;

  function renderColumn(weekday) {
    const { meanMood } = weekdayMoods[weekday];
    const average = formatNumber(meanMood, 1);
    const label = joinLabels(formatWeekday(weekday, "weekday"), t("patterns.averageMood", { average }));
    return (
      <View key={weekday} accessible role="img" aria-label={label} className="flex-1 gap-1">
        <AppText variant="caption" font="semibold" className="text-center">
          {average}
        </AppText>
        <View className={clsx("mx-1.5 rounded-lg", getMoodBackgroundClass(Math.round(meanMood)))} style={{ height: meanMood * HEIGHT_PER_MOOD }} />
        <WeekdayLabel weekday={weekday} />
      </View>
    );
  }

  return (
    <PatternCard title={title}>
      <View className="-mx-1.5 flex-row items-end">{listWeekdays(firstWeekday).map(renderColumn)}</View>
    </PatternCard>
  );
}
