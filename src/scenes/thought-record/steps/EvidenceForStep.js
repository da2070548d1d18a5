import StepField from "../wizard/StepField";
import StepLayout from "../wizard/StepLayout";

export default function EvidenceForStep({ values, errors, onChange }) {
  return (
    <StepLayout stepName="evidenceFor" quotedThought={values.automaticThought}>
      <StepField stepName="evidenceFor" field="evidenceFor" values={values} errors={errors} onChange={onChange} />
    </StepLayout>
  );
}
