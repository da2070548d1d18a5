import { Ellipse, Path } from "react-native-svg";

import Bird from "./parts/Bird";
import Cloud from "./parts/Cloud";
import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import { DOTTED } from "./parts/stroke";
import Transform from "./parts/Transform";

/** A cairn whose top stone has fallen, with a bird in its place. */
export default function CrashIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Path d="M56 150 C54 132 76 128 102 128 C130 128 148 134 146 150 C144 168 58 168 56 150 Z" fill={PALETTE.blue} />
      <Path d="M68 116 C68 102 86 100 104 101 C122 101 136 106 134 118 C132 133 68 133 68 116 Z" fill={PALETTE.white} />
      <Path d="M80 92 C79 81 92 78 103 78 C116 78 125 82 124 91 C123 104 81 105 80 92 Z" fill={PALETTE.grey} />
      <Bird x={101} y={78} fill={PALETTE.yellow} />
      <Transform x={176} y={147} angle={-28}>
        <Ellipse rx={18} ry={12} fill={PALETTE.coral} />
      </Transform>
      <Path d="M138 76 Q174 82 178 124" strokeDasharray={DOTTED} />
      <Grass x={148} y={176} />
      <Cloud x={172} y={54} scale={0.75} />
    </IllustrationFrame>
  );
}
