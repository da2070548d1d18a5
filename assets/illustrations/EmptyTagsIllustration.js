import { Circle, Path } from "react-native-svg";

import Bird from "./parts/Bird";
import Grass from "./parts/Grass";
import Ground from "./parts/Ground";
import IllustrationFrame from "./parts/IllustrationFrame";
import Leaf from "./parts/Leaf";
import { PALETTE } from "./parts/palette";
import Transform from "./parts/Transform";

const TAGS = [
  { x: 66, y: 86, angle: 7, fill: PALETTE.blue },
  { x: 120, y: 95, angle: 0, fill: PALETTE.yellow },
  { x: 172.4, y: 82, angle: -8, fill: PALETTE.coral },
];

/** Three tags that hang from a branch. */
export default function EmptyTagsIllustration({ width }) {
  return (
    <IllustrationFrame width={width}>
      <Ground y={154} width={196} fill={PALETTE.paleGreen} />
      <Leaf x={74} y={54} angle={-24} />
      <Leaf x={100} y={50} angle={16} scale={1.1} fill={PALETTE.lightGreen} />
      <Leaf x={180} y={56} angle={118} />
      <Path d="M67 58 V80 M120 54 V86 M171 56 V74" />
      <Path d="M33 66 C84 34 132 58 182 53 C134 68 88 44 38 75 A5 5 0 0 1 33 66 Z" fill={PALETTE.tan} />
      <Bird x={144} y={52} fill={PALETTE.blue} />
      {TAGS.map(({ x, y, angle, fill }) => (
        <Transform key={x} x={x} y={y} angle={angle}>
          <Path d="M-7 -10 H7 L20 6 V44 Q20 51 13 51 H-13 Q-20 51 -20 44 V6 Z" fill={fill} />
          <Circle cy={4} r={4.5} fill={PALETTE.cream} />
          <Path d="M0 -10 V1 M-9 24 H9 M-9 35 H2" />
        </Transform>
      ))}
      <Grass x={82} y={173} />
      <Grass x={158} y={173} />
    </IllustrationFrame>
  );
}
