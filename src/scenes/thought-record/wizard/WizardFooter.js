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
  const { isShort } = useLayout();
  const Buttons = wizard.isDraft ? DraftButtons : CompletedRecordButtons;
  const isLastStep = wizard.values.currentStep === STEP_COUNT;
  // A text field shows its own message. The footer has those that can be out of view: a choice, or step 7's field on a short screen.
  const isFieldOutOfView = (field) => !RECORD_TEXT_FIELDS.includes(field) || (isLastStep && isShort);
  const missingField = Object.keys(wizard.errors).find((field) => wizard.errors[field] === "required" && isFieldOutOfView(field));

  return (
    <>
      {missingField && <ErrorMessage message={t(`wizard.required.${missingField}`)} />}
      {Object.values(wizard.errors).includes("tooLong") && <ErrorMessage message={t("errors.shortenText")} />}
      {wizard.hasWriteFailed && <WriteError />}
      <View className="flex-row gap-3">
        <Buttons wizard={wizard} isLastStep={isLastStep} />
      </View>
    </>
  );
}
