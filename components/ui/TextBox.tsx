import { type ReactNode, type Ref, use, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, FONT_FAMILY } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { useControlStyles } from './control-styles';
import { DescriptionIdContext } from './FieldFrame';

interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: Message;
  prefix?: ReactNode;
  suffix?: ReactNode;
  invalid?: boolean;
  /** Marks a value that the user did not enter. */
  muted?: boolean;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextBox({ label, prefix, suffix, invalid, muted, onBlur, style, ...inputProps }: TextBoxProps) {
  const theme = useTheme();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const descriptionId = use(DescriptionIdContext);
  const { formatMessage } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);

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
        aria-label={formatMessage(label)}
        aria-invalid={invalid}
        aria-describedby={descriptionId}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        placeholderTextColor={theme.mutedText}
        cursorColor={theme.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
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
