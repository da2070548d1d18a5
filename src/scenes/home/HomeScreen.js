import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Button from "@/components/base/Button";
import Card from "@/components/base/Card";
import Divider from "@/components/base/Divider";
import QueryResult from "@/components/layout/QueryResult";
import TabScreen from "@/components/layout/TabScreen";
import TabScrollView from "@/components/layout/TabScrollView";
import CheckinPicker from "@/components/mood/CheckinPicker";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayout } from "@/hooks/useLayout";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { setStatus } from "@/store/appSlice";
import { selectHour, selectToday } from "@/store/clockSlice";
import { useGetRecentEntriesQuery } from "@/store/entriesApi";
import { useGetDateBoundsQuery, useGetDaysQuery } from "@/store/moodsApi";
import { selectHasPin } from "@/store/settingsSlice";
import { DAYS_PER_WEEK, getTrailingRange } from "@/utils/date";
import ContinueCards from "./ContinueCards";
import LatestEntries from "./LatestEntries";
import WeekStrip from "./WeekStrip";
import WritingActions from "./WritingActions";

function getDayPeriod(hour) {
  if (hour < 5) return "night";
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

function HomeContent({ week, latestEntries, newestDraft, tags, isJournalEmpty }) {
  const today = useSelector(selectToday);
  return (
    <>
      <Card>
        <CheckinPicker date={today} day={week.daysByDate[today]} />
        <Divider />
        <WeekStrip {...week} />
      </Card>
      <WritingActions />
      <ContinueCards newestDraft={newestDraft} />
      <LatestEntries entries={latestEntries} tags={tags} isJournalEmpty={isJournalEmpty} />
    </>
  );
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDay } = useFormatters();
  const { isCompact } = useLayout();
  const today = useSelector(selectToday);
  const hour = useSelector(selectHour);
  const hasPin = useSelector(selectHasPin);
  const weekQuery = useGetDaysQuery(getTrailingRange(today, DAYS_PER_WEEK));
  const recentQuery = useGetRecentEntriesQuery();
  const boundsQuery = useGetDateBoundsQuery();
  const tagsQuery = useTagsQuery();

  const lockButton = (
    <Button
      variant="headerText"
      icon={Lock}
      isLabelHidden={isCompact}
      label={t("home.lockNow")}
      onPress={() => dispatch(setStatus("locked"))}
      className="px-3"
    />
  );

  return (
    <TabScreen title={t(`home.greeting.${getDayPeriod(hour)}`)} subtitle={formatDay(today)} subtitleAction={hasPin && lockButton}>
      <TabScrollView>
        <QueryResult queries={[weekQuery, recentQuery, boundsQuery, tagsQuery]}>
          {(week, recentEntries, dateBounds, tags) => <HomeContent week={week} {...recentEntries} tags={tags} isJournalEmpty={dateBounds === null} />}
        </QueryResult>
      </TabScrollView>
    </TabScreen>
  );
}
