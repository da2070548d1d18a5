import { Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** (`x`, `y`) is the bottom of the trunk. */
export default function Pine({ x, y, height, fill = PALETTE.teal }) {
  return (
    <Transform x={x} y={y} scale={height / 50}>
      <Path d="M0 0 V-10" />
      <Path d="M0 -50 L10.5 -29 H6 L15 -10 H-15 L-6 -29 H-10.5 Z" fill={fill} />
    </Transform>
  );
}
