import AppText from "@/components/base/AppText";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayout } from "@/hooks/useLayout";

/** The label of one of seven columns. `weekday` is 0 for Sunday. */
export default function WeekdayLabel({ weekday, isEmphasized = false }) {
  const { formatWeekday } = useFormatters();
  const { isCompact } = useLayout();
  return (
    <AppText variant="caption" font={isEmphasized ? "bold" : "regular"} color={isEmphasized ? "text" : "text-muted"} className="text-center">
      {formatWeekday(weekday, isCompact ? "weekdayNarrow" : "weekdayShort")}
    </AppText>
  );
}
