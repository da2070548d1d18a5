import { Path, Rect } from "react-native-svg";

import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Leaf from "./parts/Leaf";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import { DASHED } from "./parts/stroke";

/** A signpost with one board missing, and leaves in the wind. */
export default function MissingEntryIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Rect x={108} y={34} width={12} height={130} rx={4} fill={PALETTE.tan} />
      <Path d="M146 48 H76 L60 63 L76 78 H146 Z" fill={PALETTE.blue} />
      <Path d="M86 63 H128" />
      <Path d="M86 92 H156 L172 107 L156 122 H86 Z" fill={PALETTE.cream} strokeDasharray={DASHED} />
      <Leaf x={166} y={66} angle={50} scale={0.85} fill={PALETTE.orange} />
      <Leaf x={186} y={88} angle={105} scale={0.75} fill={PALETTE.yellow} />
      <Path d="M132 170 C132 155 156 153 158 170 Z" fill={PALETTE.lightGrey} />
      <Pine x={54} y={160} height={58} />
      <Grass x={90} y={170} />
      <Grass x={184} y={160} />
    </IllustrationFrame>
  );
}
