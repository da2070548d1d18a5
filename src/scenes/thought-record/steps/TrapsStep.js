import CircleSlash from "lucide-react-native/icons/circle-slash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import OptionCard from "@/components/base/OptionCard";
import TrapGuideButton from "@/components/wellbeing/TrapGuideButton";
import { TRAP_ICONS } from "@/components/wellbeing/trapIcons";
import { TRAPS } from "@/entities/thoughtRecord";
import { toggleItem } from "@/utils/array";
import StepExample from "../wizard/StepExample";
import StepLayout from "../wizard/StepLayout";

export default function TrapsStep({ values, onChange }) {
  const { t } = useTranslation();
  const selectedTraps = values.traps ?? [];
  const isNoneSelected = values.traps?.length === 0;

  function handleToggle(trap) {
    const traps = toggleItem(selectedTraps, trap);
    // Clearing the last trap leaves the step unanswered, which differs from choosing "none".
    onChange({ traps: traps.length > 0 ? traps : null });
  }

  const options = (
    <View className="gap-2">
      {TRAPS.map((trap) => (
        <OptionCard
          key={trap}
          role="checkbox"
          icon={TRAP_ICONS[trap]}
          title={t(`traps.${trap}.name`)}
          description={t(`traps.${trap}.definition`)}
          isChecked={selectedTraps.includes(trap)}
          onPress={() => handleToggle(trap)}
        />
      ))}
      <OptionCard
        role="checkbox"
        icon={CircleSlash}
        title={t("wizard.traps.none")}
        description={t("wizard.traps.noneDefinition")}
        isChecked={isNoneSelected}
        onPress={() => onChange({ traps: isNoneSelected ? null : [] })}
      />
      <StepExample stepName="traps" />
      <TrapGuideButton />
    </View>
  );

  return <StepLayout stepName="traps" quotedThought={values.automaticThought} followUp={options} />;
}
