import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import EmptyDayIllustration from "@assets/illustrations/EmptyDayIllustration";
import SectionHeading from "@/components/base/SectionHeading";
import EntryCard from "@/components/entries/EntryCard";
import EmptyState from "@/components/layout/EmptyState";
import { ROUTES } from "@/navigation/routes";
import { selectToday } from "@/store/clockSlice";

export default function DayEntries({ date, entries, tags }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = date === useSelector(selectToday);

  if (entries.length === 0) {
    // A note takes the date on which it is written, so only today offers one.
    return (
      <EmptyState
        illustration={EmptyDayIllustration}
        message={isToday ? t("day.emptyToday") : t("day.emptyOtherDay")}
        action={isToday && { label: t("note.new"), onPress: () => navigation.navigate(ROUTES.note) }}
      />
    );
  }

  return (
    <>
      <SectionHeading>{t("day.entries")}</SectionHeading>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} tags={tags} />
      ))}
    </>
  );
}
