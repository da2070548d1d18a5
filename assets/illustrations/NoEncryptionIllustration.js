import { Path } from "react-native-svg";

import Flower from "./parts/Flower";
import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import { DASHED } from "./parts/stroke";

/** A shield with one half missing. */
export default function NoEncryptionIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Path d="M120 36 Q142 52 168 54 V98 C168 130 146 150 120 162" fill={PALETTE.white} strokeDasharray={DASHED} />
      <Path d="M120 36 Q98 52 72 54 V98 C72 130 94 150 120 162 Z" fill={PALETTE.blue} />
      <Path d="M120 52 Q104 62 85 65 V98 C85 122 100 137 120 147 Z" fill={PALETTE.lightBlue} />
      <Path d="M111 120 L115 101 A11 11 0 1 1 125 101 L129 120 Z" fill={PALETTE.yellow} />
      <Flower x={48} y={153} fill={PALETTE.orange} />
      <Pine x={190} y={159} height={54} />
      <Grass x={88} y={172} />
      <Grass x={156} y={171} />
    </IllustrationFrame>
  );
}
