import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import EmptyPatternsIllustration from "@assets/illustrations/EmptyPatternsIllustration";
import SegmentedControl from "@/components/base/SegmentedControl";
import Spinner from "@/components/base/Spinner";
import EmptyState from "@/components/layout/EmptyState";
import QueryResult from "@/components/layout/QueryResult";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { ROUTES } from "@/navigation/routes";
import { selectToday } from "@/store/clockSlice";
import { useGetPatternsQuery } from "@/store/moodsApi";
import { getTrailingRange } from "@/utils/date";
import DistributionCard from "./DistributionCard";
import ReframingCard from "./ReframingCard";
import TagMoodsCard from "./TagMoodsCard";
import TrapRankingCard from "./TrapRankingCard";
import WeekdayCard from "./WeekdayCard";
import YearCard from "./YearCard";

const getPeriodRanges = (today) => ({
  month: getTrailingRange(today, 30),
  year: getTrailingRange(today, 365),
  all: { startDate: "0000-01-01", endDate: "9999-12-31" },
});

export default function PatternsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const [period, setPeriod] = useState("month");
  const periodRanges = getPeriodRanges(today);
  const patternsQuery = useGetPatternsQuery(periodRanges[period]);
  const tagsQuery = useTagsQuery();
  const periodOptions = Object.keys(periodRanges).map((value) => ({ value, title: t(`patterns.periods.${value}`) }));

  return (
    <ScrollScreen header={<TopBar title={t("patterns.title")} onBack={navigation.goBack} />}>
      <SegmentedControl label={t("patterns.period")} options={periodOptions} selectedValue={period} onSelect={setPeriod} />
      {patternsQuery.isFetching && !patternsQuery.isLoading && <Spinner />}
      <QueryResult queries={[patternsQuery, tagsQuery]}>
        {(patterns, tags) => (
          <>
            {patterns.moodDistribution === null && (
              <EmptyState
                illustration={EmptyPatternsIllustration}
                title={t("patterns.emptyTitle")}
                message={t("patterns.emptyMessage")}
                action={{ label: t("trend.checkIn"), onPress: () => navigation.navigate(ROUTES.day, { date: today }) }}
              />
            )}
            <ReframingCard reframing={patterns.reframing} />
            <TrapRankingCard trapRanking={patterns.trapRanking} />
            <TagMoodsCard tagMoods={patterns.tagMoods} tags={tags} />
            <DistributionCard moodDistribution={patterns.moodDistribution} />
            <WeekdayCard weekdayMoods={patterns.weekdayMoods} />
            <YearCard />
          </>
        )}
      </QueryResult>
    </ScrollScreen>
  );
}
