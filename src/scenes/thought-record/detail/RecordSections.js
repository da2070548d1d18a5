import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import MoodRow from "@/components/mood/MoodRow";
import TrapLink from "@/components/wellbeing/TrapLink";
import Section from "./Section";

function WrittenText({ text, ratingText }) {
  const { t } = useTranslation();
  if (text === "") return <AppText color="text-muted">{t("record.nothingWritten")}</AppText>;
  return (
    <View className="gap-1">
      <AppText variant="writing">{text}</AppText>
      {Boolean(ratingText) && (
        <AppText variant="detail" color="text-muted">
          {ratingText}
        </AppText>
      )}
    </View>
  );
}

export default function RecordSections({ record, onEditStep }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t("record.sections.situation")} onEdit={() => onEditStep(1)}>
        <WrittenText text={record.situation} />
      </Section>
      <Section title={t("record.sections.feeling")} onEdit={() => onEditStep(2)}>
        <MoodRow mood={record.moodBefore} description={t("record.intensityRating", { rating: record.emotionIntensityBefore })} />
      </Section>
      <Section title={t("record.sections.automaticThought")} onEdit={() => onEditStep(3)}>
        <WrittenText text={record.automaticThought} ratingText={t("record.beliefRating", { rating: record.beliefBefore })} />
      </Section>
      <Section title={t("record.sections.traps")} onEdit={() => onEditStep(4)}>
        <View>
          {record.traps.length === 0 && <AppText color="text-muted">{t("wizard.traps.noneDefinition")}</AppText>}
          {record.traps.map((trap) => (
            <TrapLink key={trap} trap={trap} />
          ))}
        </View>
      </Section>
      <Section title={t("record.sections.evidenceFor")} onEdit={() => onEditStep(5)}>
        <WrittenText text={record.evidenceFor} />
      </Section>
      <Section title={t("record.sections.evidenceAgainst")} onEdit={() => onEditStep(6)}>
        <WrittenText text={record.evidenceAgainst} />
      </Section>
      <Section title={t("record.sections.balancedThought")} onEdit={() => onEditStep(7)}>
        <WrittenText text={record.balancedThought} />
        <MoodRow mood={record.moodAfter} description={t("record.beliefAfterRating", { rating: record.beliefAfter })} />
      </Section>
    </>
  );
}
