import { memo } from "react";
import { useThemeColors } from "@/hooks/useThemeColors";

/** Draws a Lucide icon in a colour token. */
function Icon({ icon: LucideIcon, color = "text", size = 22, strokeWidth = 2 }) {
  const colors = useThemeColors();
  return <LucideIcon color={colors[color]} size={size} strokeWidth={strokeWidth} style={{ flexShrink: 0 }} />;
}

export default memo(Icon);
