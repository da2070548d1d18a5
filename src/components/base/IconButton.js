import { clsx } from "clsx";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, color, size, className, ...touchableProps }) {
  return (
    <Touchable className={clsx("min-h-11 min-w-11 items-center justify-center rounded-chip", className)} {...touchableProps}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}
