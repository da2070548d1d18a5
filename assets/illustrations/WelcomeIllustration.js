import { Path, Rect } from "react-native-svg";

import Flock from "./parts/Flock";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Mountain from "./parts/Mountain";
import { PALETTE } from "./parts/palette";
import Ripples from "./parts/Ripples";
import Sun from "./parts/Sun";

/** A jetty that leads towards the morning sun. */
export default function WelcomeIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Sun x={122} y={72} radius={20} hasRays />
      <Mountain x={178} y={120} height={52} fill={PALETTE.lightBlue} hasSnow />
      <Mountain x={66} y={120} height={58} hasSnow />
      <Ground y={120} width={220} fill={PALETTE.lightBlue} />
      <Path d="M106 138 H134 L156 181.4 Q120 188.6 84 181.4 Z" fill={PALETTE.tan} />
      <Path d="M101.5 147 H138.5 M96 158 H144 M89.5 171 H150.5" />
      <Rect x={98} y={129} width={7} height={17} rx={2.5} fill={PALETTE.white} />
      <Rect x={135} y={129} width={7} height={17} rx={2.5} fill={PALETTE.white} />
      <Rect x={83} y={150} width={9} height={24} rx={3} fill={PALETTE.white} />
      <Rect x={148} y={150} width={9} height={24} rx={3} fill={PALETTE.white} />
      <Ripples x={54} y={137} />
      <Ripples x={187} y={137} />
      <Flock x={66} y={38} />
    </IllustrationFrame>
  );
}
