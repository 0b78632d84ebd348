import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { createStyleHook } from '../theme/theme';
import { SectionHeading } from './SectionHeading';

export function Card({ title, style, children, ...viewProps }: ViewProps & { title?: Message }) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title && <SectionHeading title={title} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
}));
