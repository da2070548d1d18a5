import { useTranslation } from "react-i18next";
import TrailMapIllustration from "@assets/illustrations/TrailMapIllustration";
import ListCard from "@/components/base/ListCard";
import PageIntro from "@/components/layout/PageIntro";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import TrapLink from "@/components/wellbeing/TrapLink";
import { TRAPS } from "@/entities/thoughtRecord";

export default function TrapGuideScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TopBar onBack={navigation.goBack} />}>
      <PageIntro illustration={TrailMapIllustration} illustrationWidth={150} title={t("guide.title")} message={t("guide.introduction")} />
      <ListCard>
        {TRAPS.map((trap) => (
          <TrapLink key={trap} trap={trap} />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
