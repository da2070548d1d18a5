import { Slider } from "@miblanchard/react-native-slider";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useThemeColors } from "@/hooks/useThemeColors";

export const RATING_STEP = 5;

// The library offsets a drag by any difference between the thumb's size and its touch size, so both are this.
const THUMB_SIZE = { width: 44, height: 44 };

const renderThumb = () => (
  <View className="items-center justify-center" style={THUMB_SIZE}>
    <View className="h-7 w-7 rounded-full border-[3px] border-primary bg-surface" />
  </View>
);

export default function SliderTrack({ value, onChange, onDraggingChange }) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);

  // This replaces trackClickable, which claims every touch, so that a scroll starting on the track would change the rating.
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => {
      const rating = (100 * (x - THUMB_SIZE.width / 2)) / (width - THUMB_SIZE.width);
      onChange(Math.round(rating / RATING_STEP) * RATING_STEP);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View collapsable={false} style={{ marginHorizontal: -8 }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Slider
          minimumValue={0}
          maximumValue={100}
          step={RATING_STEP}
          value={value}
          onValueChange={([rating]) => onChange(rating)}
          onSlidingStart={() => onDraggingChange(true)}
          onSlidingComplete={() => onDraggingChange(false)}
          trackClickable={false}
          renderThumbComponent={renderThumb}
          thumbTouchSize={THUMB_SIZE}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          containerStyle={{ height: THUMB_SIZE.height }}
          trackStyle={{ height: 8, borderRadius: 4, marginHorizontal: 8 }}
        />
      </View>
    </GestureDetector>
  );
}
