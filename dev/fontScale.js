import { TEXT_SIZES } from "@/styles/tokens";

/** Multiplies every text size by `fontScale`, as a phone's font size setting does. */
export function applyFontScale(fontScale) {
  const rules = Object.entries(TEXT_SIZES).map(
    ([name, { fontSize, lineHeight }]) => `#root .text-${name} { font-size: ${fontSize * fontScale}px; line-height: ${lineHeight * fontScale}px; }`,
  );
  const styleElement = document.createElement("style");
  styleElement.textContent = rules.join("\n");
  document.head.append(styleElement);
}
