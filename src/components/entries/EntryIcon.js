import { clsx } from "clsx";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Sprout from "lucide-react-native/icons/sprout";
import { View } from "react-native";
import MoodFace from "@assets/MoodFace";
import Icon from "@/components/base/Icon";

/** An entry's face, or an icon for a draft and for a note without a mood. */
export default function EntryIcon({ mood, isDraft }) {
  if (mood !== null) return <MoodFace mood={mood} size={36} />;
  return (
    <View className={clsx("h-9 w-9 items-center justify-center rounded-full", isDraft ? "bg-accent" : "bg-mood-none")}>
      <Icon icon={isDraft ? Sprout : PencilLine} color={isDraft ? "on-accent" : "text-muted"} size={18} />
    </View>
  );
}
