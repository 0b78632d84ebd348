import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: Message;
  description: Message;
  onPress: () => void;
  /** A control beside the row, outside its touch target. */
  accessory?: ReactNode;
}

/** A card that opens another screen. */
export function ListRow({ icon, title, description, onPress, accessory }: ListRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={onPress} style={styles.link}>
        <IconTile name={icon} />
        <View style={styles.wording}>
          <AppText variant="strong" content={title} />
          <AppText variant="caption" content={description} />
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  wording: { flex: 1 },
}));
