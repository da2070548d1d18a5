import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import MoodFace from "@assets/MoodFace";
import AppText from "@/components/base/AppText";
import YearStepper from "@/components/base/YearStepper";
import QueryResult from "@/components/layout/QueryResult";
import { listDaysWithMood, MOODS } from "@/entities/mood";
import { useLastDate } from "@/hooks/useLastDate";
import { selectToday } from "@/store/clockSlice";
import { useGetDaysQuery } from "@/store/moodsApi";
import { getYear, getYearRange, listMonths } from "@/utils/date";
import PatternCard from "./PatternCard";
import YearMonth from "./YearMonth";

function Legend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {MOODS.map((mood) => (
        <View key={mood} className="flex-row items-center gap-1">
          <MoodFace mood={mood} size={16} />
          <AppText variant="caption" color="text-muted">
            {t(`moods.${mood}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function YearCard() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const lastDate = useLastDate();
  const [year, setYear] = useState(getYear(today));
  const yearQuery = useGetDaysQuery(getYearRange(year));
  const isEmpty = yearQuery.isSuccess && listDaysWithMood(yearQuery.data.daysByDate).length === 0;

  return (
    <PatternCard title={t("patterns.year.title")} description={isEmpty && t("patterns.year.empty")}>
      <View className="-m-2">
        <YearStepper year={year} lastYear={getYear(lastDate)} onChange={setYear} />
      </View>
      <QueryResult queries={[yearQuery]} isInline>
        {({ range, daysByDate }) => (
          <View className="-mx-1.5 flex-row flex-wrap">
            {listMonths(getYear(range.startDate)).map((month) => (
              <YearMonth key={month} month={month} daysByDate={daysByDate} lastDate={lastDate} />
            ))}
          </View>
        )}
      </QueryResult>
      <Legend />
    </PatternCard>
  );
}

export default memo(YearCard);
