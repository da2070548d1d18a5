import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "@/components/base/Button";
import ErrorMessage from "@/components/base/ErrorMessage";
import WriteError from "@/components/base/WriteError";
import { RECORD_TEXT_FIELDS, STEP_COUNT } from "@/entities/thoughtRecord";
import { useLayout } from "@/hooks/useLayout";

function DraftButtons({ wizard, isLastStep }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <>
      {isLargeText ? (
        <Button variant="secondary" icon={ChevronLeft} isLabelHidden label={t("common.back")} onPress={wizard.openPreviousStep} />
      ) : (
        <Button variant="secondary" label={t("common.back")} onPress={wizard.openPreviousStep} className="min-w-[32%]" />
      )}
      <Button
        label={isLastStep ? t("wizard.finish") : t("wizard.next")}
        onPress={isLastStep ? wizard.submitRecord : wizard.openNextStep}
        className="flex-1"
      />
    </>
  );
}

function CompletedRecordButtons({ wizard, isLastStep }) {
  const { t } = useTranslation();
  return (
    <>
      <Button variant="secondary" icon={ChevronLeft} isLabelHidden label={t("common.back")} onPress={wizard.openPreviousStep} />
      <Button variant="secondary" icon={ChevronRight} isLabelHidden label={t("wizard.next")} onPress={wizard.openNextStep} isDisabled={isLastStep} />
      <Button label={t("common.save")} onPress={wizard.submitRecord} className="flex-1" />
    </>
  );
}

export default function WizardFooter({ wizard }) {
  const { t } = useTranslation();
  const Buttons = wizard.isDraft ? DraftButtons : CompletedRecordButtons;
  // A text field shows its own message. A missing choice can be scrolled out of view, so its message is here.
  const missingChoice = Object.keys(wizard.errors).find((field) => !RECORD_TEXT_FIELDS.includes(field));

  return (
    <>
      {missingChoice && <ErrorMessage message={t(`wizard.required.${missingChoice}`)} />}
      {Object.values(wizard.errors).includes("tooLong") && <ErrorMessage message={t("errors.shortenText")} />}
      {wizard.hasWriteFailed && <WriteError />}
      <View className="flex-row gap-3">
        <Buttons wizard={wizard} isLastStep={wizard.values.currentStep === STEP_COUNT} />
      </View>
    </>
  );
}
