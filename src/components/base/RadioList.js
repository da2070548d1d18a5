import { clsx } from "clsx";
import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import OptionCard from "./OptionCard";

/** `options` are `{ value, title, description }`, where the description is optional. Large text always gets one column. */
export default function RadioList({ label, options, selectedValue, onSelect, hasTwoColumns = false }) {
  const { isLargeText } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {options.map(({ value, title, description }) => (
        <View key={value} className={clsx("p-1", hasTwoColumns && !isLargeText ? "w-1/2" : "w-full")}>
          <OptionCard role="radio" title={title} description={description} isChecked={value === selectedValue} onPress={() => onSelect(value)} />
        </View>
      ))}
    </View>
  );
}
