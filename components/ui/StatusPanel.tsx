import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface StatusPanelProps {
  icon: IconName;
  title: Message;
  help: Message;
  action: { label: Message; onPress: () => void };
}

/** Fills a screen that is empty or has failed, and says what to do next. */
export function StatusPanel({ icon, title, help, action }: StatusPanelProps) {
  return (
    <View style={styles.panel}>
      <IconTile name={icon} size={72} />
      <AppText role="heading" aria-level={2} variant="title" content={title} style={styles.centred} />
      <AppText variant="caption" content={help} style={styles.centred} />
      <Button variant="primary" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  centred: { textAlign: 'center', maxWidth: 380 },
});
