import { clsx } from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Touchable from "@/components/base/Touchable";
import YearStepper from "@/components/base/YearStepper";
import { useFormatters } from "@/hooks/useFormatters";
import { getYear, listMonths } from "@/utils/date";

export default function MonthPicker({ selectedMonth, lastMonth, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [year, setYear] = useState(getYear(selectedMonth));

  return (
    <>
      <YearStepper year={year} lastYear={getYear(lastMonth)} onChange={setYear} />
      <View role="radiogroup" aria-label={t("calendar.chooseMonth")} className="-m-1 flex-row flex-wrap">
        {listMonths(year).map((month) => {
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              role="radio"
              label={formatDate(month, "monthAndYear")}
              aria-checked={isSelected}
              isDisabled={month > lastMonth}
              onPress={() => onSelect(month)}
              className="w-1/3 p-1"
            >
              <View className={clsx("min-h-12 items-center justify-center rounded-chip", isSelected ? "bg-primary" : "bg-surface-muted")}>
                <AppText font="semibold" color={isSelected ? "on-primary" : "primary"}>
                  {formatDate(month, "monthShort")}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
