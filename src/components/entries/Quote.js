import { View } from "react-native";
import AppText from "@/components/base/AppText";

/** An automatic thought under its caption. `children` follow the text. */
export default function Quote({ caption, text, children }) {
  return (
    <View className="gap-0.5 rounded-chip bg-accent px-4 py-3">
      <AppText variant="caption" font="semibold" color="on-accent">
        {caption}
      </AppText>
      <AppText font="italic" color="on-accent">
        {text}
      </AppText>
      {children}
    </View>
  );
}
