import { clsx } from "clsx";
import { View } from "react-native";

export const CARD_CLASSES = "rounded-card border border-border bg-surface";

export default function Card({ className, ...viewProps }) {
  return <View className={clsx(CARD_CLASSES, "gap-3 p-4", className)} {...viewProps} />;
}
