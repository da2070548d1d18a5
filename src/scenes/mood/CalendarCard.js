import { clsx } from "clsx";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import AppText from "@/components/base/AppText";
import Button from "@/components/base/Button";
import { CARD_CLASSES } from "@/components/base/Card";
import Icon from "@/components/base/Icon";
import Stepper from "@/components/base/Stepper";
import Touchable from "@/components/base/Touchable";
import QueryResult from "@/components/layout/QueryResult";
import SlideIn from "@/components/layout/SlideIn";
import Sheet from "@/components/sheets/Sheet";
import { announceMessage } from "@/hooks/useAnnouncement";
import { useDeferredQuery } from "@/hooks/useDeferredQuery";
import { useFormatters } from "@/hooks/useFormatters";
import { useLastDate } from "@/hooks/useLastDate";
import { useSheet } from "@/hooks/useSheet";
import { useGetDaysQuery } from "@/store/moodsApi";
import { addMonths, getMonth, getMonthRange } from "@/utils/date";
import MonthGrid from "./MonthGrid";
import MonthPicker from "./MonthPicker";

const GESTURE_SLOP = 16;
const MIN_SWIPE_DISTANCE = 32;

export default function CalendarCard({ month, currentMonth, onChangeMonth }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastMonth = getMonth(useLastDate());
  const monthQuery = useDeferredQuery(useGetDaysQuery(getMonthRange(month)));
  const [openPicker, pickerSheetProps] = useSheet();
  const [slideDirection, setSlideDirection] = useState(0);
  const title = formatDate(month, "monthAndYear");

  function showMonth(nextMonth) {
    if (nextMonth > lastMonth) return;
    pickerSheetProps.onClose();
    setSlideDirection(nextMonth > month ? 1 : -1);
    onChangeMonth(nextMonth);
    announceMessage(formatDate(nextMonth, "monthAndYear"));
  }

  const stepMonth = (step) => showMonth(addMonths(month, step));

  const swipeGesture = Gesture.Pan()
    .withTestId("month-swipe")
    .runOnJS(true)
    .activeOffsetX([-GESTURE_SLOP, GESTURE_SLOP])
    .failOffsetY([-GESTURE_SLOP, GESTURE_SLOP])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) stepMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <View className={clsx(CARD_CLASSES, "overflow-hidden px-2 pb-2 pt-1")}>
      <Stepper previousLabel={t("calendar.previousMonth")} nextLabel={t("calendar.nextMonth")} hasNext={month < lastMonth} onStep={stepMonth}>
        <Touchable
          label={title}
          accessibilityHint={t("calendar.chooseMonth")}
          onPress={openPicker}
          className="min-h-11 flex-row items-center justify-center gap-1"
        >
          <AppText variant="heading" className="shrink text-center">
            {title}
          </AppText>
          <Icon icon={ChevronDown} color="text-muted" size={18} />
        </Touchable>
      </Stepper>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <QueryResult queries={[monthQuery]}>
            {({ range, daysByDate }) => (
              <SlideIn pageKey={range.startDate} direction={slideDirection}>
                <MonthGrid month={getMonth(range.startDate)} daysByDate={daysByDate} />
              </SlideIn>
            )}
          </QueryResult>
        </View>
      </GestureDetector>
      {month !== currentMonth && <Button variant="text" label={t("calendar.backToToday")} onPress={() => showMonth(currentMonth)} />}
      <Sheet title={t("calendar.chooseMonth")} {...pickerSheetProps}>
        <MonthPicker selectedMonth={month} lastMonth={lastMonth} onSelect={showMonth} />
      </Sheet>
    </View>
  );
}
