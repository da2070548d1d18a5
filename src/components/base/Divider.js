import { View } from "react-native";

export default function Divider() {
  return <View className="h-px bg-border" />;
}
