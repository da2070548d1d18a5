import { useTranslation } from "react-i18next";
import BeliefSlider from "../wizard/BeliefSlider";
import StepField from "../wizard/StepField";
import StepLayout from "../wizard/StepLayout";

export default function ThoughtStep({ values, errors, onChange, onDraggingChange }) {
  const { t } = useTranslation();
  const beliefSlider = (
    <BeliefSlider
      label={t("wizard.thought.belief")}
      value={values.beliefBefore}
      onChange={(beliefBefore) => onChange({ beliefBefore })}
      onDraggingChange={onDraggingChange}
    />
  );

  return (
    <StepLayout stepName="thought" followUp={beliefSlider}>
      <StepField stepName="thought" field="automaticThought" values={values} errors={errors} onChange={onChange} />
    </StepLayout>
  );
}
