import { Circle, Ellipse, Path } from "react-native-svg";

import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Leaf from "./parts/Leaf";
import { PALETTE } from "./parts/palette";
import Transform from "./parts/Transform";

const ATTACHED_SEED_ANGLES = [-144, -108, -72, -36, 0, 36, 108, 144];

function Seed({ x, y, angle, scale }) {
  return (
    <Transform x={x} y={y} angle={angle} scale={scale}>
      <Circle cy={-31} r={10.5} fill={PALETTE.white} stroke="none" />
      <Path d="M0 0 V-35 M-7 -33 L0 -25 L7 -33" stroke={PALETTE.teal} />
      <Ellipse rx={2.5} ry={4} fill={PALETTE.outline} stroke="none" />
    </Transform>
  );
}

/** A dandelion whose seeds blow away. */
export default function EraseIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground fill={PALETTE.paleGreen} />
      <Circle cx={92} cy={78} r={43} fill={PALETTE.white} />
      <Path d="M92 78 Q86 126 96 170" />
      <Leaf x={96} y={170} angle={-42} scale={1.9} />
      <Leaf x={96} y={170} angle={36} scale={2} fill={PALETTE.lightGreen} />
      {ATTACHED_SEED_ANGLES.map((angle) => (
        <Seed key={angle} x={92} y={78} angle={angle} />
      ))}
      <Circle cx={92} cy={78} r={7} fill={PALETTE.yellow} />
      <Seed x={144} y={60} angle={18} scale={0.85} />
      <Seed x={152} y={118} angle={30} scale={0.85} />
      <Seed x={178} y={90} angle={12} scale={0.85} />
      <Grass x={164} y={168} />
      <Grass x={52} y={162} />
    </IllustrationFrame>
  );
}
