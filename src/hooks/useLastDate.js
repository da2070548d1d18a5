import { useSelector } from "react-redux";
import { selectToday } from "@/store/clockSlice";
import { useGetDateBoundsQuery } from "@/store/moodsApi";

/** Returns the last date that a calendar must reach: today, or a later one that holds data, as it can after flying west. */
export function useLastDate() {
  const today = useSelector(selectToday);
  const { data: dateBounds } = useGetDateBoundsQuery();
  return dateBounds && dateBounds.endDate > today ? dateBounds.endDate : today;
}
