import { Circle, Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

export default function Fish({ x, y, angle, scale }) {
  return (
    <Transform x={x} y={y} angle={angle} scale={scale}>
      <Path d="M-16 0 C-9 -11 4 -11 12 -2 L20 -7 V7 L12 2 C4 11 -9 11 -16 0 Z" fill={PALETTE.coral} />
      <Circle cx={-7} cy={-1} r={1.7} fill={PALETTE.outline} stroke="none" />
    </Transform>
  );
}
