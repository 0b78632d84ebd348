import { type ReactNode, use, useRef, useState } from 'react';
import { Platform, type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, FONT_FAMILY } from '@/constants/theme';
import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { useControlStyles } from './control-styles';
import { DescriptionIdContext } from './FieldFrame';

interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: Message;
  prefix?: ReactNode;
  suffix?: ReactNode;
  invalid?: boolean;
  /** Marks a value that the user did not enter. */
  muted?: boolean;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextBox(props: TextBoxProps) {
  const { label, prefix, suffix, invalid, muted, selectTextOnFocus, onBlur, style, ...inputProps } = props;
  const theme = useTheme();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const descriptionId = use(DescriptionIdContext);
  const { formatMessage } = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    // The native selectTextOnFocus is unreliable: iOS applies it only in focus(), not on a tap, and Android selects
    // again at the next layout, so that a unit changing width would make the second digit replace the first.
    if (selectTextOnFocus && Platform.OS !== 'web') inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        controlStyles.box,
        style,
        isFocused && controlStyles.focusedBox,
        invalid && controlStyles.invalidBox,
        invalid && isFocused && controlStyles.focusedInvalidBox,
      ]}
    >
      {prefix}
      <TextInput
        ref={inputRef}
        aria-label={formatMessage(label)}
        aria-invalid={invalid}
        aria-describedby={descriptionId}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        // The default label above the iOS number pad is English in every language.
        inputAccessoryViewButtonLabel={Platform.OS === 'ios' ? formatMessage(frameMessages.done) : undefined}
        selectTextOnFocus={selectTextOnFocus && Platform.OS === 'web'}
        placeholderTextColor={theme.mutedText}
        cursorColor={theme.accent}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[controlStyles.value, styles.input, (muted || inputProps.value === '') && styles.mutedInput]}
      />
      {suffix}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  // The box draws the focus ring.
  input: { minWidth: 0, minHeight: CONTROL_HEIGHT - 2, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  mutedInput: { fontFamily: FONT_FAMILY.regular, color: theme.mutedText },
}));
