import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import MoodFace from "@assets/MoodFace";
import AppText from "@/components/base/AppText";
import { MOODS } from "@/entities/mood";
import { useFormatters } from "@/hooks/useFormatters";
import { useThemeColors } from "@/hooks/useThemeColors";
import { listDates } from "@/utils/date";

const FACE_SIZE = 20;
const PLOT_HEIGHT = 112;
const EDGE_SPACING = 8;
const MOODS_FROM_TOP = [...MOODS].reverse();

/** A screen reader gets one summary in place of the chart. */
export default function TrendChart({ range, daysByDate, average }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatDate, formatNumber } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);

  const dailyMoods = listDates(range).map((date) => daysByDate[date]?.mood ?? null);
  // The axis starts at 0 for mood 1, and an undefined value is drawn as a gap.
  const points = dailyMoods.map((mood) => (mood === null ? { value: undefined } : { value: mood - 1, dataPointColor: colors[`mood-${mood}`] }));

  const moods = dailyMoods.filter((mood) => mood !== null);
  const summary = t("trend.summary", {
    average: formatNumber(average, 1),
    lowest: t(`moods.${Math.min(...moods)}`),
    highest: t(`moods.${Math.max(...moods)}`),
    latest: t(`moods.${moods.at(-1)}`),
  });

  return (
    <View accessible role="img" aria-label={summary}>
      <View aria-hidden className="flex-row gap-1">
        <View className="justify-between" style={{ height: PLOT_HEIGHT + FACE_SIZE }}>
          {MOODS_FROM_TOP.map((mood) => (
            <MoodFace key={mood} mood={mood} size={FACE_SIZE} />
          ))}
        </View>
        <View className="flex-1 gap-1" onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
          <View className="overflow-hidden" style={{ height: PLOT_HEIGHT + FACE_SIZE }}>
            {plotWidth > 0 && (
              <LineChart
                data={points}
                interpolateMissingValues={false}
                width={plotWidth}
                height={PLOT_HEIGHT}
                maxValue={MOODS.length - 1}
                noOfSections={MOODS.length - 1}
                initialSpacing={EDGE_SPACING}
                spacing={(plotWidth - 2 * EDGE_SPACING) / (points.length - 1)}
                endSpacing={0}
                disableScroll
                hideYAxisText
                yAxisLabelWidth={0}
                yAxisThickness={0}
                xAxisType="dashed"
                xAxisColor={colors.border}
                rulesColor={colors.border}
                dashWidth={3}
                dashGap={4}
                color={colors.primary}
                thickness={2}
                dataPointsRadius={4}
              />
            )}
          </View>
          <View className="flex-row justify-between">
            <AppText variant="caption" color="text-muted">
              {formatDate(range.startDate, "short")}
            </AppText>
            <AppText variant="caption" color="text-muted">
              {t("common.today")}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}
