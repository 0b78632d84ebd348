import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/theme';

import { createStyleHook } from '../theme/theme';

interface FrameProps {
  header: ReactNode;
  /** Draws the accent rule and glow. */
  accented?: boolean;
  /** Lays the children out side by side. */
  horizontal?: boolean;
  width?: keyof typeof CONTENT_WIDTH;
  children: ReactNode;
}

/** The header bar, safe areas and keyboard avoidance of every screen. */
export function Frame({ header, accented, horizontal, width = 'narrow', children }: FrameProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const barInsets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    // An edge-to-edge Android window does not resize for the keyboard. On iOS, ScrollBody adjusts its own insets.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.screen}>
      <View role="banner" style={[styles.bar, accented && styles.accentedBar, barInsets]}>
        <View style={[styles.barContent, { maxWidth: CONTENT_WIDTH[width] }]}>{header}</View>
      </View>
      <View
        role="main"
        style={[styles.body, horizontal && styles.horizontalBody, { marginLeft: left, marginRight: right }]}
      >
        {accented && (
          <View style={styles.glowClip}>
            <View style={styles.glow} />
          </View>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  bar: { borderBottomWidth: 1, borderColor: theme.hairline, backgroundColor: theme.card },
  accentedBar: { borderBottomWidth: 2, borderColor: theme.accentBorder },
  barContent: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  body: { flex: 1 },
  horizontalBody: { flexDirection: 'row', justifyContent: 'center' },
  glowClip: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 200,
    height: 130,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  glow: {
    position: 'absolute',
    top: -150,
    right: -80,
    width: 270,
    height: 270,
    borderRadius: RADIUS.round,
    backgroundColor: theme.accentTint,
  },
}));
