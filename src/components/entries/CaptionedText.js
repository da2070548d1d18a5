import { View } from "react-native";
import AppText from "@/components/base/AppText";

export default function CaptionedText({ caption, text, ...textProps }) {
  return (
    <View className="gap-0.5">
      <AppText variant="caption" color="text-muted">
        {caption}
      </AppText>
      <AppText {...textProps}>{text}</AppText>
    </View>
  );
}
