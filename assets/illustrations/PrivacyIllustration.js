import { Circle, Path } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Moon from "./parts/Moon";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";

/** A cabin with a keyhole in its door, alone on an island. */
export default function PrivacyIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.lightBlue} />
      <Path d="M38 154 C44 144 70 134 120 134 C170 134 196 144 202 154 Q120 167 38 154 Z" fill={PALETTE.lightGreen} />
      <Pine x={56} y={148} height={66} />
      <Pine x={184} y={149} height={58} fill={PALETTE.green} />
      <Path d="M141 72 V50 H154 V84" fill={PALETTE.white} />
      <Path d="M147 42 C140 35 154 32 148 24" />
      <Path d="M84 144 V92 L120 56 L156 92 V144 Z" fill={PALETTE.white} />
      <Path d="M120 44 L168 92 L160 100 L120 60 L80 100 L72 92 Z" fill={PALETTE.coral} />
      <Circle cx={120} cy={86} r={7} fill={PALETTE.lightBlue} />
      <Path d="M104 144 V119 A16 16 0 0 1 136 119 V144 Z" fill={PALETTE.yellow} />
      <Path d="M117 132 L119 123 A3.6 3.6 0 1 1 121 123 L123 132 Z" fill={PALETTE.outline} />
      <Path d="M84 116 h11 M84 130 h8 M156 112 h-9 M156 128 h-11 M88 171 h26 M126 171 h24" />
      <Moon x={80} y={42} />
    </IllustrationFrame>
  );
}
