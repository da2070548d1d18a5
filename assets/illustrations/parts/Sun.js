import { Circle, Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

const RAY_ANGLES = [0, 36, 72, 108, 144, 180, 216, 252, 288, 324];

export default function Sun({ x, y, radius, hasRays = false }) {
  return (
    <Transform x={x} y={y}>
      <Circle r={radius} fill={PALETTE.yellow} />
      {hasRays && RAY_ANGLES.map((angle) => <Path key={angle} d={`M0 ${-radius - 8} v${-radius * 0.3}`} transform={`rotate(${angle})`} />)}
    </Transform>
  );
}
