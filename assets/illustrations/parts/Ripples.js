import { Path } from "react-native-svg";

/** (`x`, `y`) is the centre of the upper line. */
export default function Ripples({ x, y, width = 28 }) {
  return <Path d={`M${x - width / 2} ${y} h${width} M${x - width / 4} ${y + 10} h${width / 2}`} />;
}
