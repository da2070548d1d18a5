import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";
import MoodFace from "@assets/MoodFace";
import DayButton from "@/components/mood/DayButton";
import { getMoodBackgroundClass } from "@/components/mood/moodClasses";
import WeekdayLabel from "@/components/mood/WeekdayLabel";
import { getWeekday, listDates } from "@/utils/date";

function WeekStrip({ range, daysByDate }) {
  return (
    <View className="-mx-1 flex-row">
      {listDates(range).map((date) => {
        const mood = daysByDate[date]?.mood ?? null;
        const isToday = date === range.endDate;
        return (
          <DayButton key={date} date={date} mood={mood} isToday={isToday} className="flex-1 gap-1">
            <WeekdayLabel weekday={getWeekday(date)} isEmphasized={isToday} />
            <View className={clsx("mx-[3px] aspect-square items-center justify-center rounded-cell", getMoodBackgroundClass(mood))}>
              {mood !== null && <MoodFace mood={mood} size={30} />}
            </View>
          </DayButton>
        );
      })}
    </View>
  );
}

export default memo(WeekStrip);
