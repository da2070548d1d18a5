import { clsx } from "clsx";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The root of a screen: its background, a status bar that contrasts with it, and padding for the notch. */
export default function SafeScreen({ hasHeaderColor = false, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx("flex-1 overflow-hidden", hasHeaderColor ? "bg-header" : "bg-background")}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar style={hasHeaderColor ? "light" : "auto"} />
      {children}
    </View>
  );
}
