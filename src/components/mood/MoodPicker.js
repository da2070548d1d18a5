import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withSpring, withTiming } from "react-native-reanimated";
import MoodFace from "@assets/MoodFace";
import AppText from "@/components/base/AppText";
import Touchable from "@/components/base/Touchable";
import { MOODS } from "@/entities/mood";
import { useLayout } from "@/hooks/useLayout";

function MoodOption({ mood, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(withSequence(withTiming(0.85, { duration: 70 }), withSpring(1, { duration: 250, dampingRatio: 0.45 })));
    onSelect(mood);
  }

  return (
    <Touchable role="radio" label={t(`moods.${mood}`)} aria-checked={isSelected} onPress={handlePress} className="flex-1 items-center gap-0.5">
      <Animated.View style={springStyle}>
        <View className={clsx("rounded-full border-2 p-0.5", isSelected ? "border-primary" : "border-surface")}>
          <MoodFace mood={mood} size={isCompact ? 44 : 52} />
        </View>
      </Animated.View>
      {!isCompact && (
        <AppText variant="caption" font={isSelected ? "bold" : "regular"} color={isSelected ? "text" : "text-muted"} className="text-center">
          {t(`moods.${mood}`)}
        </AppText>
      )}
    </Touchable>
  );
}

/** A compact layout names only the selected face. */
export default function MoodPicker({ label, selectedMood, onSelect }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View className="gap-1">
      <View role="radiogroup" aria-label={label} className="-mx-2 flex-row">
        {MOODS.map((mood) => (
          <MoodOption key={mood} mood={mood} isSelected={mood === selectedMood} onSelect={onSelect} />
        ))}
      </View>
      {isCompact && selectedMood !== null && (
        <AppText variant="detail" font="bold" className="text-center">
          {t(`moods.${selectedMood}`)}
        </AppText>
      )}
    </View>
  );
}
