import { Circle, Path } from "react-native-svg";

import Flock from "./parts/Flock";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Reeds from "./parts/Reeds";
import Ripples from "./parts/Ripples";
import Transform from "./parts/Transform";

/** A life ring around a heart, afloat. */
export default function SupportIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground y={132} fill={PALETTE.lightBlue} />
      <Transform x={116} y={100}>
        <Circle r={56} fill={PALETTE.white} />
        {[0, 90, 180, 270].map((angle) => (
          <Path
            key={angle}
            d="M23.7 -50.8 A56 56 0 0 1 50.8 -23.7 L29 -13.5 A32 32 0 0 0 13.5 -29 Z"
            fill={PALETTE.coral}
            transform={`rotate(${angle})`}
          />
        ))}
        <Circle r={32} fill={PALETTE.cream} />
        <Path d="M0 16 C-26 0 -13 -21 0 -8 C13 -21 26 0 0 16 Z" fill={PALETTE.yellow} />
      </Transform>
      <Path d="M68 148 q8 6 16 0 q8 6 16 0 q8 6 16 0 q8 6 16 0 q8 6 16 0 q8 6 16 0 V162 H68 Z" fill={PALETTE.lightBlue} stroke="none" />
      <Path d="M68 148 q8 6 16 0 q8 6 16 0 q8 6 16 0 q8 6 16 0 q8 6 16 0 q8 6 16 0" />
      <Ripples x={116} y={163} width={40} />
      <Reeds x={192} y={147} />
      <Flock x={132} y={34} />
    </IllustrationFrame>
  );
}
