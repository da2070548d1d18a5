import Svg, { Path } from "react-native-svg";
import { THEME_COLORS } from "@/styles/tokens";

const FILL_COLOR = THEME_COLORS.light["on-header"];

export default function HeaderMountains() {
  return (
    <Svg width={280} height={96} viewBox="0 0 280 96">
      <Path d="M0 96 108 20l42 34 54-50 76 66v26z" fill={FILL_COLOR} fillOpacity={0.06} />
      <Path d="M84 96l90-52 36 18 34-16 36 24v26z" fill={FILL_COLOR} fillOpacity={0.06} />
    </Svg>
  );
}
