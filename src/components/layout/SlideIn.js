import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

export const SLIDE_DURATION_MS = 250;
const SLIDE_DISTANCE = 32;

/** Slides `children` into position when mounted. `direction` is 1 from the right, -1 from the left, or 0 for no motion. */
export default function SlideIn({ direction, children }) {
  const offset = useSharedValue(direction * SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
