import { Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

export default function Star({ x, y, scale }) {
  return (
    <Transform x={x} y={y} scale={scale}>
      <Path d="M0 -9 Q2 -2 9 0 Q2 2 0 9 Q-2 2 -9 0 Q-2 -2 0 -9 Z" fill={PALETTE.yellow} />
    </Transform>
  );
}
