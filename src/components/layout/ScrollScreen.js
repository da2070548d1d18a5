import { useImperativeHandle, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useChangeEffect } from "@/hooks/useChangeEffect";
import SafeScreen from "./SafeScreen";

// Leaves room for a field's error message between the caret and the footer.
const CARET_MARGIN = 56;

/**
 * A screen outside the tabs: a fixed `header`, scrolling content, and a `footer` that stays above the keyboard.
 * A new `pageKey` resets the scroll position.
 */
export default function ScrollScreen({ ref, header, footer, pageKey, isScrollEnabled = true, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);

  useChangeEffect(pageKey, () => scrollViewRef.current.scrollTo({ y: 0, animated: false }));

  useImperativeHandle(ref, () => ({
    /** Uncovers the first field and its error message, which the keyboard or scrolling can hide. */
    revealFirstField() {
      Keyboard.dismiss();
      scrollViewRef.current.scrollTo({ y: 0 });
    },
  }));

  return (
    <SafeScreen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View key={pageKey} className="grow gap-3 px-4 pb-4 pt-2">
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
            <View className="gap-2 px-4 py-3" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </SafeScreen>
  );
}
