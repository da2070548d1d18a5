import { useTranslation } from "react-i18next";
import { View } from "react-native";
import MoodFace from "@assets/MoodFace";
import Bar from "@/components/base/Bar";
import { getMoodBackgroundClass } from "@/components/mood/moodClasses";
import PatternCard from "./PatternCard";

export default function DistributionCard({ moodDistribution }) {
  const { t } = useTranslation();
  const title = t("patterns.distribution.title");
  if (moodDistribution === null) return <PatternCard title={title} description={t("patterns.distribution.empty")} />;

  const totalDayCount = moodDistribution.reduce((total, { dayCount }) => total + dayCount, 0);
  return (
    <PatternCard title={title} description={t("trend.dayCount", { count: totalDayCount })}>
      {[...moodDistribution].reverse().map(({ mood, dayCount }) => (
        <View key={mood} accessible className="flex-row items-center gap-3">
          <MoodFace mood={mood} size={32} />
          <View className="flex-1">
            <Bar
              label={t(`moods.${mood}`)}
              valueText={t("common.dayCount", { count: dayCount })}
              fraction={dayCount / totalDayCount}
              fillClassName={getMoodBackgroundClass(mood)}
            />
          </View>
        </View>
      ))}
    </PatternCard>
  );
}
