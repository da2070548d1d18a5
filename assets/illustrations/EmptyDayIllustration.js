import { Path, Rect } from "react-native-svg";

import Cloud from "./parts/Cloud";
import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import { PALETTE } from "./parts/palette";
import Pine from "./parts/Pine";
import Sun from "./parts/Sun";

/** An empty bench beside a pine. */
export default function EmptyDayIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={150} y={50} radius={18} />
      <Cloud x={131} y={70} scale={0.9} />
      <Ground fill={PALETTE.paleGreen} />
      <Pine x={54} y={150} height={80} />
      <Rect x={98} y={86} width={8} height={76} rx={3} fill={PALETTE.white} />
      <Rect x={164} y={86} width={8} height={76} rx={3} fill={PALETTE.white} />
      <Rect x={89} y={92} width={92} height={11} rx={4} fill={PALETTE.orange} />
      <Rect x={89} y={108} width={92} height={11} rx={4} fill={PALETTE.orange} />
      <Path d="M91 128 H179 L186 139 H84 Z" fill={PALETTE.yellow} />
      <Rect x={83} y={138} width={104} height={9} rx={3} fill={PALETTE.orange} />
      <Grass x={135} y={173} />
      <Grass x={72} y={168} />
    </IllustrationFrame>
  );
}
