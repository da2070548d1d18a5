import StepField from "../wizard/StepField";
import StepLayout from "../wizard/StepLayout";

export default function EvidenceAgainstStep({ values, errors, onChange }) {
  return (
    <StepLayout stepName="evidenceAgainst" quotedThought={values.automaticThought}>
      <StepField stepName="evidenceAgainst" field="evidenceAgainst" values={values} errors={errors} onChange={onChange} />
    </StepLayout>
  );
}
