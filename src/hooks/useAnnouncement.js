import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `message` through the screen reader. */
export function announceMessage(message) {
  // VoiceOver cuts off its current speech unless the announcement is queued.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` each time it changes to a non-empty value. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
