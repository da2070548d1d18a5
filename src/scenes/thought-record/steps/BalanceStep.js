import Scale from "lucide-react-native/icons/scale";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CaptionedText from "@/components/entries/CaptionedText";
import { getBeliefAfter } from "@/entities/thoughtRecord";
import BeliefSlider from "../wizard/BeliefSlider";
import Disclosure from "../wizard/Disclosure";
import MoodCard from "../wizard/MoodCard";
import StepField from "../wizard/StepField";
import StepLayout from "../wizard/StepLayout";

const EVIDENCE_FIELDS = ["evidenceFor", "evidenceAgainst"];

export default function BalanceStep({ values, errors, onChange, onDraggingChange }) {
  const { t } = useTranslation();
  const ratings = (
    <View className="gap-3">
      <BeliefSlider
        label={t("wizard.balance.belief")}
        value={getBeliefAfter(values)}
        onChange={(beliefAfter) => onChange({ beliefAfter })}
        onDraggingChange={onDraggingChange}
      />
      <MoodCard title={t("wizard.balance.mood")} selectedMood={values.moodAfter} onSelect={(moodAfter) => onChange({ moodAfter })} />
    </View>
  );

  return (
    <StepLayout stepName="balance" quotedThought={values.automaticThought} followUp={ratings}>
      <Disclosure icon={Scale} title={t("wizard.balance.evidence")}>
        {EVIDENCE_FIELDS.map((field) => (
          <CaptionedText key={field} caption={t(`record.sections.${field}`)} text={values[field].trim() || t("record.nothingWritten")} />
        ))}
      </Disclosure>
      <StepField stepName="balance" field="balancedThought" values={values} errors={errors} onChange={onChange} />
    </StepLayout>
  );
}
