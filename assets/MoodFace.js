import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { THEME_COLORS } from "@/styles/tokens";

// The mood colours are the same in both themes.
const COLORS = THEME_COLORS.light;

const ROUND_EYES = "M14.6 20a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0M28.6 20a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0";

const FEATURES_BY_MOOD = {
  1: { strokedPath: "M13 20.5q4 1.6 7-2.5M35 20.5q-4 1.6-7-2.5M16.5 34q7.5-9 15 0" },
  2: { strokedPath: "M17.5 32.5q6.5-5 13 0", filledPath: ROUND_EYES },
  3: { strokedPath: "M18 31h12", filledPath: ROUND_EYES },
  4: { strokedPath: "M17 29.5q7 6.5 14 0", filledPath: ROUND_EYES },
  5: { strokedPath: "M13.5 20.5q3.5-5.5 7 0M27.5 20.5q3.5-5.5 7 0", filledPath: "M16 26.5h16a1 1 0 0 1 1 1a9 9.5 0 0 1-18 0a1 1 0 0 1 1-1" },
};

function MoodFace({ mood, size }) {
  const { strokedPath, filledPath } = FEATURES_BY_MOOD[mood];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={COLORS[`mood-${mood}`]} />
      <Path d={strokedPath} fill="none" stroke={COLORS["on-mood"]} strokeWidth={2.6} strokeLinecap="round" />
      {filledPath && <Path d={filledPath} fill={COLORS["on-mood"]} />}
    </Svg>
  );
}

export default memo(MoodFace);
