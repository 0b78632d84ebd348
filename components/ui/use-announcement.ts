import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const DEBOUNCE_MS = 700;

/**
 * Speaks `text` through VoiceOver once it stops changing. Android and the web use a live region, which iOS lacks. On
 * Text that is `accessibilityLiveRegion`, because the native Text ignores `aria-live`.
 */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === '') return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
