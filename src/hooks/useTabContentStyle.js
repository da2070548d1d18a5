import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";

const SCREEN_PADDING = 16;

/** Returns the padding that lets a tab's scrolling content clear the floating tab bar, plus `extraBottomPadding`. */
export function useTabContentStyle(extraBottomPadding = 0) {
  return { padding: SCREEN_PADDING, paddingBottom: useBottomTabBarHeight() + SCREEN_PADDING + extraBottomPadding };
}
