import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import IconButton from "./IconButton";

/** Previous and next buttons around `children`. `onStep` receives -1 or 1. */
export default function Stepper({ previousLabel, nextLabel, hasNext, onStep, children }) {
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <View className="flex-1">{children}</View>
      <IconButton icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} isDisabled={!hasNext} />
    </View>
  );
}
