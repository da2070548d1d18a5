import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import MoodFace from "@assets/MoodFace";
import AppText from "@/components/base/AppText";
import DayButton from "@/components/mood/DayButton";
import { getMoodBackgroundClass } from "@/components/mood/moodClasses";
import WeekdayLabel from "@/components/mood/WeekdayLabel";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { selectToday } from "@/store/clockSlice";
import { buildMonthGrid, getDayOfMonth, listWeekdays } from "@/utils/date";

function DayCell({ date, day, today }) {
  const mood = day?.mood ?? null;
  const isEmptyFutureDay = date > today && !day;
  const isToday = date === today;
  return (
    <DayButton
      date={date}
      mood={mood}
      isToday={isToday}
      disabled={isEmptyFutureDay}
      className={clsx("rounded-[14px] border-2", isToday ? "border-primary" : "border-surface")}
    >
      <View
        className={clsx(
          "items-center rounded-cell",
          isToday ? "border-2 border-surface" : "p-0.5",
          isEmptyFutureDay ? "bg-surface" : getMoodBackgroundClass(mood),
        )}
      >
        <AppText variant="caption" font="semibold" color={mood === null ? "text-muted" : "on-mood"} className="z-10">
          {getDayOfMonth(date)}
        </AppText>
        <View className="-mt-1 h-[26px]">{mood !== null && <MoodFace mood={mood} size={26} />}</View>
      </View>
    </DayButton>
  );
}

function MonthGrid({ month, daysByDate }) {
  const today = useSelector(selectToday);
  const firstWeekday = useFirstWeekday();
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <View key={weekday} className="flex-1">
            <WeekdayLabel weekday={weekday} />
          </View>
        ))}
      </View>
      {buildMonthGrid(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {date !== null && <DayCell date={date} day={daysByDate[date]} today={today} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(MonthGrid);
