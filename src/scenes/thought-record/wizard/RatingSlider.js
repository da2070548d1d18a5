import { Slider } from "@miblanchard/react-native-slider";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Card from "@/components/base/Card";
import { ratingInputSchema } from "@/entities/fields";
import { useThemeColors } from "@/hooks/useThemeColors";

const STEP_SIZE = 5;
const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A rating of 0-100. The library's slider has no accessibility support, so the card is the adjustable element. */
export default function RatingSlider({ label, minimumLabel, maximumLabel, value, onChange, onSlidingChange }) {
  const colors = useThemeColors();
  const setRating = (rating) => onChange(ratingInputSchema.parse(rating));

  return (
    <Card
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => setRating(nativeEvent.actionName === "increment" ? value + STEP_SIZE : value - STEP_SIZE)}
    >
      <View aria-hidden>
        <View className="flex-row items-center gap-3">
          <AppText font="semibold" className="flex-1">
            {label}
          </AppText>
          <AppText variant="title" className="min-w-12 text-right">
            {value}
          </AppText>
        </View>
        <Slider
          minimumValue={0}
          maximumValue={100}
          step={STEP_SIZE}
          value={value}
          onValueChange={([rating]) => setRating(rating)}
          onSlidingStart={() => onSlidingChange(true)}
          onSlidingComplete={() => onSlidingChange(false)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.surface}
          thumbTouchSize={{ width: 48, height: 48 }}
          containerStyle={{ height: 48 }}
          trackStyle={{ height: 8, borderRadius: 4 }}
          thumbStyle={{ width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, borderWidth: 3, borderColor: colors.primary }}
        />
        <View className="flex-row justify-between gap-4">
          <AppText variant="caption" color="text-muted" className="shrink">
            {minimumLabel}
          </AppText>
          <AppText variant="caption" color="text-muted" className="shrink text-right">
            {maximumLabel}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
