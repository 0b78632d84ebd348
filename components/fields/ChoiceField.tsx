import { StyleSheet, View } from 'react-native';

import type { ChoiceInput, ChoiceOption } from '@/calculators/model/inputs';
import { CONTROL_HEIGHT, SPACE } from '@/constants/theme';
import { fieldMessages } from '@/locales/screens/fields';

import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { Select } from '../ui/Select';
import { Tiles } from '../ui/Tiles';
import type { FieldProps } from './field-props';

const CONTROLS = { segments: Segments, picker: Select, tiles: Tiles };
const MAX_SEGMENT_COUNT = 3;

interface ChoiceFieldProps extends FieldProps<ChoiceInput> {
  options: readonly ChoiceOption[];
  onSwap: (() => void) | undefined;
}

export function ChoiceField({ input, label, help, error, entry, options, onChange, onSwap }: ChoiceFieldProps) {
  const Control = CONTROLS[input.control ?? (input.options.length > MAX_SEGMENT_COUNT ? 'picker' : 'segments')];
  return (
    <FieldFrame label={label} help={help} error={error}>
      <View style={styles.row}>
        <View style={styles.control}>
          <Control
            label={label}
            options={options}
            value={typeof entry === 'string' ? entry : null}
            onChange={onChange}
          />
        </View>
        {onSwap && (
          <IconButton
            variant="tinted"
            icon="swap-vertical"
            haptic="selection"
            label={fieldMessages.swap}
            onPress={onSwap}
            style={styles.swap}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  control: { flex: 1 },
  swap: { width: CONTROL_HEIGHT },
});
