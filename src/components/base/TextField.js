import { clsx } from "clsx";
import { useState } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import ErrorMessage from "./ErrorMessage";
import Input from "./Input";

function getBorderClasses(hasError, isFocused) {
  if (hasError) return "border-2 border-danger";
  return isFocused ? "border-2 border-primary" : "border border-border p-px";
}

/** A framed input with an optional `caption` inside the frame and its error below it. */
export default function TextField({ caption, errorMessage, className, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(errorMessage);

  return (
    <View className="gap-2">
      <View className={clsx("rounded-card bg-surface", getBorderClasses(hasError, isFocused))}>
        {Boolean(caption) && (
          <AppText variant="caption" color="text-muted" className="-mb-1.5 px-4 pt-3">
            {caption}
          </AppText>
        )}
        <Input
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={clsx("px-4 py-3", inputProps.multiline ? "text-writing" : "text-input", className)}
          {...inputProps}
        />
      </View>
      <ErrorMessage message={errorMessage} />
    </View>
  );
}
