import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DraftEntry, isBlankEntry, isTypedText } from '@/calculators/model/draft';
import { isRequired } from '@/calculators/model/initial-values';
import type { AmountMode, AmountOrPercentInput } from '@/calculators/model/inputs';
import { convertToMode, toNumberInput } from '@/calculators/model/number-units';
import { getAmountMode } from '@/calculators/model/read-number';
import { readScalar } from '@/calculators/model/read-scalar';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { FieldFrame } from '../ui/FieldFrame';
import { TextBox } from '../ui/TextBox';
import { AmountModeSwitch } from './AmountModeSwitch';
import { formatInputNumber } from './entry-text';
import type { FieldProps } from './field-props';
import { findQuickValue, QuickValues } from './QuickValues';

interface AmountOrPercentFieldProps extends FieldProps<AmountOrPercentInput> {
  /** The amount that the percentage is of, in cents. With it, switching mode converts the value. */
  base: number | undefined;
}

function getNumber(entry: DraftEntry | undefined): number | undefined {
  const value = typeof entry === 'object' && entry !== null && 'value' in entry ? entry.value : undefined;
  return typeof value === 'number' ? value : undefined;
}

export function AmountOrPercentField(props: AmountOrPercentFieldProps) {
  const { input, label, help, error, entry, isInitial, base, onChange } = props;
  const { formatMessage, numberFormat } = useFormatter();
  const percentInput = useMemo(() => toNumberInput(input, 'percent'), [input]);
  const selectPercent = useCallback((fraction: number) => onChange({ mode: 'percent', value: fraction }), [onChange]);

  const mode = getAmountMode(input, entry);
  const numberInput = toNumberInput(input, mode);
  const reading = readScalar(input, entry, numberFormat);
  const value = isBlankEntry(entry) ? undefined : getNumber(reading.value ?? entry);
  const formattedValue = value === undefined ? '' : formatInputNumber(numberInput, value, numberFormat);
  const text = isTypedText(entry) ? entry.text : formattedValue;

  function commitTypedText() {
    if (isTypedText(entry) && !isBlankEntry(entry) && !reading.error) onChange(reading.value);
  }

  function switchMode(nextMode: AmountMode) {
    if (nextMode === mode) return;
    // Text that was rejected was probably meant for the other mode, so it is kept as typed.
    if (value === undefined || !base || error) onChange({ text: text.replace(/[$%]/g, '').trim(), mode: nextMode });
    else onChange(convertToMode(value, nextMode, base));
  }

  return (
    <View>
      <FieldFrame label={label} help={help} error={error}>
        <TextBox
          label={label}
          value={text}
          placeholder={isRequired(input) ? formatMessage(fieldMessages.required) : '0'}
          onChangeText={(nextText) => onChange({ text: nextText, mode })}
          onBlur={commitTypedText}
          inputMode="decimal"
          selectTextOnFocus
          invalid={error !== undefined}
          muted={isInitial}
          suffix={<AmountModeSwitch value={mode} onChange={switchMode} />}
          style={styles.box}
        />
      </FieldFrame>
      <QuickValues input={percentInput} selectedValue={findQuickValue(numberInput, value)} onSelect={selectPercent} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 1 } });
