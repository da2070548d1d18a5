import { useSelector } from "react-redux";
import { getLocaleFirstWeekday } from "@/entities/settings";
import { selectLocale, selectWeekStart } from "@/store/settingsSlice";
import { useServices } from "./useServices";

/** Returns the first weekday (0 for Sunday) for each value of the weekStart setting. */
export function useFirstWeekdayOptions() {
  const locale = useSelector(selectLocale);
  const { device } = useServices();
  return { language: getLocaleFirstWeekday(locale), device: device.getFirstWeekday() };
}

export function useFirstWeekday() {
  const weekStart = useSelector(selectWeekStart);
  return useFirstWeekdayOptions()[weekStart];
}
