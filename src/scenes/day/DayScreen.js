import { useTranslation } from "react-i18next";
import Heading from "@/components/base/Heading";
import MoreEntriesButton from "@/components/entries/MoreEntriesButton";
import QueryResult from "@/components/layout/QueryResult";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import { useFormatters } from "@/hooks/useFormatters";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { useListEntriesInfiniteQuery } from "@/store/entriesApi";
import { useGetDaysQuery } from "@/store/moodsApi";
import DayCheckin from "./DayCheckin";
import DayEntries from "./DayEntries";

export default function DayScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { date } = route.params;
  const dayQuery = useGetDaysQuery({ startDate: date, endDate: date });
  const entriesQuery = useListEntriesInfiniteQuery({ date });
  const tagsQuery = useTagsQuery();

  return (
    <ScrollScreen header={<TopBar title={t("day.title")} onBack={navigation.goBack} />}>
      <Heading variant="question" className="px-1">
        {formatDay(date)}
      </Heading>
      <QueryResult queries={[dayQuery, entriesQuery, tagsQuery]}>
        {({ daysByDate }, { pages }, tags) => (
          <>
            <DayCheckin date={date} day={daysByDate[date]} />
            <DayEntries date={date} entries={pages.flatMap((page) => page.entries)} tags={tags} />
            <MoreEntriesButton entriesQuery={entriesQuery} />
          </>
        )}
      </QueryResult>
    </ScrollScreen>
  );
}
