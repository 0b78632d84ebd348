import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { calculatorMessages } from '@/locales/screens/calculator';

import { useFormatter } from '../FormatterProvider';
import { Button } from '../ui/Button';
import { estimateTextWidth } from '../ui/text-width';

const LABEL_FONT_SIZE = 14;
/** A button's width without its label: icon, gaps, padding and border. */
const BUTTON_BASE_WIDTH = 44;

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
  const { formatMessage } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const labels = actions.map((action) => formatMessage(calculatorMessages[action]));
  const rowWidth = estimateTextWidth(labels.join(''), LABEL_FONT_SIZE * fontScale) + actions.length * BUTTON_BASE_WIDTH;
  const isStacked = rowWidth > width - 2 * SPACE.lg;

  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Button
          key={action}
          icon={ACTION_ICONS[action]}
          label={calculatorMessages[action]}
          disabled={!hasReport && action !== 'reset'}
          onPress={() => onAction(action)}
          stacked={isStacked}
          style={styles.button}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 2 },
});
