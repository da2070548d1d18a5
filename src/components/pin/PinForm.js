import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import LakeIllustration from "@assets/illustrations/LakeIllustration";
import AppText from "@/components/base/AppText";
import Heading from "@/components/base/Heading";
import IconButton from "@/components/base/IconButton";
import SafeScreen from "@/components/layout/SafeScreen";
import HelpButton from "@/components/wellbeing/HelpButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useLayout } from "@/hooks/useLayout";
import { waitForTimeout } from "@/utils/timers";
import Keypad from "./Keypad";
import PinDots from "./PinDots";

// Hashing blocks the JavaScript thread, so the busy state gets two frames to paint first.
const PAINT_DELAY_MS = 32;

/**
 * A full screen that takes one PIN. `onSubmit(pin)` resolves to an error message, or to null when the PIN is accepted.
 * A `blockedMessage` disables the keypad.
 */
export default function PinForm({ title, hint, blockedMessage, onSubmit, onBack, footer }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const [pin, setPin] = useState("");
  const [submitError, setSubmitError] = useState(null);
  const errorMessage = blockedMessage || submitError;
  useAnnouncement(title);
  useAnnouncement(errorMessage);

  const [handleConfirm, isBusy] = useExclusiveAction(async () => {
    await waitForTimeout(PAINT_DELAY_MS);
    setSubmitError(await onSubmit(pin));
    setPin("");
  });

  function handleChange(nextPin) {
    setPin(nextPin);
    setSubmitError(null);
  }

  return (
    <SafeScreen hasHeaderColor>
      <View className="flex-row justify-between px-3 pt-1.5">
        <View>{onBack && <IconButton icon={ChevronLeft} size={24} color="on-header" label={t("common.back")} onPress={onBack} />}</View>
        <HelpButton isOnHeader />
      </View>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        <View className="grow items-center justify-center gap-2 px-4 pb-4">
          {!isShort && <LakeIllustration width={144} />}
          <Heading variant="question" color="on-header" className="text-center">
            {title}
          </Heading>
          <PinDots digitCount={pin.length} hasError={submitError !== null} />
          <View className="mb-2 min-h-11">
            {Boolean(errorMessage) && (
              <AppText role="alert" font="semibold" color="on-header-danger" className="text-center">
                {errorMessage}
              </AppText>
            )}
            {Boolean(hint) && (
              <AppText color="on-header-muted" className="text-center">
                {hint}
              </AppText>
            )}
          </View>
          <Keypad pin={pin} onChange={handleChange} onConfirm={handleConfirm} isDisabled={Boolean(blockedMessage)} isBusy={isBusy} />
          {footer}
        </View>
      </ScrollView>
    </SafeScreen>
  );
}
