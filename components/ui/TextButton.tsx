import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export function TextButton({ label, icon, ...touchableProps }: TouchableProps & { label: Message; icon?: IconName }) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <AppText variant="smallStrong" content={label} style={styles.label} />
      {icon && <Icon name={icon} size={16} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', maxWidth: '100%', gap: SPACE.xs },
  label: { flexShrink: 1, color: theme.accent },
}));
