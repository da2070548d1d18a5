import { Path } from "react-native-svg";

export default function Flock({ x, y }) {
  return <Path d={`M${x} ${y} q5 -3 8 3 q3 -6 8 -3 m6 -11 q4 -2 6 2.5 q2 -4.5 6 -2.5`} />;
}
