import { clsx } from "clsx";
import { View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** The pill is 36 pt high inside a 44 pt touch target. */
export default function Chip({ label, icon, role, isChecked, onPress }) {
  const color = isChecked ? "on-primary" : "primary";
  return (
    <Touchable role={role} label={label} aria-checked={isChecked} onPress={onPress} className="max-w-full py-1">
      <View
        className={clsx(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-chip px-3.5 py-1",
          isChecked ? "bg-primary" : "bg-surface-muted",
        )}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText variant="detail" font="semibold" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
