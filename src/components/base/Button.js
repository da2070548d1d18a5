import { clsx } from "clsx";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import AppText from "./AppText";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

const FILLED_CLASSES = "min-h-[52px] rounded-card px-5 py-2";

const VARIANTS = {
  primary: { classes: [FILLED_CLASSES, "bg-primary"], color: "on-primary" },
  secondary: { classes: [FILLED_CLASSES, "bg-surface-muted"], color: "primary" },
  danger: { classes: [FILLED_CLASSES, "bg-surface-muted"], color: "danger" },
  text: { classes: "min-h-11 min-w-11", color: "primary" },
  dangerText: { classes: "min-h-11 min-w-11", color: "danger" },
  headerText: { classes: "min-h-11 min-w-11", color: "on-header" },
};

/** The button is busy, and ignores presses, until the promise that `onPress` returns has settled. */
export default function Button({ label, onPress, variant = "primary", icon, isLabelHidden = false, isDisabled = false, className }) {
  const [handlePress, isBusy] = useExclusiveAction(onPress);
  const { classes, color } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={clsx("max-w-full flex-row items-center justify-center gap-2", classes, className)}
    >
      {icon && <Icon icon={icon} color={color} size={20} />}
      {!isLabelHidden && (
        <AppText font="semibold" color={color} className={clsx("shrink", !icon && "text-center")}>
          {label}
        </AppText>
      )}
      {isBusy && <Spinner color={color} />}
    </Touchable>
  );
}
