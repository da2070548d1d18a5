import { View } from "react-native";
import IconTile from "./IconTile";
import RowText from "./RowText";

export default function InfoRow({ icon, title, description }) {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile icon={icon} />
      <RowText title={title} description={description} />
    </View>
  );
}
