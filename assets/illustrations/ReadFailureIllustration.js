import { Path, Rect } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Sun from "./parts/Sun";

/** A mountain partly hidden by fog. */
export default function ReadFailureIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={172} y={64} radius={17} />
      <Mountain x={118} y={142} height={106} hasSnow />
      <Ground fill={PALETTE.lightBlue} />
      <Path
        d="M146 74 H200 a7.5 7.5 0 0 1 0 15 H184 a7.5 7.5 0 0 1 0 15 H134 a7.5 7.5 0 0 1 0 -15 H146 a7.5 7.5 0 0 1 0 -15 Z"
        fill={PALETTE.white}
      />
      <Path d="M32 102 H86 a7.5 7.5 0 0 1 0 15 H122 a7.5 7.5 0 0 1 0 15 H54 a7.5 7.5 0 0 1 0 -15 H32 a7.5 7.5 0 0 1 0 -15 Z" fill={PALETTE.white} />
      <Rect x={160} y={117} width={54} height={15} rx={7.5} fill={PALETTE.white} />
      <Rect x={42} y={68} width={36} height={14} rx={7} fill={PALETTE.white} />
      <Path d="M58 156 h30 M102 156 h12 M142 158 h36 M98 170 h44" />
    </IllustrationFrame>
  );
}
