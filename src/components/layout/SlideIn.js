import { useEffectEvent, useLayoutEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

export const SLIDE_DURATION_MS = 250;
const SLIDE_DISTANCE = 32;

/**
 * Slides `children` into position when mounted and when `pageKey` changes.
 * `direction` is 1 from the right, -1 from the left, or 0 for no motion.
 */
export default function SlideIn({ direction, pageKey, children }) {
  const offset = useSharedValue(direction * SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const startSlide = useEffectEvent(() => {
    offset.set(direction * SLIDE_DISTANCE);
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  });
  useLayoutEffect(() => startSlide(), [pageKey]);

  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
