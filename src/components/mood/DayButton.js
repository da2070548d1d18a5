import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Touchable from "@/components/base/Touchable";
import { useFormatters } from "@/hooks/useFormatters";
import { ROUTES } from "@/navigation/routes";
import { joinLabels } from "@/utils/labels";

/** A day of the strip or the calendar. It speaks its date and mood, and opens Day detail. */
export default function DayButton({ date, mood, isToday, ...touchableProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const label = joinLabels(isToday && t("common.today"), formatDay(date), t(`moods.${mood ?? "none"}`));
  return <Touchable label={label} onPress={() => navigation.navigate(ROUTES.day, { date })} {...touchableProps} />;
}
