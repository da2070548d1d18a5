import { G } from "react-native-svg";

import { STROKE_WIDTH } from "./stroke";

/** Moves the origin of `children` to (`x`, `y`), rotates them by `angle` degrees and scales them without scaling their stroke. */
export default function Transform({ x, y, angle = 0, scale = 1, children }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`} strokeWidth={STROKE_WIDTH / scale}>
      {children}
    </G>
  );
}
