import { Circle, Path } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Sun from "./parts/Sun";

/** A smiling sun that rises out of the lake. */
export default function CheckinIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={120} y={98} radius={46} hasRays />
      <Path d="M96 92 q7 -9 14 0 M130 92 q7 -9 14 0 M108 106 q12 13 24 0" />
      <Circle cx={93} cy={105} r={6} fill={PALETTE.orange} stroke="none" />
      <Circle cx={147} cy={105} r={6} fill={PALETTE.orange} stroke="none" />
      <Mountain x={54} y={132} height={38} />
      <Mountain x={186} y={132} height={38} fill={PALETTE.white} />
      <Ground y={132} width={216} fill={PALETTE.lightBlue} />
      <Path d="M90 145 h60 M102 158 h36 M113 171 h14 M42 147 h20 M178 147 h20" />
    </IllustrationFrame>
  );
}
