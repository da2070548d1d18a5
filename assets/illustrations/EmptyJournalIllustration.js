import { Path } from "react-native-svg";

import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Sun from "./parts/Sun";

/** An open book with a landscape behind it. */
export default function EmptyJournalIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={154} y={46} radius={14} />
      <Mountain x={150} y={116} height={46} fill={PALETTE.lightBlue} />
      <Mountain x={106} y={112} height={74} hasSnow />
      <Pine x={186} y={101} height={40} fill={PALETTE.green} />
      <Path d="M36 110 H204 L218 168 H136 Q120 180 104 168 H22 Z" fill={PALETTE.teal} />
      <Path d="M120 110 C100 96 70 96 44 102 L32 158 C64 151 98 152 120 166 Z" fill={PALETTE.white} />
      <Path d="M120 110 C140 96 170 96 196 102 L208 158 C176 151 142 152 120 166 Z" fill={PALETTE.white} />
      <Path d="M57 115 Q84 110 106 120 M54 128 Q83 123 106 133 M51 141 Q68 138 84 140" stroke={PALETTE.blue} />
      <Path d="M160 98.5 Q167 98 175 98.7 L179 134 L170 128 L163 134 Z" fill={PALETTE.coral} />
    </IllustrationFrame>
  );
}
