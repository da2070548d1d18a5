import { useTranslation } from "react-i18next";
import ClearViewIllustration from "@assets/illustrations/ClearViewIllustration";
import ShelterIllustration from "@assets/illustrations/ShelterIllustration";
import Button from "@/components/base/Button";
import EntryFallbackScreen from "@/components/entries/EntryFallbackScreen";
import ThoughtComparison from "@/components/entries/ThoughtComparison";
import PageIntro from "@/components/layout/PageIntro";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import CrisisLink from "@/components/wellbeing/CrisisLink";
import { computeMoodDelta } from "@/entities/thoughtRecord";
import { ROUTES } from "@/navigation/routes";
import { useGetEntryQuery } from "@/store/entriesApi";
import DeltaCards from "./DeltaCards";

const ILLUSTRATION_WIDTH = 150;

export default function SummaryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const recordQuery = useGetEntryQuery({ kind: "record", id });
  const record = recordQuery.data;
  if (!record) return <EntryFallbackScreen entryQuery={recordQuery} />;

  const introProps =
    computeMoodDelta(record) > 0
      ? { illustration: ClearViewIllustration, title: t("summary.improvedTitle"), message: t("summary.improvedMessage") }
      : { illustration: ShelterIllustration, title: t("summary.notImprovedTitle"), message: t("summary.notImprovedMessage") };

  const footer = (
    <>
      <CrisisLink />
      <Button label={t("summary.viewRecord")} onPress={() => navigation.replace(ROUTES.record, { id })} />
    </>
  );

  return (
    <ScrollScreen header={<TopBar onClose={navigation.goBack} />} footer={footer}>
      <PageIntro illustrationWidth={ILLUSTRATION_WIDTH} {...introProps} />
      <DeltaCards record={record} />
      <ThoughtComparison record={record} />
    </ScrollScreen>
  );
}
