import { Path } from "react-native-svg";

import Cloud from "./parts/Cloud";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Ripples from "./parts/Ripples";
import { DASHED } from "./parts/stroke";
import Sun from "./parts/Sun";

/** A summit in the sun, above the last cloud. */
export default function ClearViewIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={166} y={58} radius={18} hasRays />
      <Mountain x={180} y={146} height={44} fill={PALETTE.lightBlue} />
      <Mountain x={108} y={146} height={100} hasSnow />
      <Path d="M108 46 V20" />
      <Path d="M108 20 H86 L92 27 L86 34 H108 Z" fill={PALETTE.coral} />
      <Path d="M100 140 C150 128 78 118 112 98" stroke={PALETTE.white} strokeDasharray={DASHED} />
      <Ground y={146} fill={PALETTE.lightBlue} />
      <Cloud x={58} y={114} />
      <Ripples x={86} y={160} width={36} />
      <Ripples x={156} y={159} />
    </IllustrationFrame>
  );
}
