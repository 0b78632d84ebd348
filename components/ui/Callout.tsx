import { View } from 'react-native';

import type { Notice, Tone } from '@/calculators/model';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';

import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Callout({ tone, message }: Notice) {
  const styles = useStyles();
  const color = useTheme()[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.callout, { borderColor: `${color}55` }]}>
      <Icon name={TONE_ICONS[tone]} color={color} />
      <AppText variant="small" content={message} style={styles.message} />
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  callout: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    backgroundColor: theme.card,
  },
  message: { flex: 1 },
}));
