import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import X from "lucide-react-native/icons/x";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/components/base/AppText";
import Heading from "@/components/base/Heading";
import IconButton from "@/components/base/IconButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackHandler } from "@/hooks/useBackHandler";
import { SetOpenSheetCountContext } from "./SheetProvider";

const TOP_MARGIN = 24;
const SLIDE_ANIMATION = { duration: 250 };
const EXIT_ANIMATION = FadeOut.duration(150);

// The library's own backdrop, background and handle are accessibility elements with English labels.
function Backdrop(backdropProps) {
  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      />
    </View>
  );
}

function Background({ style }) {
  return <View style={style} className="rounded-t-sheet bg-surface" />;
}

function Handle() {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

function OpenSheet({ title, message, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useBackHandler(onClose);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    // After a prevented iOS back swipe, the stack navigator focuses the input again.
    const subscription = Keyboard.addListener("keyboardWillShow", () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      exiting={EXIT_ANIMATION}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + TOP_MARGIN}
        animationConfigs={SLIDE_ANIMATION}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView>
          <View className="gap-3 px-5 pb-5" style={{ marginBottom: insets.bottom }}>
            <View className="flex-row items-start gap-1">
              <Heading variant="question" className="flex-1 pt-2">
                {title}
              </Heading>
              <IconButton icon={X} color="text-muted" label={t("common.close")} onPress={onClose} className="-mr-2.5" />
            </View>
            {Boolean(message) && (
              <AppText color="text-muted" className="-mt-2 mb-1">
                {message}
              </AppText>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

/**
 * A bottom sheet in the app's own view tree; Modal and Alert are separate windows, which would show above the lock screen.
 * Its children render outside the navigator, so they take callbacks as props. It holds no text input.
 */
export default function Sheet({ isOpen, ...sheetProps }) {
  if (!isOpen) return null;
  return (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  );
}
