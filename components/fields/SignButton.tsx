import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/theme';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** The iOS decimal keypad has no minus key. */
export function SignButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <Touchable
      aria-label={formatMessage(fieldMessages.changeSign)}
      haptic="selection"
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="strong">+/−</AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  button: {
    minWidth: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.accentBorder,
    backgroundColor: theme.accentTint,
  },
}));
