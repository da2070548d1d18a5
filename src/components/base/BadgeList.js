import { View } from "react-native";
import AppText from "./AppText";

export default function BadgeList({ labels }) {
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1.5">
      {labels.map((label) => (
        <View key={label} className="max-w-full rounded-cell bg-surface-muted px-2.5 py-[3px]">
          <AppText variant="caption" font="semibold" color="primary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
