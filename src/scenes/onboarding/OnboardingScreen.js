import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import Button from "@/components/base/Button";
import ErrorMessage from "@/components/base/ErrorMessage";
import ScrollScreen from "@/components/layout/ScrollScreen";
import SlideIn, { SLIDE_DURATION_MS } from "@/components/layout/SlideIn";
import TopBar from "@/components/layout/TopBar";
import NewPinForm from "@/components/pin/NewPinForm";
import { useBackHandler } from "@/hooks/useBackHandler";
import { finishOnboarding } from "@/store/startup";
import { waitForTimeout } from "@/utils/timers";
import DisclaimerPage from "./DisclaimerPage";
import LanguagePage from "./LanguagePage";
import PageDots from "./PageDots";
import PinPage from "./PinPage";
import PrivacyPage from "./PrivacyPage";

const PAGES = [LanguagePage, PrivacyPage, DisclaimerPage, PinPage];

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ pageIndex, direction }, setPosition] = useState({ pageIndex: 0, direction: 0 });
  const [isSettingPin, setIsSettingPin] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const Page = PAGES[pageIndex];
  const isLastPage = pageIndex === PAGES.length - 1;

  // The promise keeps Continue busy during the slide, so a double tap cannot skip a page.
  function stepPage(step) {
    setPosition({ pageIndex: pageIndex + step, direction: step });
    setErrorMessage(null);
    return waitForTimeout(SLIDE_DURATION_MS);
  }

  const handleBack = () => (isSettingPin ? setIsSettingPin(false) : stepPage(-1));
  useBackHandler(handleBack, pageIndex > 0);

  async function submitSettings(pin) {
    return (await dispatch(finishOnboarding(pin))) ? null : t("errors.writeFailed");
  }

  if (isSettingPin) return <NewPinForm onChoose={submitSettings} onBack={handleBack} />;

  const footer = (
    <>
      <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
      <ErrorMessage message={errorMessage} />
      {isLastPage && <Button variant="secondary" label={t("onboarding.skipPin")} onPress={async () => setErrorMessage(await submitSettings(null))} />}
      <Button label={isLastPage ? t("onboarding.setPin") : t("common.continue")} onPress={() => (isLastPage ? setIsSettingPin(true) : stepPage(1))} />
    </>
  );

  return (
    <ScrollScreen header={<TopBar onBack={pageIndex > 0 && handleBack} />} footer={footer} pageKey={pageIndex}>
      <View className="grow justify-center pb-6">
        <SlideIn direction={direction}>
          <View className="gap-3 px-1">
            <Page />
          </View>
        </SlideIn>
      </View>
    </ScrollScreen>
  );
}
