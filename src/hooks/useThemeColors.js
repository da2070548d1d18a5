import { useColorScheme } from "react-native";
import { THEME_COLORS } from "@/styles/tokens";

/** Returns the colour tokens, for props that cannot take a class. */
export function useThemeColors() {
  return useColorScheme() === "dark" ? THEME_COLORS.dark : THEME_COLORS.light;
}
