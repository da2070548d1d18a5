import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import EmptyTrendIllustration from "@assets/illustrations/EmptyTrendIllustration";
import AppText from "@/components/base/AppText";
import Card from "@/components/base/Card";
import Heading from "@/components/base/Heading";
import EmptyState from "@/components/layout/EmptyState";
import QueryResult from "@/components/layout/QueryResult";
import { computeTrend, TREND_DAY_COUNT } from "@/entities/mood";
import { useDeferredQuery } from "@/hooks/useDeferredQuery";
import { useFormatters } from "@/hooks/useFormatters";
import { ROUTES } from "@/navigation/routes";
import { selectToday } from "@/store/clockSlice";
import { useGetDaysQuery } from "@/store/moodsApi";
import { getTrailingRange } from "@/utils/date";
import TrendChart from "./TrendChart";

function Trend({ range, daysByDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const trend = computeTrend(daysByDate);

  if (trend === null) {
    const openToday = () => navigation.navigate(ROUTES.day, { date: range.endDate });
    return <EmptyState illustration={EmptyTrendIllustration} message={t("trend.empty")} action={{ label: t("trend.checkIn"), onPress: openToday }} />;
  }

  return (
    <>
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Heading>{t("trend.title")}</Heading>
          <AppText variant="caption" color="text-muted">
            {t("trend.dayCount", { count: trend.dayCount })}
          </AppText>
        </View>
        <View accessible className="items-end">
          <AppText variant="title">{formatNumber(trend.average, 1)}</AppText>
          <AppText variant="caption" color="text-muted">
            {t("trend.average")}
          </AppText>
        </View>
      </View>
      <TrendChart range={range} daysByDate={daysByDate} average={trend.average} />
    </>
  );
}

export default function TrendCard() {
  const today = useSelector(selectToday);
  const trendQuery = useDeferredQuery(useGetDaysQuery(getTrailingRange(today, TREND_DAY_COUNT)));
  return (
    <Card>
      <QueryResult queries={[trendQuery]} isInline>
        {(days) => <Trend {...days} />}
      </QueryResult>
    </Card>
  );
}
