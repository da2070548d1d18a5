import { clsx } from "clsx";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { MIN_PIN_LENGTH } from "@/entities/lock";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];

/** Shows how many digits are entered, and shakes when `hasError` becomes true. */
export default function PinDots({ digitCount, hasError }) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const label = t("pin.digitCount", { count: digitCount });
  useAnnouncement(digitCount > 0 && label);

  useEffect(() => {
    if (hasError) offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }, [hasError, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View accessible role="img" aria-label={label} className="flex-row gap-4 py-2">
        {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
          <View
            key={index}
            className={clsx("h-3.5 w-3.5 rounded-full border-2 border-on-header", index < digitCount ? "bg-on-header" : "bg-header")}
          />
        ))}
      </View>
    </Animated.View>
  );
}
