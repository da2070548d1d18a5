import { Path, Rect } from "react-native-svg";

import Cloud from "./parts/Cloud";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Ripples from "./parts/Ripples";

/** A hot-air balloon that rises above the peaks. */
export default function NewerVersionIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Mountain x={62} y={152} height={42} hasSnow />
      <Mountain x={182} y={152} height={36} fill={PALETTE.white} />
      <Ground y={152} width={196} fill={PALETTE.lightBlue} />
      <Path d="M108 104 L112 122 M132 104 L128 122" />
      <Path d="M106 104 C96 90 78 80 78 58 A42 40 0 0 1 162 58 C162 80 144 90 134 104 Z" fill={PALETTE.coral} />
      <Path d="M112 104 C92 68 88 26 120 18 C152 26 148 68 128 104 Z" fill={PALETTE.white} />
      <Path d="M117 104 C108 68 106 34 120 18 C134 34 132 68 123 104 Z" fill={PALETTE.yellow} />
      <Rect x={104} y={102} width={32} height={7} rx={3} fill={PALETTE.blue} />
      <Path d="M108 122 H132 L130 135 Q129.5 138 126 138 H114 Q110.5 138 110 135 Z" fill={PALETTE.tan} />
      <Cloud x={53} y={96} scale={0.75} />
      <Cloud x={188} y={98} scale={0.85} />
      <Ripples x={120} y={164} width={40} />
    </IllustrationFrame>
  );
}
