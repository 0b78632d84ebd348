import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import type { ChoiceControlProps } from './choice-control';
import { Touchable } from './Touchable';

export function Segments<Value extends string>({ label, options, value, onChange }: ChoiceControlProps<Value>) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <View role="radiogroup" aria-label={formatMessage(label)} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="smallStrong"
              content={option.label}
              style={[styles.text, isSelected && styles.selectedText]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg - 3,
  },
  selectedSegment: { backgroundColor: theme.accent },
  text: { textAlign: 'center', color: theme.mutedText },
  selectedText: { color: theme.onAccent },
}));
