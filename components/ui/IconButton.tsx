import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: Message;
  variant?: 'plain' | 'outlined' | 'tinted';
  color?: string;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...touchableProps }: IconButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <Touchable {...touchableProps} aria-label={formatMessage(label)} style={[styles.plain, styles[variant], style]}>
      <Icon name={icon} size={22} color={color ?? theme.text} />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  plain: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  outlined: { borderWidth: 1, borderColor: theme.hairline },
  tinted: { borderWidth: 1, borderColor: theme.accentBorder, backgroundColor: theme.accentTint },
}));
