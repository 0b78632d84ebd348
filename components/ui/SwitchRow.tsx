import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';

import { MIN_TOUCH_SIZE, PALETTES, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { useHaptics } from './use-haptics';

const THUMB_COLOR = PALETTES.light.card;
// react-native-web colours the thumb of an active switch through a prop of its own.
const WEB_PROPS = Platform.select({ web: { activeThumbColor: THUMB_COLOR, style: { height: 26, width: 48 } } });

interface SwitchRowProps {
  label: Message;
  help?: Message;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, help, value, onChange }: SwitchRowProps) {
  const theme = useTheme();
  const { formatMessage } = useFormatter();
  const playHaptic = useHaptics();

  function handleChange(nextValue: boolean) {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View style={styles.row}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => handleChange(!value)} style={styles.wording}>
        <AppText content={label} />
        {help && <AppText variant="caption" content={help} />}
      </Pressable>
      <Switch
        {...WEB_PROPS}
        // The native Switch ignores aria-label.
        accessibilityLabel={formatMessage(label)}
        value={value}
        onValueChange={handleChange}
        thumbColor={THUMB_COLOR}
        trackColor={{ true: theme.accent, false: theme.controlBorder }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wording: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: SPACE.md },
});
