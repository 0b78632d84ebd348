import { View } from 'react-native';

import type { AmountMode } from '@/calculators/model/inputs';
import { RADIUS } from '@/constants/theme';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const MODES = [
  { mode: 'amount', symbol: '$', label: fieldMessages.dollars },
  { mode: 'percent', symbol: '%', label: fieldMessages.percent },
] as const;

export function AmountModeSwitch({ value, onChange }: { value: AmountMode; onChange: (mode: AmountMode) => void }) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <View role="radiogroup" aria-label={formatMessage(fieldMessages.amountMode)} style={styles.track}>
      {MODES.map(({ mode, symbol, label }) => (
        <Touchable
          key={mode}
          role="radio"
          aria-label={formatMessage(label)}
          aria-checked={mode === value}
          haptic="selection"
          onPress={() => onChange(mode)}
          style={[styles.mode, mode === value && styles.selectedMode]}
        >
          <AppText variant="strong" style={mode === value && styles.selectedSymbol}>
            {symbol}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.lg - 2, backgroundColor: theme.accentTint },
  mode: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.lg - 2 },
  selectedMode: { backgroundColor: theme.accent },
  selectedSymbol: { color: theme.onAccent },
}));
