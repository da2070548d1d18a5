import { THEME_COLORS } from "@/styles/tokens";

const { light } = THEME_COLORS;

// One palette serves both themes, because each drawing has its own light backdrop.
export const PALETTE = {
  outline: light.text,
  white: light.surface,
  cream: light.accent,
  darkTeal: light.primary,
  lightGrey: light["mood-none"],
  coral: light["mood-1"],
  orange: light["mood-2"],
  yellow: light["mood-3"],
  lightGreen: light["mood-4"],
  green: light["mood-5"],
  teal: "#4F95A1",
  blue: "#8FC3CE",
  lightBlue: "#CFE7EB",
  paleGreen: "#D5EABF",
  grey: "#B5C6C9",
  tan: "#E3B98A",
};
