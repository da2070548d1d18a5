import { Circle, Path } from "react-native-svg";

import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Ripples from "./parts/Ripples";
import { DOTTED } from "./parts/stroke";

/** A dotted line chart above a ridge, with its last point still blank. */
export default function EmptyTrendIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Mountain x={66} y={146} height={36} fill={PALETTE.lightBlue} />
      <Mountain x={170} y={146} height={56} hasSnow />
      <Mountain x={112} y={146} height={40} fill={PALETTE.white} />
      <Ground y={146} fill={PALETTE.lightBlue} />
      <Path d="M52 94 L94 58 L134 78 L172 46" strokeDasharray={DOTTED} />
      <Circle cx={52} cy={94} r={10} fill={PALETTE.orange} />
      <Circle cx={94} cy={58} r={10} fill={PALETTE.lightGreen} />
      <Circle cx={134} cy={78} r={10} fill={PALETTE.yellow} />
      <Circle cx={172} cy={46} r={10} fill={PALETTE.white} />
      <Ripples x={86} y={159} />
      <Ripples x={150} y={161} width={36} />
    </IllustrationFrame>
  );
}
