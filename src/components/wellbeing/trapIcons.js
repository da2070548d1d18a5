import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import Contrast from "lucide-react-native/icons/contrast";
import Crosshair from "lucide-react-native/icons/crosshair";
import Funnel from "lucide-react-native/icons/funnel";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Repeat from "lucide-react-native/icons/repeat";
import Tag from "lucide-react-native/icons/tag";
import Telescope from "lucide-react-native/icons/telescope";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";

export const TRAP_ICONS = {
  all_or_nothing: Contrast,
  overgeneralization: Repeat,
  mental_filter: Funnel,
  discounting_positive: ThumbsDown,
  mind_reading: MessagesSquare,
  fortune_telling: Telescope,
  catastrophizing: CloudLightning,
  emotional_reasoning: HeartPulse,
  should_statements: ListChecks,
  labeling: Tag,
  personalization: Crosshair,
};
