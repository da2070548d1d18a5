import { Path } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Sun from "./parts/Sun";

/** Two peaks and the sun above a still lake: the brand drawing. */
export default function LakeIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={144} y={48} radius={17} />
      <Mountain x={174} y={120} height={60} fill={PALETTE.white} />
      <Mountain x={86} y={120} height={86} hasSnow />
      <Ground y={120} width={226} fill={PALETTE.lightBlue} />
      <Pine x={44} y={120} height={50} fill={PALETTE.darkTeal} />
      <Pine x={199} y={120} height={44} fill={PALETTE.darkTeal} />
      <Path d="M47 137 h36 M63 151 h21 M122 135 h46 M131 148 h28 M140 161 h10" />
    </IllustrationFrame>
  );
}
