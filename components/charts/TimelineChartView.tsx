import { View } from 'react-native';

import type { TimelineChart } from '@/calculators/model';
import { SPACE } from '@/constants/theme';
import { asDate } from '@/lib/figure';
import { fieldMessages } from '@/locales/screens/fields';

import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function TimelineChartView({ chart: { events, today } }: { chart: TimelineChart }) {
  const theme = useTheme();
  const styles = useStyles();
  const todayIndex = today ? events.filter(({ date }) => date < today).length : -1;
  const entries = [...events];
  if (today) entries.splice(todayIndex, 0, { date: today, label: fieldMessages.today, highlighted: true });

  function getMarkerIcon(index: number) {
    if (index === todayIndex) return 'radio-button-on';
    return index < todayIndex ? 'checkmark-circle' : 'ellipse-outline';
  }

  return (
    <View>
      {entries.map(({ date, label, detail, highlighted }, index) => (
        <View key={index} accessible style={styles.entry}>
          <View style={styles.rail}>
            <Icon
              name={getMarkerIcon(index)}
              color={index <= todayIndex || highlighted ? theme.accent : theme.controlBorder}
            />
            {index < entries.length - 1 && (
              <View style={[styles.connector, index < todayIndex && styles.elapsedConnector]} />
            )}
          </View>
          <View style={[styles.wording, index < entries.length - 1 && styles.spaced]}>
            <AppText variant="smallStrong" content={label} style={highlighted && styles.highlighted} />
            <AppText variant="small" content={asDate(date, 'weekday')} />
            {detail && <AppText variant="caption" content={detail} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: theme.hairline },
  elapsedConnector: { backgroundColor: theme.accent },
  wording: { flex: 1 },
  spaced: { paddingBottom: SPACE.md },
  highlighted: { color: theme.accent },
}));
