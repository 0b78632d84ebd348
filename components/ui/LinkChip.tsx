import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function LinkChip({ icon, label, onPress }: { icon: IconName; label: Message; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={onPress} style={styles.chip}>
      <Icon name={icon} size={18} />
      <AppText variant="smallStrong" content={label} style={styles.label} />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  label: { flexShrink: 1 },
}));
