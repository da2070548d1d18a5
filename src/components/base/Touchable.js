import { clsx } from "clsx";
import { Pressable } from "react-native";

/** The base of every control: a role, a spoken `label`, and the pressed and disabled states. */
export default function Touchable({ label, role = "button", isDisabled = false, className, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={clsx("active:opacity-70", isDisabled && "opacity-40", className)}
      {...pressableProps}
    />
  );
}
