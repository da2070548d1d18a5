import { clsx } from "clsx";
import { Text } from "react-native";
import { useLayout } from "@/hooks/useLayout";

export const MAX_FONT_SCALE = 2;

// Display sizes step down at a large font scale, so that a long word still fits on one line.
const VARIANTS = {
  figure: { size: "text-figure", largeTextSize: "text-question", font: "bold" },
  title: { size: "text-title", largeTextSize: "text-heading", font: "bold" },
  question: { size: "text-question", largeTextSize: "text-heading", font: "bold" },
  heading: { size: "text-heading", largeTextSize: "text-writing", font: "bold" },
  writing: { size: "text-writing", largeTextSize: "text-body", font: "regular" },
  body: { size: "text-body", font: "regular" },
  detail: { size: "text-detail", font: "regular" },
  caption: { size: "text-caption", font: "regular" },
};

const FONT_CLASSES = { regular: "font-regular", italic: "font-italic", semibold: "font-semibold", bold: "font-bold" };

const COLOR_CLASSES = {
  text: "text-text",
  "text-muted": "text-text-muted",
  primary: "text-primary",
  danger: "text-danger",
  "on-primary": "text-on-primary",
  "on-accent": "text-on-accent",
  "on-mood": "text-on-mood",
  "on-header": "text-on-header",
  "on-header-muted": "text-on-header-muted",
  "on-header-danger": "text-on-header-danger",
};

export default function AppText({ variant = "body", font = VARIANTS[variant].font, color = "text", className, ...textProps }) {
  const { isLargeText } = useLayout();
  const { size, largeTextSize = size } = VARIANTS[variant];
  const classNames = clsx(isLargeText ? largeTextSize : size, FONT_CLASSES[font], COLOR_CLASSES[color], className);
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} className={classNames} {...textProps} />;
}
