import { Path } from "react-native-svg";

import Flower from "./parts/Flower";
import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Transform from "./parts/Transform";

/** A pencil that starts the first line on a sheet of paper. */
export default function FirstNoteIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Transform x={112} y={100} angle={-6}>
        <Path d="M-22 -60 H36 Q44 -60 44 -52 V52 Q44 60 36 60 H-36 Q-44 60 -44 52 V-38 Z" fill={PALETTE.white} />
        <Path d="M-22 -60 V-44 Q-22 -38 -28 -38 H-44 Z" fill={PALETTE.lightBlue} />
        <Path d="M-29 12 H29 M-29 27 H29 M-29 42 H8" stroke={PALETTE.blue} />
        <Path d="M-29 -5 C-20 -10 -15 -24 -20 -22 C-26 -19 -23 0 -14 -6 S-8 -12 -6 -7 S2 -9 12 -5" />
      </Transform>
      <Transform x={127} y={94} angle={44}>
        <Path d="M-9 -20 V-66 H9 V-20 Z" fill={PALETTE.yellow} />
        <Path d="M-9 -66 V-74 Q-9 -81 -2 -81 H2 Q9 -81 9 -74 V-66 Z" fill={PALETTE.coral} />
        <Path d="M0 0 L-9 -20 H9 Z" fill={PALETTE.cream} />
        <Path d="M0 0 L-2.5 -6 H2.5 Z M0 -29 V-57" fill={PALETTE.outline} />
      </Transform>
      <Flower x={47} y={153} />
      <Grass x={183} y={162} />
    </IllustrationFrame>
  );
}
