import { useTranslation } from "react-i18next";
import WritingField from "@/components/base/WritingField";

/** The text field of a step, for the record's `field`. The step's example is its placeholder. */
export default function StepField({ stepName, field, values, errors, onChange, autoFocus }) {
  const { t } = useTranslation();
  return (
    <WritingField
      label={t(`wizard.${stepName}.question`)}
      placeholder={t(`wizard.${stepName}.example`)}
      value={values[field]}
      onChangeText={(text) => onChange({ [field]: text })}
      autoFocus={autoFocus}
      errorMessage={errors[field] === "required" && t(`wizard.required.${field}`)}
    />
  );
}
