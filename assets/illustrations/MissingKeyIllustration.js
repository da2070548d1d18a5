import { Circle, Path } from "react-native-svg";

import Cloud from "./parts/Cloud";
import Fish from "./parts/Fish";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Transform from "./parts/Transform";

/** A key at the bottom of the lake, under a boat. */
export default function MissingKeyIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Cloud x={68} y={62} scale={0.8} />
      <Mountain x={196} y={102} height={30} />
      <Path d="M126 86 V24" />
      <Path d="M126 26 Q152 46 156 76 H126 Z" fill={PALETTE.white} />
      <Path d="M126 40 L102 76 H126 Z" fill={PALETTE.yellow} />
      <Path d="M92 86 H162 L150 104 H104 Z" fill={PALETTE.coral} />
      <Pine x={42} y={102} height={32} />
      <Ground y={102} width={216} fill={PALETTE.lightBlue} />
      <Transform x={94} y={146} angle={4}>
        <Path d="M17 -5 H68 Q73 -5 73 0 V17 H64 V5 H57 V14 H48 V5 H17 A18 18 0 1 1 17 -5 Z" fill={PALETTE.yellow} />
        <Circle cx={-2} r={6.5} fill={PALETTE.lightBlue} />
      </Transform>
      <Fish x={184} y={125} angle={-14} scale={0.85} />
      <Circle cx={58} cy={133} r={4.5} fill={PALETTE.white} />
      <Circle cx={48} cy={118} r={3.5} fill={PALETTE.white} />
      <Path d="M112 114 h30" />
    </IllustrationFrame>
  );
}
