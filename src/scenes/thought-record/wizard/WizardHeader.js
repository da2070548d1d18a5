import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import TopBar from "@/components/layout/TopBar";
import HelpButton from "@/components/wellbeing/HelpButton";
import { STEP_COUNT } from "@/entities/thoughtRecord";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export default function WizardHeader({ step, isDraft, isStored }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t("wizard.progress", { step, total: STEP_COUNT });
  const draftStatus = isStored ? t("common.saved") : t("entry.draft");
  useAnnouncement(title);

  return (
    <>
      <TopBar title={title} subtitle={isDraft && draftStatus} onClose={navigation.goBack} action={<HelpButton />} />
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={STEP_COUNT}
        aria-valuenow={step}
        className="flex-row gap-1 px-4 pb-2 pt-1"
      >
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} className={clsx("h-1.5 flex-1 rounded-full", index < step ? "bg-primary" : "bg-border")} />
        ))}
      </View>
    </>
  );
}
