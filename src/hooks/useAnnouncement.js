import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through the screen reader. */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` each time it changes to a non-empty value. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
