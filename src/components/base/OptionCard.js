import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { joinLabels } from "@/utils/labels";
import Icon from "./Icon";
import IconTile from "./IconTile";
import RowText from "./RowText";
import Touchable from "./Touchable";

/** A selectable card. `role` is "radio" or "checkbox". */
export default function OptionCard({ role, icon, title, description, isChecked, onPress }) {
  return (
    <Touchable
      role={role}
      label={joinLabels(title, description)}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        "min-h-[52px] flex-row items-center gap-3 rounded-chip bg-surface",
        isChecked ? "border-2 border-primary px-[11px] py-[9px]" : "border border-border px-3 py-2.5",
      )}
    >
      {icon && <IconTile icon={icon} />}
      <RowText title={title} description={description} />
      <View
        className={clsx(
          "h-6 w-6 items-center justify-center border-2",
          role === "radio" ? "rounded-full" : "rounded-lg",
          isChecked ? "border-primary bg-primary" : "border-text-muted",
        )}
      >
        {isChecked && <Icon icon={Check} color="on-primary" size={15} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}
