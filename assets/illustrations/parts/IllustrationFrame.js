import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { PALETTE } from "./palette";
import { STROKE_WIDTH } from "./stroke";

const VIEW_BOX_WIDTH = 240;
const VIEW_BOX_HEIGHT = 200;

/**
 * The canvas, backdrop disc and inherited stroke of every illustration.
 * Keep unfilled strokes inside the disc or a filled shape: the outline colour is invisible on a dark background.
 */
export default function IllustrationFrame({ width = 200, children }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Circle cx={120} cy={100} r={97} fill={PALETTE.cream} />
        <G fill="none" stroke={PALETTE.outline} strokeWidth={STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
