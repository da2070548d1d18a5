import { Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** (`x`, `y`) is the bottom of the stem. */
export default function Flower({ x, y, scale, fill = PALETTE.coral }) {
  return (
    <Transform x={x} y={y} scale={scale}>
      <Path d="M0 0 V-26" />
      <Path d="M0 -3 Q1 -15 13 -16 Q13 -4 0 -3 Z" fill={PALETTE.green} />
      <Path d="M-9 -42 L-4 -38 L0 -44 L4 -38 L9 -42 V-35 A9 9 0 0 1 -9 -35 Z" fill={fill} />
    </Transform>
  );
}
