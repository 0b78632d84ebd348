import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: Message;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'destructive';
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Puts the icon above a smaller label, for a row that would not fit otherwise. */
  stacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, icon, variant = 'secondary', disabled, busy, stacked, style }: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = { primary: theme.onAccent, secondary: theme.accent, destructive: theme.danger }[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, variant === 'primary' && styles.primary, stacked && styles.stacked, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="smallStrong"
        content={label}
        style={[styles.label, stacked && styles.stackedLabel, { color }]}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  primary: { borderColor: theme.accent, backgroundColor: theme.accent, paddingHorizontal: SPACE.xl },
  stacked: { flexDirection: 'column', gap: 2 },
  stackedLabel: { fontSize: 12, lineHeight: 16 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
