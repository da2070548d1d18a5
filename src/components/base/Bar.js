import { clsx } from "clsx";
import { View } from "react-native";
import AppText from "./AppText";

/** A labelled horizontal bar, filled to `fraction` (0-1). */
export default function Bar({ label, valueText, fraction, variant = "detail", fillClassName = "bg-primary" }) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant={variant} color="text-muted" className="shrink">
          {label}
        </AppText>
        <AppText variant={variant} font="semibold">
          {valueText}
        </AppText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-surface-muted">
        <View className={clsx("h-2 rounded-full", fillClassName)} style={{ width: `${fraction * 100}%` }} />
      </View>
    </View>
  );
}
