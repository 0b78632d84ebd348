import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';

export function SettingsHeading({ icon, title }: { icon: IconName; title: Message }) {
  return (
    <View style={styles.row}>
      <IconTile name={icon} size={36} />
      <AppText role="heading" aria-level={2} variant="title" content={title} style={styles.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
