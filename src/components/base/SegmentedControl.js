import { clsx } from "clsx";
import { View } from "react-native";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `options` are `{ value, title }`. Segments that do not fit move to another line. */
export default function SegmentedControl({ label, options, selectedValue, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-chip bg-surface-muted px-1">
      {options.map(({ value, title }) => {
        const isChecked = value === selectedValue;
        return (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={isChecked}
            onPress={() => onSelect(value)}
            className="min-w-[28%] grow py-1"
          >
            <View className={clsx("min-h-9 items-center justify-center rounded-cell px-2", isChecked ? "bg-primary" : "bg-surface-muted")}>
              <AppText variant="detail" font="semibold" color={isChecked ? "on-primary" : "primary"}>
                {title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
