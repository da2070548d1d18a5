import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import AppText from "@/components/base/AppText";
import Touchable from "@/components/base/Touchable";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useFormatters } from "@/hooks/useFormatters";
import { useThemeColors } from "@/hooks/useThemeColors";
import { ROUTES } from "@/navigation/routes";
import { buildMonthGrid, DAYS_PER_WEEK, getMonth } from "@/utils/date";
import { joinLabels } from "@/utils/labels";
import { computeMean } from "@/utils/math";

const CELL_PITCH = 14;
const CELL_SIZE = 12;

/** One month of the year in colour, as one button: its cells are too small to press, and the calendar names each mood. */
export default function YearMonth({ month, daysByDate, lastDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { formatDate, formatNumber } = useFormatters();
  const weeks = buildMonthGrid(month, useFirstWeekday());

  const moods = weeks.flat().flatMap((date) => daysByDate[date]?.mood ?? []);
  const label = joinLabels(
    formatDate(month, "monthAndYear"),
    t("trend.dayCount", { count: moods.length }),
    moods.length > 0 && t("patterns.averageMood", { average: formatNumber(computeMean(moods, 1), 1) }),
  );

  function renderCell(date, dayIndex, weekIndex) {
    if (date === null) return null;
    const fill = colors[`mood-${daysByDate[date]?.mood ?? "none"}`];
    const position = { x: dayIndex * CELL_PITCH, y: weekIndex * CELL_PITCH };
    return <Rect key={date} {...position} width={CELL_SIZE} height={CELL_SIZE} rx={4} fill={fill} fillOpacity={date > lastDate ? 0.4 : 1} />;
  }

  return (
    <Touchable
      label={label}
      disabled={month > getMonth(lastDate)}
      onPress={() => navigation.popTo(ROUTES.tabs, { screen: ROUTES.mood, params: { month, scrollResetKey: Date.now() } })}
      className="w-1/3 gap-1 px-1.5 pb-2"
    >
      <AppText variant="caption" font="semibold" color="text-muted">
        {formatDate(month, "monthShort")}
      </AppText>
      <View style={{ aspectRatio: DAYS_PER_WEEK / weeks.length }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DAYS_PER_WEEK * CELL_PITCH} ${weeks.length * CELL_PITCH}`}>
          {weeks.flatMap((week, weekIndex) => week.map((date, dayIndex) => renderCell(date, dayIndex, weekIndex)))}
        </Svg>
      </View>
    </Touchable>
  );
}
