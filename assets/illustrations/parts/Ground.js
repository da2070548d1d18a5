import { Path } from "react-native-svg";

const CENTER_X = 120;
const BOTTOM_Y = 185;

/** The half ellipse of land or water under a scene. `y` is its horizon. */
export default function Ground({ y = 142, width = 204, fill }) {
  return <Path d={`M${CENTER_X - width / 2} ${y} a${width / 2} ${BOTTOM_Y - y} 0 0 0 ${width} 0 Z`} fill={fill} />;
}
