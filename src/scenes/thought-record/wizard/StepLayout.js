import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Heading from "@/components/base/Heading";
import Disclosure from "./Disclosure";
import ThoughtQuote from "./ThoughtQuote";

const PROMPT_KEYS = ["prompt1", "prompt2", "prompt3"];

/** `stepName` is a key under `wizard` in the translations. `children` precede "Questions that help", and `followUp` comes after. */
export default function StepLayout({ stepName, quotedThought, followUp, children }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View className="gap-1 pb-2">
        <Heading variant="question">{t(`wizard.${stepName}.question`)}</Heading>
        <AppText color="text-muted">{t(`wizard.${stepName}.hint`)}</AppText>
        {quotedThought !== undefined && (
          <View className="pt-2">
            <ThoughtQuote thought={quotedThought} />
          </View>
        )}
      </View>
      {children}
      <Disclosure icon={Lightbulb} title={t("wizard.questionsThatHelp")}>
        {PROMPT_KEYS.map((promptKey) => (
          <AppText key={promptKey}>{t(`wizard.${stepName}.${promptKey}`)}</AppText>
        ))}
      </Disclosure>
      {followUp}
    </View>
  );
}
