import { Circle, Path } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import { DOTTED } from "./parts/stroke";
import Transform from "./parts/Transform";

/** A folded map with a dotted trail, and a compass. */
export default function TrailMapIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.lightBlue} />
      <Path d="M40 56 L90 42 L146 54 L194 44 V148 L146 158 L90 146 L40 158 Z" fill={PALETTE.white} />
      <Path d="M90 42 L146 54 V158 L90 146 Z" fill={PALETTE.paleGreen} />
      <Mountain x={65} y={94} height={21} />
      <Pine x={116} y={92} height={30} />
      <Path d="M102 133 C100 123 114 122 121 125 C136 124 140 138 128 141 C120 143 104 141 102 133 Z" fill={PALETTE.blue} />
      <Path d="M54 134 C70 134 68 108 96 108 S160 124 170 98" strokeDasharray={DOTTED} />
      <Circle cx={56} cy={134} r={6} fill={PALETTE.yellow} />
      <Path d="M170 96 C162 86 157 81 157 74 A13 13 0 0 1 183 74 C183 81 178 86 170 96 Z" fill={PALETTE.coral} />
      <Circle cx={170} cy={74} r={4.5} fill={PALETTE.white} />
      <Transform x={178} y={140} angle={35}>
        <Circle r={28} fill={PALETTE.yellow} />
        <Circle r={21} fill={PALETTE.white} />
        <Path d="M-6 0 L0 -15 L6 0 Z" fill={PALETTE.coral} />
        <Path d="M-6 0 L0 15 L6 0 Z" fill={PALETTE.blue} />
      </Transform>
    </IllustrationFrame>
  );
}
