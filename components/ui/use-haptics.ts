import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { useAppStore } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

export type HapticKind = 'selection' | 'confirmation';

export function useHaptics(): (kind: HapticKind) => void {
  const store = useAppStore();
  return (kind) => {
    if (Platform.OS === 'web' || !selectSettings(store.getState()).haptics) return;
    void (kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light));
  };
}
