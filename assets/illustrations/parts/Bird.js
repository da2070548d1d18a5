import { Circle, Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** A perched bird that faces right. (`x`, `y`) is between its feet. */
export default function Bird({ x, y, fill }) {
  return (
    <Transform x={x} y={y}>
      <Path d="M-2 0 V-6 M4 0 V-6 M15 -25 L20 -23 L15 -21.5" />
      <Path d="M-20 -22 Q-10 -18 -3 -22 A9 9.5 0 1 1 15 -23 C16 -12 10 -6 1 -6 C-10 -6 -17 -12 -20 -22 Z" fill={fill} />
      <Path d="M-7 -15 Q-1 -10 4 -15" />
      <Circle cx={8} cy={-25} r={1.7} fill={PALETTE.outline} stroke="none" />
    </Transform>
  );
}
