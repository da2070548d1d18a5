import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import AppText from "./AppText";
import Icon from "./Icon";

/** Shows and announces `message`, and renders nothing without one. */
export default function ErrorMessage({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row items-center gap-2 rounded-cell bg-danger-surface px-3 py-2">
      <Icon icon={CircleAlert} color="danger" size={18} />
      <AppText variant="detail" font="semibold" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
