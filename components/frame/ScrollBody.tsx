import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACE } from '@/constants/theme';

// In a browser, dismissing on drag would also blur a field that Tab scrolls into view.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag', default: 'none' } as const);
// A browser lays out the content of a flex column twice, which doubles the layout time of each keystroke.
const WEB_SCROLLER_STYLE = Platform.select<object>({ web: { display: 'block' } }) as ViewStyle | undefined;

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  width?: keyof typeof CONTENT_WIDTH;
}

export function ScrollBody({ style, width = 'narrow', contentContainerStyle, ...scrollProps }: ScrollBodyProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={[WEB_SCROLLER_STYLE, style]}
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
  content: { width: '100%', marginLeft: 'auto', marginRight: 'auto', gap: SPACE.md, padding: SPACE.lg },
});
