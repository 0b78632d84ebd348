import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { frameMessages } from '@/locales/screens/frame';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ChoiceControlProps } from './choice-control';
import { useControlStyles } from './control-styles';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export function Select<Value extends string>({ label, options, value, onChange }: ChoiceControlProps<Value>) {
  const theme = useTheme();
  const controlStyles = useControlStyles();
  const { formatMessage } = useFormatter();
  const [isActive, setIsActive] = useState(false);

  const labelText = formatMessage(label);
  const selectedOption = options.find((option) => option.value === value);
  const selectedText = selectedOption ? formatMessage(selectedOption.label) : '';
  const items = options.map((option) => (
    <Picker.Item key={option.value} value={option.value} label={formatMessage(option.label)} />
  ));
  const pickerProps = {
    accessibilityLabel: labelText,
    selectedValue: value,
    onValueChange: (next: Value) => onChange(next),
  };
  const box = (
    <View aria-hidden style={[controlStyles.box, isActive && controlStyles.focusedBox]}>
      <AppText style={[controlStyles.value, styles.value]}>{selectedText}</AppText>
      <Icon name="chevron-down" size={18} color={theme.mutedText} />
    </View>
  );

  // On iOS the picker is a tall wheel, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable aria-label={labelText} aria-valuetext={selectedText} onPress={() => setIsActive(true)}>
          {box}
        </Touchable>
        {isActive && (
          <Sheet title={label} onClose={() => setIsActive(false)}>
            <Picker {...pickerProps} itemStyle={{ color: theme.text }}>
              {items}
            </Picker>
            <Button variant="primary" label={frameMessages.done} onPress={() => setIsActive(false)} />
          </Sheet>
        )}
      </>
    );
  }

  // Elsewhere a transparent native picker covers the box and opens the platform's own list.
  return (
    <View>
      {box}
      <Picker
        {...pickerProps}
        prompt={labelText}
        onFocus={() => setIsActive(true)}
        onBlur={() => setIsActive(false)}
        style={styles.overlay}
      >
        {items}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: SPACE.sm },
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0, fontSize: 16 },
});
