import { memo, useState } from "react";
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
const ROW_HEIGHT = 28;
const PLOT_HEIGHT = ROW_HEIGHT * (MOODS.length - 1) + FACE_SIZE;
const EDGE_SPACING = 8;
const MOODS_FROM_TOP = [...MOODS].reverse();

/** The library's axis starts at 0, so the parent crops the row below mood 1. */
function MoodLine({ dailyMoods, width }) {
  const colors = useThemeColors();
  // An undefined value is drawn as a gap. The second series only fills the points of the first, which become their outlines.
  const linePoints = dailyMoods.map((mood) => ({ value: mood ?? undefined }));
  const fillPoints = dailyMoods.map((mood) => ({ value: mood ?? undefined, dataPointColor: colors[`mood-${mood}`] }));
  return (
    <LineChart
      data={linePoints}
      color1={colors.primary}
      dataPointsColor1={colors.primary}
      dataPointsRadius1={4.25}
      data2={fillPoints}
      color2="transparent"
      dataPointsRadius2={3}
      interpolateMissingValues={false}
      width={width}
      height={ROW_HEIGHT * MOODS.length}
      maxValue={MOODS.length}
      noOfSections={MOODS.length}
      initialSpacing={EDGE_SPACING}
      spacing={(width - 2 * EDGE_SPACING) / (dailyMoods.length - 1)}
      endSpacing={0}
      disableScroll
      hideYAxisText
      yAxisExtraHeight={FACE_SIZE / 2}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      rulesColor={colors.border}
      dashWidth={3}
      dashGap={4}
    />
  );
}

/** A screen reader gets one summary in place of the chart. */
function TrendChart({ range, daysByDate, average }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);

  const dailyMoods = listDates(range).map((date) => daysByDate[date]?.mood ?? null);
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
        <View className="justify-between" style={{ height: PLOT_HEIGHT }}>
          {MOODS_FROM_TOP.map((mood) => (
            <MoodFace key={mood} mood={mood} size={FACE_SIZE} />
          ))}
        </View>
        <View className="flex-1 gap-1" onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
          <View className="overflow-hidden" style={{ height: PLOT_HEIGHT }}>
            {plotWidth > 0 && <MoodLine dailyMoods={dailyMoods} width={plotWidth} />}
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

export default memo(TrendChart);
