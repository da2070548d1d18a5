import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Card from "@/components/base/Card";
import { ratingInputSchema } from "@/entities/fields";
import SliderTrack, { RATING_STEP } from "./SliderTrack";

/** A rating of 0-100. The library's slider has no accessibility support, so the card is the adjustable element. */
export default function RatingSlider({ label, minimumLabel, maximumLabel, value, onChange, onDraggingChange }) {
  const { t } = useTranslation();
  const setRating = (rating) => onChange(ratingInputSchema.parse(rating));

  return (
    <Card
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      accessibilityActions={[
        { name: "increment", label: t("wizard.increase") },
        { name: "decrement", label: t("wizard.decrease") },
      ]}
      onAccessibilityAction={({ nativeEvent }) => setRating(nativeEvent.actionName === "increment" ? value + RATING_STEP : value - RATING_STEP)}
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
        <SliderTrack value={value} onChange={setRating} onDraggingChange={onDraggingChange} />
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
