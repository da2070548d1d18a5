import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import WelcomeIllustration from "@assets/illustrations/WelcomeIllustration";
import LanguagePicker from "@/components/base/LanguagePicker";
import PageIntro from "@/components/layout/PageIntro";
import { applySettings } from "@/store/settingsSlice";

export default function LanguagePage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <PageIntro illustration={WelcomeIllustration} title={t("onboarding.welcomeTitle")} message={t("onboarding.welcomeMessage")} />
      <LanguagePicker onSelect={(locale) => dispatch(applySettings({ locale }))} />
    </>
  );
}
