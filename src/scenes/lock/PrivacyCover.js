import { useEffect } from "react";
import { Keyboard, View } from "react-native";
import { useSelector } from "react-redux";
import LakeIllustration from "@assets/illustrations/LakeIllustration";
import { selectIsInForeground } from "@/store/appSlice";

/** Covers `children` whenever the app is not active, so that the snapshot in the iOS app switcher shows none of them. */
export default function PrivacyCover({ children }) {
  const isCovered = !useSelector(selectIsInForeground);

  // The keyboard is a separate window, and its suggestions repeat the last words typed.
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View className="flex-1 bg-background">
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
      {isCovered && (
        <View testID="privacy-cover" className="absolute inset-0 items-center justify-center bg-header">
          <LakeIllustration width={180} />
        </View>
      )}
    </View>
  );
}
