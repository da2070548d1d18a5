import { Path } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** (`x`, `y`) is the centre of the flat base. */
export default function Cloud({ x, y, scale }) {
  return (
    <Transform x={x} y={y} scale={scale}>
      <Path d="M-19 0 A8 8 0 1 1 -16.5 -15.6 A13 13 0 0 1 8.5 -18.5 A10.5 10.5 0 1 1 15 0 Z" fill={PALETTE.white} />
    </Transform>
  );
}
