import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Has VoiceOver read `text` when it changes. iOS has no live regions. Android honours `aria-live`, but
 * only on a `View` that is not flattened: one that is `accessible` or not `collapsable`.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
