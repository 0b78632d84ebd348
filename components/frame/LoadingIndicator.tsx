import { ActivityIndicator, StyleSheet } from 'react-native';

import { frameMessages } from '@/locales/screens/frame';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';

export function LoadingIndicator() {
  const { accent } = useTheme();
  const { formatMessage } = useFormatter();
  return (
    <ActivityIndicator
      accessibilityLabel={formatMessage(frameMessages.loading)}
      color={accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
