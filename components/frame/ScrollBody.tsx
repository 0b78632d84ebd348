import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACE } from '@/constants/theme';

// In a browser, dismissing on drag would also blur a field that Tab scrolls into view.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag', default: 'none' } as const);

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  width?: keyof typeof CONTENT_WIDTH;
}

export function ScrollBody({ width = 'narrow', contentContainerStyle, ...scrollProps }: ScrollBodyProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={[
        styles.content,
        { maxWidth: CONTENT_WIDTH[width], paddingBottom: bottom + SPACE.xl },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', alignSelf: 'center', gap: SPACE.md, padding: SPACE.lg },
});
