import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";

/** The example of a step that has no text field to hold it. */
export default function StepExample({ stepName }) {
  const { t } = useTranslation();
  return (
    <AppText variant="detail" font="italic" color="text-muted">
      {t(`wizard.${stepName}.example`)}
    </AppText>
  );
}
