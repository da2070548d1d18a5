import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";

export default function Disclosure({ icon, title, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable label={title} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} className="min-h-11 flex-row items-center gap-2">
        <Icon icon={icon} color="primary" size={20} />
        <AppText font="semibold" color="primary" className="shrink">
          {title}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" size={18} />
      </Touchable>
      {isExpanded && <View className="mb-2 gap-2.5 rounded-chip bg-surface-muted p-4">{children}</View>}
    </View>
  );
}
