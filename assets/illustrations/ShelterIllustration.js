import { Ellipse, Path } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Leaf from "./parts/Leaf";
import { PALETTE } from "./parts/palette";
import Transform from "./parts/Transform";

/** An umbrella that keeps the rain off a seedling. */
export default function ShelterIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Path
        d="M66 40 l-3 8 M92 20 l-3 8 M44 66 l-3 8 M160 21 l-3 8 M188 46 l-3 8 M200 80 l-3 8 M42 104 l-3 8 M202 116 l-3 8 M56 122 l-3 8"
        stroke={PALETTE.teal}
      />
      <Transform x={122} y={90} angle={-10}>
        <Path d="M0 -54 V-61 M0 -6 V62 A8 8 0 0 0 16 62" />
        <Path d="M-66 0 C-62 -36 -32 -54 0 -54 C32 -54 62 -36 66 0 Q45 -13 24 0 Q0 -13 -24 0 Q-45 -13 -66 0 Z" fill={PALETTE.orange} />
        <Path d="M-24 0 Q-24 -38 0 -54 Q24 -38 24 0 Q0 -13 -24 0 Z" fill={PALETTE.yellow} />
      </Transform>
      <Path d="M96 160 Q99 146 96 132" />
      <Leaf x={96} y={135} angle={-58} scale={0.95} />
      <Leaf x={96} y={132} angle={36} scale={1.1} fill={PALETTE.lightGreen} />
      <Path d="M80 165 Q96 148 112 165 Z" fill={PALETTE.tan} />
      <Ellipse cx={180} cy={157} rx={16} ry={5} fill={PALETTE.lightBlue} />
    </IllustrationFrame>
  );
}
