import StepField from "../wizard/StepField";
import StepLayout from "../wizard/StepLayout";

export default function SituationStep({ values, errors, onChange }) {
  return (
    <StepLayout stepName="situation">
      <StepField stepName="situation" field="situation" values={values} errors={errors} onChange={onChange} autoFocus={values.situation === ""} />
    </StepLayout>
  );
}
