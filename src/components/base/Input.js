import { clsx } from "clsx";
import { TextInput } from "react-native";
import { useThemeColors } from "@/hooks/useThemeColors";
import { MAX_FONT_SCALE } from "./AppText";

/** An unframed text input with autofill turned off. */
export default function Input({ label, className, ...inputProps }) {
  const colors = useThemeColors();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      importantForAutofill="no"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors["text-muted"]}
      cursorColor={colors.primary}
      className={clsx("font-regular text-text", className)}
      {...inputProps}
    />
  );
}
