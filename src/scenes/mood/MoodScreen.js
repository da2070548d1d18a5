import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import LinkRow from "@/components/base/LinkRow";
import ListCard from "@/components/base/ListCard";
import TabScreen from "@/components/layout/TabScreen";
import TabScrollView from "@/components/layout/TabScrollView";
import { ROUTES } from "@/navigation/routes";
import { selectToday } from "@/store/clockSlice";
import { getMonth } from "@/utils/date";
import CalendarCard from "./CalendarCard";
import TrendCard from "./TrendCard";

/** The optional `month` parameter selects the calendar's month. Without it the calendar follows today. A new `scrollResetKey` scrolls to it. */
export default function MoodScreen({ route, navigation }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useSelector(selectToday));
  const setMonth = (month) => navigation.setParams({ month: month === currentMonth ? undefined : month });

  return (
    <TabScreen title={t("tabs.mood")}>
      <TabScrollView scrollResetKey={route.params?.scrollResetKey}>
        <CalendarCard month={route.params?.month ?? currentMonth} currentMonth={currentMonth} onChangeMonth={setMonth} />
        <TrendCard />
        <ListCard>
          <LinkRow
            icon={Sparkles}
            title={t("patterns.title")}
            description={t("patterns.description")}
            onPress={() => navigation.navigate(ROUTES.patterns)}
          />
        </ListCard>
      </TabScrollView>
    </TabScreen>
  );
}
