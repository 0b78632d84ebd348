import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { reportMessages } from '@/locales/report';

import { AppText } from '../ui/AppText';

export const Disclaimer = memo(function Disclaimer() {
  return <AppText variant="caption" content={reportMessages.disclaimer} style={styles.text} />;
});

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACE.md, textAlign: 'center' } });
