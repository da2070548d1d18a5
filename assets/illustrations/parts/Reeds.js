import { Path, Rect } from "react-native-svg";

import { PALETTE } from "./palette";
import Transform from "./Transform";

/** (`x`, `y`) is the centre of the waterline. */
export default function Reeds({ x, y }) {
  return (
    <Transform x={x} y={y}>
      <Path d="M-12 0 H12 M-3 0 Q-6 -16 -6 -32 V-58 M3 0 Q8 -10 8 -22 V-46" />
      <Rect x={-10} y={-52} width={8} height={20} rx={4} fill={PALETTE.orange} />
      <Rect x={4} y={-40} width={8} height={17} rx={4} fill={PALETTE.orange} />
    </Transform>
  );
}
