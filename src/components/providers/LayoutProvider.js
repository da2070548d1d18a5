import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { LayoutContext } from "@/hooks/useLayout";
import { useServices } from "@/hooks/useServices";

const LARGE_FONT_SCALE = 1.5;
const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;

/** isCompact: rows stack and short labels give way to icons. isLargeText: decoration gives way too. isShort: illustrations shrink. */
export default function LayoutProvider({ children }) {
  // The window's change event also fires when the font scale changes.
  const { width, height } = useWindowDimensions();
  const fontScale = useServices().device.getFontScale();

  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  const isCompact = isLargeText || width / fontScale < MIN_REGULAR_WIDTH;
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  const layout = useMemo(() => ({ isCompact, isLargeText, isShort }), [isCompact, isLargeText, isShort]);

  return <LayoutContext value={layout}>{children}</LayoutContext>;
}
