import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RADIUS } from '@/constants/theme';
import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';

import { FigureRow } from '../report/FigureRow';
import { AppText } from '../ui/AppText';

interface LegendRowProps {
  color: string;
  /** Draws the swatch as a stroke with this SVG dash pattern. */
  dashes?: string;
  label: Message;
  figure?: Figure;
  emphasized?: boolean;
}

export function LegendRow({ color, dashes, label, figure, emphasized }: LegendRowProps) {
  return (
    <FigureRow small figure={figure}>
      {dashes ? (
        <View aria-hidden>
          <Svg width={18} height={4}>
            <Line x1={0} x2={18} y1={2} y2={2} stroke={color} strokeWidth={3} strokeDasharray={dashes} />
          </Svg>
        </View>
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <AppText variant={emphasized ? 'smallStrong' : 'small'} content={label} style={styles.label} />
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
  label: { flex: 1 },
});
