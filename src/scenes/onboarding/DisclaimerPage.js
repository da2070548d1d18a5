import { useTranslation } from "react-i18next";
import SupportIllustration from "@assets/illustrations/SupportIllustration";
import PageIntro from "@/components/layout/PageIntro";
import CrisisText from "@/components/wellbeing/CrisisText";

export default function DisclaimerPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageIntro illustration={SupportIllustration} title={t("disclaimer.title")} message={t("disclaimer.text")} />
      <CrisisText />
    </>
  );
}
