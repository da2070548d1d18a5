import { Circle, Path, Rect } from "react-native-svg";

import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Star from "./parts/Star";
import { DOTTED } from "./parts/stroke";
import Transform from "./parts/Transform";

/** A telescope aimed at a constellation. */
export default function EmptyPatternsIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Path d="M92 36 L132 30 L160 54 L190 78" strokeDasharray={DOTTED} />
      <Star x={92} y={36} scale={0.9} />
      <Star x={132} y={30} scale={1.1} />
      <Star x={160} y={54} scale={0.9} />
      <Star x={190} y={78} scale={1.25} />
      <Path d="M96 118 L74 164 M96 118 L118 164 M96 118 V169" />
      <Transform x={94} y={102} angle={-26}>
        <Rect x={-54} y={-6} width={22} height={12} rx={3} fill={PALETTE.orange} />
        <Rect x={-36} y={-12} width={70} height={24} rx={4} fill={PALETTE.white} />
        <Rect x={28} y={-16} width={22} height={32} rx={5} fill={PALETTE.blue} />
        <Path d="M-22 -12 V12" />
      </Transform>
      <Circle cx={96} cy={116} r={7} fill={PALETTE.orange} />
      <Pine x={178} y={160} height={52} />
      <Grass x={144} y={170} />
      <Grass x={50} y={160} />
    </IllustrationFrame>
  );
}
