import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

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

/** A native picker always has a selected item, and reports no change when that item is chosen. */
const PLACEHOLDER_OPTION = { value: '', label: frameMessages.choose } as const;
/** TalkBack skips a view whose opacity is 0. */
const OVERLAY_OPACITY = Platform.OS === 'android' ? 0.01 : 0;

export function Select<Value extends string>({ label, options, value, onChange }: ChoiceControlProps<Value>) {
  const theme = useTheme();
  const controlStyles = useControlStyles();
  const { formatMessage } = useFormatter();
  const [isActive, setIsActive] = useState(false);

  const labelText = formatMessage(label);
  const selectedOption = options.find((option) => option.value === value);
  const selectedText = formatMessage((selectedOption ?? PLACEHOLDER_OPTION).label);
  const items = (selectedOption ? options : [PLACEHOLDER_OPTION, ...options]).map((option) => (
    <Picker.Item key={option.value} value={option.value} label={formatMessage(option.label)} />
  ));
  const pickerProps: PickerProps<Value | ''> = {
    accessibilityLabel: labelText,
    selectedValue: (selectedOption ?? PLACEHOLDER_OPTION).value,
    onValueChange(nextValue: Value | '') {
      if (nextValue !== '') onChange(nextValue);
    },
  };
  const box = (
    <View aria-hidden style={[controlStyles.box, isActive && controlStyles.focusedBox]}>
      <AppText style={[controlStyles.value, styles.value]}>{selectedText}</AppText>
      <Icon name="chevron-down" size={18} color={theme.mutedText} />
    </View>
  );

  function openSheet() {
    Keyboard.dismiss();
    setIsActive(true);
  }

  // On iOS the picker is a tall wheel, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable aria-label={labelText} aria-valuetext={selectedText} onPress={openSheet}>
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
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: OVERLAY_OPACITY,
    fontSize: 16,
  },
});
