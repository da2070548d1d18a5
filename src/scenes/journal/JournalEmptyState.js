import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyJournalIllustration from "@assets/illustrations/EmptyJournalIllustration";
import NoMatchIllustration from "@assets/illustrations/NoMatchIllustration";
import EmptyState from "@/components/layout/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { ROUTES } from "@/navigation/routes";

export default function JournalEmptyState({ filter, isQueryTooLong = false, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFiltered = Object.values(filter).some(Boolean);
  const noMatchTitle = isQueryTooLong ? t("journal.queryTooLongTitle") : t("journal.noMatchTitle");
  useAnnouncement(isFiltered && noMatchTitle);

  if (isFiltered) {
    return (
      <EmptyState
        illustration={NoMatchIllustration}
        title={noMatchTitle}
        message={isQueryTooLong ? t("journal.queryTooLongMessage") : t("journal.noMatchMessage")}
        action={{ label: t("journal.showAll"), onPress: onClearFilter }}
      />
    );
  }

  return (
    <EmptyState
      illustration={EmptyJournalIllustration}
      title={t("journal.emptyTitle")}
      message={t("journal.emptyMessage")}
      action={{ label: t("journal.firstNote"), onPress: () => navigation.navigate(ROUTES.note) }}
    />
  );
}
