import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "@/components/base/IconButton";
import { ROUTES } from "@/navigation/routes";
import { FLOATING_SHADOW } from "@/styles/tokens";

/** The button's height plus its margin above the tab bar. */
export const NEW_NOTE_BUTTON_CLEARANCE = 68;

export default function NewNoteButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  return (
    <View className="absolute right-4 mb-3 rounded-chip" style={{ bottom: tabBarHeight, boxShadow: FLOATING_SHADOW }}>
      <IconButton
        icon={PencilLine}
        size={24}
        color="on-primary"
        label={t("note.new")}
        onPress={() => navigation.navigate(ROUTES.note)}
        className="h-14 w-14 bg-primary"
      />
    </View>
  );
}
