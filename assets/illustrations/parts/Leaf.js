import { Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** (`x`, `y`) is the stem end. The leaf points up when `angle` is 0. */
export default function Leaf({ x, y, angle, scale, fill = PALETTE.green }) {
  return (
    <Transform x={x} y={y} angle={angle} scale={scale}>
      <Path d="M0 0 C-9 -5 -8 -16 0 -23 C8 -16 9 -5 0 0 Z" fill={fill} />
    </Transform>
  );
}
