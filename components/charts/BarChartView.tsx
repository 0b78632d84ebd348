import { View } from 'react-native';

import type { BarChart } from '@/calculators/model';
import { RADIUS, SPACE } from '@/constants/theme';
import { getRatio } from '@/engine/money';

import { FigureRow } from '../report/FigureRow';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';

export function BarChartView({ chart: { bars } }: { chart: BarChart }) {
  const styles = useStyles();
  const values = bars.map(({ figure }) => figure.value);
  const min = Math.min(0, ...values);
  const span = Math.max(0, ...values) - min;
  const toPercent = (length: number) => `${100 * getRatio(length, span)}%` as const;
  const hasHighlight = bars.some((bar) => bar.highlighted);

  return bars.map(({ label, figure, highlighted }, index) => (
    <View key={index} accessible style={styles.item}>
      <FigureRow small figure={figure}>
        <AppText variant={highlighted ? 'smallStrong' : 'small'} content={label} style={styles.label} />
      </FigureRow>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            hasHighlight && !highlighted && styles.secondaryBar,
            { left: toPercent(Math.min(0, figure.value) - min), width: toPercent(Math.abs(figure.value)) },
          ]}
        />
      </View>
    </View>
  ));
}

const useStyles = createStyleHook((theme) => ({
  item: { gap: SPACE.xs },
  label: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: theme.inset },
  bar: { height: 8, borderRadius: RADIUS.round, backgroundColor: theme.accent },
  secondaryBar: { backgroundColor: theme.controlBorder },
}));
