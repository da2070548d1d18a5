import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ScrollScreen from "@/components/layout/ScrollScreen";
import SlideIn from "@/components/layout/SlideIn";
import DeleteButton from "@/components/sheets/DeleteButton";
import DiscardSheet from "@/components/sheets/DiscardSheet";
import { useBackHandler } from "@/hooks/useBackHandler";
import BalanceStep from "../steps/BalanceStep";
import EvidenceAgainstStep from "../steps/EvidenceAgainstStep";
import EvidenceForStep from "../steps/EvidenceForStep";
import FeelingStep from "../steps/FeelingStep";
import SituationStep from "../steps/SituationStep";
import ThoughtStep from "../steps/ThoughtStep";
import TrapsStep from "../steps/TrapsStep";
import { useWizard } from "./useWizard";
import WizardFooter from "./WizardFooter";
import WizardHeader from "./WizardHeader";

const STEP_COMPONENTS = [SituationStep, FeelingStep, ThoughtStep, TrapsStep, EvidenceForStep, EvidenceAgainstStep, BalanceStep];

export default function Wizard({ id, record, initialStep }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isSliderDragging, setIsSliderDragging] = useState(false);
  const screenRef = useRef(null);
  const wizard = useWizard({ id, record, initialStep, onMissingText: () => screenRef.current.revealFirstField() });
  const { currentStep } = wizard.values;
  const Step = STEP_COMPONENTS[currentStep - 1];
  useBackHandler(wizard.openPreviousStep, isFocused);

  return (
    <ScrollScreen
      ref={screenRef}
      header={<WizardHeader step={currentStep} isDraft={wizard.isDraft} isStored={wizard.isStored} />}
      footer={<WizardFooter wizard={wizard} />}
      pageKey={currentStep}
      isScrollEnabled={!isSliderDragging}
    >
      <SlideIn direction={wizard.slideDirection}>
        <Step values={wizard.values} errors={wizard.errors} onChange={wizard.updateValues} onDraggingChange={setIsSliderDragging} />
      </SlideIn>
      {record?.status === "draft" && (
        <View className="grow justify-end">
          <DeleteButton
            label={t("record.deleteDraft")}
            title={t("record.deleteDraftTitle")}
            message={t("record.deleteDraftMessage")}
            onConfirm={wizard.deleteDraft}
          />
        </View>
      )}
      <DiscardSheet {...wizard.discardPrompt} />
    </ScrollScreen>
  );
}
