import { Path } from "react-native-svg";

import { PALETTE } from "./palette";

export default function Moon({ x, y }) {
  return <Path d={`M${x} ${y} m0 -13 a13.5 13.5 0 1 0 13 15 a10.5 10.5 0 0 1 -13 -15 Z`} fill={PALETTE.yellow} />;
}
