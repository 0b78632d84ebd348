import { StyleSheet, View } from 'react-native';

import { isTypedText } from '@/calculators/model/draft';
import { isRequired } from '@/calculators/model/initial-values';
import type { NumberInput } from '@/calculators/model/inputs';
import { getNumberRange } from '@/calculators/model/limits';
import { readScalar } from '@/calculators/model/read-scalar';
import { CONTROL_HEIGHT, SPACE } from '@/constants/theme';
import { roundToDecimals } from '@/lib/format-number';
import type { Formatter } from '@/lib/formatter';
import { durationUnits } from '@/locales/durations';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextBox';
import { formatInputNumber, getNumberEntryText, toggleSign } from './entry-text';
import type { FieldProps } from './field-props';
import { findQuickValue, QuickValues } from './QuickValues';
import { SignButton } from './SignButton';
import { UnitText } from './UnitText';

function getUnitSuffix(input: NumberInput, value: unknown, { formatMessage, numberFormat }: Formatter): string {
  const suffix = input.suffix ? formatMessage(input.suffix) : '';
  const joinSuffix = (symbol: string) =>
    suffix === '' || suffix.startsWith('/') ? symbol + suffix : `${symbol} ${suffix}`;
  if (input.type === 'percent') return joinSuffix('%');
  if (input.type === 'money') return numberFormat === 'fr' ? joinSuffix('$') : suffix;
  if (!input.unit || input.unit === 'calendarYear') return suffix;
  return joinSuffix(formatMessage(durationUnits[input.unit]({ count: typeof value === 'number' ? value : 2 })));
}

function getPlaceholder(
  { input, estimate }: FieldProps<NumberInput>,
  { formatMessage, numberFormat }: Formatter,
): string {
  if (typeof estimate?.value === 'number') {
    return formatMessage(fieldMessages.estimate({ value: formatInputNumber(input, estimate.value, numberFormat) }));
  }
  if (input.placeholder) return formatMessage(input.placeholder);
  if (isRequired(input)) return formatMessage(fieldMessages.required);
  return input.nullable ? '' : '0';
}

export function NumberField(props: FieldProps<NumberInput>) {
  const { input, label, help, error, entry, isInitial, onChange } = props;
  const formatter = useFormatter();
  const { numberFormat } = formatter;
  const text = getNumberEntryText(input, entry, numberFormat);
  const reading = readScalar(input, entry, numberFormat);
  const unitSuffix = getUnitSuffix(input, reading.value, formatter);
  const { min, max } = getNumberRange(input);
  const step = 'step' in input ? input.step : undefined;

  function commitTypedText() {
    if (isTypedText(entry) && !reading.error) onChange(reading.value);
  }

  function addToValue(increment: number) {
    const current = typeof reading.value === 'number' ? reading.value : 0;
    onChange(Math.min(max, Math.max(min, roundToDecimals(current + increment, 6))));
  }

  return (
    <View>
      <FieldFrame label={label} help={help} error={error}>
        <View style={styles.row}>
          <TextBox
            label={label}
            value={text}
            placeholder={getPlaceholder(props, formatter)}
            onChangeText={(nextText) => onChange({ text: nextText })}
            onBlur={commitTypedText}
            inputMode={input.type === 'integer' ? 'numeric' : 'decimal'}
            selectTextOnFocus
            invalid={error !== undefined}
            muted={isInitial}
            prefix={input.type === 'money' && numberFormat === 'en' && <UnitText>$</UnitText>}
            suffix={unitSuffix !== '' && <UnitText>{unitSuffix}</UnitText>}
            style={styles.box}
          />
          {min < 0 && <SignButton onPress={() => onChange({ text: toggleSign(text) })} />}
          {step !== undefined && (
            <>
              <IconButton
                variant="tinted"
                icon="remove"
                haptic="selection"
                label={fieldMessages.decrease({ label })}
                onPress={() => addToValue(-step)}
                style={styles.stepButton}
              />
              <IconButton
                variant="tinted"
                icon="add"
                haptic="selection"
                label={fieldMessages.increase({ label })}
                onPress={() => addToValue(step)}
                style={styles.stepButton}
              />
            </>
          )}
        </View>
      </FieldFrame>
      <QuickValues input={input} selectedValue={findQuickValue(input, reading.value)} onSelect={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  box: { flex: 1 },
  stepButton: { width: CONTROL_HEIGHT },
});
