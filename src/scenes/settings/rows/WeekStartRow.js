import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import RadioList from "@/components/base/RadioList";
import { WEEK_STARTS } from "@/entities/settings";
import { useFirstWeekdayOptions } from "@/hooks/useFirstWeekday";
import { useFormatters } from "@/hooks/useFormatters";
import { selectWeekStart } from "@/store/settingsSlice";
import SettingRow from "./SettingRow";

export default function WeekStartRow() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const weekStart = useSelector(selectWeekStart);
  const firstWeekdays = useFirstWeekdayOptions();
  const title = t("settings.weekStart");
  const formatWeekStart = (value) => formatWeekday(firstWeekdays[value], "weekday");
  const options = WEEK_STARTS.map((value) => ({ value, title: t(`settings.weekStartOptions.${value}`), description: formatWeekStart(value) }));

  return (
    <SettingRow
      field="weekStart"
      icon={CalendarDays}
      title={title}
      valueText={formatWeekStart(weekStart)}
      renderPicker={(saveValue) => <RadioList label={title} options={options} selectedValue={weekStart} onSelect={saveValue} />}
    />
  );
}
