import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Figure } from '@/lib/figure';

import { AppText } from '../ui/AppText';

// Grows with the system text size, as a phone breaks a word that is wider than its box.
const MIN_LABEL_WIDTH = 92 * PixelRatio.getFontScale();

interface FigureRowProps {
  figure: Figure | undefined;
  small?: boolean;
  /** The label. */
  children: ReactNode;
}

/** A label with its figure on the right. A figure that leaves the label too little room drops below it. */
export function FigureRow({ figure, small, children }: FigureRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>{children}</View>
      {figure && <AppText variant={small ? 'smallStrong' : 'strong'} content={figure} style={styles.figure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH, flexDirection: 'row', alignItems: 'center', gap: 6 },
  figure: { flexShrink: 1, textAlign: 'right' },
});
