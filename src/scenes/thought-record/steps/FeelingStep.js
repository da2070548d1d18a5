import { useTranslation } from "react-i18next";
import { View } from "react-native";
import MoodCard from "../wizard/MoodCard";
import RatingSlider from "../wizard/RatingSlider";
import StepExample from "../wizard/StepExample";
import StepLayout from "../wizard/StepLayout";

export default function FeelingStep({ values, onChange, onDraggingChange }) {
  const { t } = useTranslation();
  return (
    <StepLayout stepName="feeling">
      <View className="gap-3">
        <MoodCard title={t("wizard.feeling.mood")} selectedMood={values.moodBefore} onSelect={(moodBefore) => onChange({ moodBefore })} />
        <RatingSlider
          label={t("wizard.feeling.intensity")}
          minimumLabel={t("wizard.feeling.intensityMinimum")}
          maximumLabel={t("wizard.feeling.intensityMaximum")}
          value={values.emotionIntensityBefore}
          onChange={(emotionIntensityBefore) => onChange({ emotionIntensityBefore })}
          onDraggingChange={onDraggingChange}
        />
        <StepExample stepName="feeling" />
      </View>
    </StepLayout>
  );
}
