import { useTranslation } from "react-i18next";
import PinIllustration from "@assets/illustrations/PinIllustration";
import PageIntro from "@/components/layout/PageIntro";

export default function PinPage() {
  const { t } = useTranslation();
  return <PageIntro illustration={PinIllustration} illustrationWidth={260} title={t("onboarding.pinTitle")} message={t("onboarding.pinMessage")} />;
}
