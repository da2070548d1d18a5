import { Circle, Path, Rect } from "react-native-svg";

import Cloud from "./parts/Cloud";
import Fish from "./parts/Fish";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Transform from "./parts/Transform";

/** A magnifying glass that shows empty water, while a fish swims past it. */
export default function NoMatchIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground y={132} fill={PALETTE.lightBlue} />
      <Pine x={194} y={132} height={44} />
      <Transform x={110} y={84} angle={-42}>
        <Rect x={-5} y={48} width={10} height={18} fill={PALETTE.white} />
        <Rect x={-9} y={62} width={18} height={46} rx={9} fill={PALETTE.orange} />
        <Circle r={52} fill={PALETTE.yellow} />
        <Circle r={41} fill={PALETTE.white} />
      </Transform>
      <Path d="M70 93 q10 7 20 0 q10 7 20 0 q10 7 20 0 q10 7 20 0 A41 41 0 0 1 70 93 Z" fill={PALETTE.blue} />
      <Path d="M100 111 h20" />
      <Path d="M81 76 A30 30 0 0 1 102 55" stroke={PALETTE.blue} />
      <Fish x={76} y={157} />
      <Path d="M110 158 h20 M116 169 h18" />
      <Cloud x={186} y={72} scale={0.65} />
    </IllustrationFrame>
  );
}
