import { View } from "react-native";
import AppText from "./AppText";

/** The title and optional description that fill a row. */
export default function RowText({ title, description, color }) {
  return (
    <View className="flex-1">
      <AppText font="semibold" color={color}>
        {title}
      </AppText>
      {Boolean(description) && (
        <AppText variant="detail" color="text-muted">
          {description}
        </AppText>
      )}
    </View>
  );
}
