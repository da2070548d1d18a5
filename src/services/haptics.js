import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

export const haptics = {
  playLightImpact() {
    // On Android, only performAndroidHapticsAsync works without the VIBRATE permission.
    if (Platform.OS === "android") performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
    else impactAsync(ImpactFeedbackStyle.Light);
  },
};
