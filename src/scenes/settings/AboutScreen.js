import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useTranslation } from "react-i18next";
import LakeIllustration from "@assets/illustrations/LakeIllustration";
import AppText from "@/components/base/AppText";
import Card from "@/components/base/Card";
import InfoRow from "@/components/base/InfoRow";
import PageIntro from "@/components/layout/PageIntro";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import PrivacyFacts from "@/components/privacy/PrivacyFacts";
import CrisisLink from "@/components/wellbeing/CrisisLink";
import appConfig from "../../../app.json";

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TopBar title={t("about.title")} onBack={navigation.goBack} />}>
      <PageIntro illustration={LakeIllustration} illustrationWidth={150} title={t("about.appName")} message={t("about.description")} />
      <Card>
        <InfoRow icon={Stethoscope} title={t("disclaimer.title")} description={t("disclaimer.text")} />
        <CrisisLink />
      </Card>
      <Card>
        <PrivacyFacts />
      </Card>
      <AppText variant="caption" color="text-muted" className="text-center">
        {t("about.version", { version: appConfig.expo.version })}
      </AppText>
    </ScrollScreen>
  );
}
