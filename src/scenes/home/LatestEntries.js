import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CheckinIllustration from "@assets/illustrations/CheckinIllustration";
import FirstNoteIllustration from "@assets/illustrations/FirstNoteIllustration";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import EntryCard from "@/components/entries/EntryCard";
import EmptyState from "@/components/layout/EmptyState";
import { ROUTES } from "@/navigation/routes";

function LatestEntries({ entries, tags, isJournalEmpty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isJournalEmpty) return <EmptyState illustration={CheckinIllustration} message={t("home.empty")} />;
  if (entries.length === 0)
    return <EmptyState illustration={FirstNoteIllustration} title={t("home.firstNoteTitle")} message={t("home.firstNoteMessage")} />;

  return (
    <>
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Heading className="shrink">{t("home.latestEntries")}</Heading>
        <Button variant="text" label={t("home.seeAll")} onPress={() => navigation.navigate(ROUTES.journal, { filterResetKey: Date.now() })} />
      </View>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} tags={tags} isDateShown />
      ))}
    </>
  );
}

export default memo(LatestEntries);
