import { useTranslation } from "react-i18next";
import PrivacyIllustration from "@assets/illustrations/PrivacyIllustration";
import PageIntro from "@/components/layout/PageIntro";
import PrivacyFacts from "@/components/privacy/PrivacyFacts";

export default function PrivacyPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageIntro illustration={PrivacyIllustration} title={t("privacy.title")} />
      <PrivacyFacts />
    </>
  );
}
