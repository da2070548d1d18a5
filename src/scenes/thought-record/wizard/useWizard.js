import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { SLIDE_DURATION_MS } from "@/components/layout/SlideIn";
import { BLANK_RECORD_VALUES, getRecordValues, getStepErrors, listInvalidSteps, RECORD_TEXT_FIELDS } from "@/entities/thoughtRecord";
import { useEditor } from "@/hooks/useEditor";
import { useServices } from "@/hooks/useServices";
import { ROUTES } from "@/navigation/routes";
import { storeEdits } from "@/store/autosave";
import { useDeleteEntryMutation, useSaveRecordMutation } from "@/store/entriesApi";
import { waitForTimeout } from "@/utils/timers";

/** The wizard's values and actions. `record` is the stored draft or completed record, if there is one. */
export function useWizard({ id, record, initialStep, onMissingText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const [saveRecord] = useSaveRecordMutation();
  const [deleteEntry] = useDeleteEntryMutation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [slideDirection, setSlideDirection] = useState(0);

  const isDraft = record?.status !== "complete";
  const editor = useEditor({
    id,
    kind: isDraft ? "draft" : "record",
    savedValues: record ? getRecordValues(record) : BLANK_RECORD_VALUES,
    initialOverrides: initialStep ? { currentStep: initialStep } : {},
  });
  const { values, updateValues, commitAndLeave } = editor;
  const { currentStep } = values;

  // The promise lasts as long as the slide, which keeps the button busy, so a double tap moves one step.
  function openStep(step) {
    setIsSubmitted(false);
    setSlideDirection(Math.sign(step - currentStep));
    updateValues({ currentStep: step });
    dispatch(storeEdits());
    return waitForTimeout(SLIDE_DURATION_MS);
  }

  function openPreviousStep() {
    return currentStep === 1 ? navigation.goBack() : openStep(currentStep - 1);
  }

  function showErrors() {
    setIsSubmitted(true);
    const stepErrors = getStepErrors(values, currentStep);
    if (RECORD_TEXT_FIELDS.some((field) => stepErrors[field] === "required")) onMissingText();
  }

  async function openNextStep() {
    if (listInvalidSteps(values).includes(currentStep)) showErrors();
    else await openStep(currentStep + 1);
  }

  async function submitRecord() {
    const [invalidStep] = listInvalidSteps(values);
    if (invalidStep) {
      if (invalidStep !== currentStep) openStep(invalidStep);
      showErrors();
      return;
    }
    const exitAction = isDraft ? StackActions.replace(ROUTES.summary, { id }) : CommonActions.goBack();
    const isSaved = await commitAndLeave(() => saveRecord({ id, values }), t("common.saved"), exitAction);
    if (isSaved) haptics.playLightImpact();
  }

  const deleteDraft = () => commitAndLeave(() => deleteEntry({ kind: "record", id }), t("common.deleted"));

  const errors = isSubmitted ? getStepErrors(values, currentStep) : {};
  return { ...editor, isDraft, errors, slideDirection, openPreviousStep, openNextStep, submitRecord, deleteDraft };
}
