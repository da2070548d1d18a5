import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import Icon from "./Icon";

/** A decorative icon at the start of a row. Large text takes its width. */
export default function IconTile({ icon, color = "primary" }) {
  const { isLargeText } = useLayout();
  if (isLargeText) return null;
  return (
    <View className="h-10 w-10 items-center justify-center rounded-cell bg-surface-muted">
      <Icon icon={icon} color={color} size={20} />
    </View>
  );
}
