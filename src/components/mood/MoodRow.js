import { useTranslation } from "react-i18next";
import { View } from "react-native";
import MoodFace from "@assets/MoodFace";
import RowText from "@/components/base/RowText";

export default function MoodRow({ mood, description }) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3">
      <MoodFace mood={mood} size={40} />
      <RowText title={t(`moods.${mood}`)} description={description} />
    </View>
  );
}
