import { Circle, Path, Rect } from "react-native-svg";

import Flower from "./parts/Flower";
import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Star from "./parts/Star";

/** A closed padlock with four dots, in a meadow. */
export default function PinIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Path d="M88 88 V64 A32 32 0 0 1 152 64 V88 H138 V64 A18 18 0 0 0 102 64 V88 Z" fill={PALETTE.blue} />
      <Rect x={73} y={84} width={94} height={74} rx={16} fill={PALETTE.yellow} />
      <Rect x={84} y={108} width={72} height={26} rx={13} fill={PALETTE.white} />
      {[99, 113, 127, 141].map((x) => (
        <Circle key={x} cx={x} cy={121} r={3} fill={PALETTE.outline} />
      ))}
      <Pine x={49} y={159} height={56} />
      <Flower x={188} y={154} />
      <Grass x={104} y={175} />
      <Star x={177} y={64} />
    </IllustrationFrame>
  );
}
