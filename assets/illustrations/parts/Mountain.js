import { Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** (`x`, `y`) is the centre of the base, which is 1.7 times `height` wide. */
export default function Mountain({ x, y, height, fill = PALETTE.blue, hasSnow = false }) {
  return (
    <Transform x={x} y={y} scale={height / 100}>
      <Path d="M-85 0 L0 -100 L85 0 Z" fill={fill} />
      {hasSnow && <Path d="M0 -100 L28.9 -66 L15 -70 L4 -56 L-9 -69 L-28.9 -66 Z" fill={PALETTE.white} />}
    </Transform>
  );
}
