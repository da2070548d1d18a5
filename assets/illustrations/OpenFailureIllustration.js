import { Path, Rect } from "react-native-svg";

import Bird from "./parts/Bird";
import Cloud from "./parts/Cloud";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Sun from "./parts/Sun";

/** A closed gate across a path. */
export default function OpenFailureIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={146} y={48} radius={17} />
      <Cloud x={126} y={68} scale={0.95} />
      <Ground fill={PALETTE.paleGreen} />
      <Path d="M104 142 H136 L158 181.9 Q120 188.1 82 181.9 Z" fill={PALETTE.cream} />
      <Rect x={62} y={112} width={116} height={9} fill={PALETTE.tan} />
      <Rect x={62} y={138} width={116} height={9} fill={PALETTE.tan} />
      {[77, 101, 125, 149].map((x) => (
        <Path key={x} d={`M${x} 158 V104 l7 -9 l7 9 V158 Z`} fill={PALETTE.white} />
      ))}
      <Rect x={52} y={92} width={14} height={70} rx={5} fill={PALETTE.orange} />
      <Rect x={174} y={92} width={14} height={70} rx={5} fill={PALETTE.orange} />
      <Bird x={58} y={92} fill={PALETTE.blue} />
    </IllustrationFrame>
  );
}
