import { Path } from "react-native-svg";

export default function Grass({ x, y }) {
  return <Path d={`M${x} ${y} v-8 M${x - 5} ${y} l-2.5 -5 M${x + 5} ${y} l2.5 -5`} />;
}
