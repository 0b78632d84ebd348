import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { calculatorMessages } from '@/locales/screens/calculator';

import { Button } from '../ui/Button';

const ACTION_ICONS = {
  save: 'bookmark-outline',
  share: 'share-outline',
  reset: 'refresh-outline',
  schedule: 'list-outline',
} as const;

export type CalculatorAction = keyof typeof ACTION_ICONS;

interface ActionBarProps {
  hasReport: boolean;
  hasSchedule: boolean;
  onAction: (action: CalculatorAction) => void;
}

export const ActionBar = memo(function ActionBar({ hasReport, hasSchedule, onAction }: ActionBarProps) {
  const actions: CalculatorAction[] = hasSchedule ? ['save', 'share', 'reset', 'schedule'] : ['save', 'share', 'reset'];
  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Button
          key={action}
          icon={ACTION_ICONS[action]}
          label={calculatorMessages[action]}
          disabled={!hasReport && action !== 'reset'}
          onPress={() => onAction(action)}
          style={[styles.button, hasSchedule && styles.pairedButton]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  pairedButton: { minWidth: '40%' },
});
