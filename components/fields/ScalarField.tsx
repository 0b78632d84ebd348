import { useCallback } from 'react';

import type { Draft, DraftEntry } from '@/calculators/model/draft';
import { isProvinceCode } from '@/constants/provinces';

import { useFormatter } from '../FormatterProvider';
import { FieldError, FieldFrame } from '../ui/FieldFrame';
import { ProvinceSelect } from '../ui/ProvinceSelect';
import { SwitchRow } from '../ui/SwitchRow';
import { TextBox } from '../ui/TextBox';
import { TextButton } from '../ui/TextButton';
import { AmountOrPercentField } from './AmountOrPercentField';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import type { FieldState } from './field-states';
import { NumberField } from './NumberField';

interface ScalarFieldProps {
  field: FieldState;
  /** Merges entries into the draft. */
  onEdit: (changes: Draft) => void;
}

export function ScalarField({ field, onEdit }: ScalarFieldProps) {
  const { key, correction } = field;
  return (
    <>
      <FieldControl field={field} onEdit={onEdit} />
      {correction && (
        <TextButton icon="arrow-forward" label={correction.label} onPress={() => onEdit({ [key]: correction.value })} />
      )}
    </>
  );
}

function FieldControl({ field, onEdit }: ScalarFieldProps) {
  const { key, input, label, help, error, entry, isInitial, estimate, options, relatedValue } = field;
  const { formatMessage } = useFormatter();
  const onChange = useCallback((nextEntry: DraftEntry) => onEdit({ [key]: nextEntry }), [key, onEdit]);
  const frameProps = { label, help, error };
  const fieldProps = { ...frameProps, entry, isInitial, estimate, onChange };

  switch (input.type) {
    case 'list':
      throw new TypeError(`input "${key}" is a list, not a scalar`);
    case 'amountOrPercent':
      return (
        <AmountOrPercentField
          {...fieldProps}
          input={input}
          base={typeof relatedValue === 'number' ? relatedValue : undefined}
        />
      );
    case 'date':
      return <DateField {...fieldProps} input={input} />;
    case 'choice': {
      const { swapWith } = input;
      const onSwap = swapWith === undefined ? undefined : () => onEdit({ [key]: relatedValue, [swapWith]: entry });
      return <ChoiceField {...fieldProps} input={input} options={options} onSwap={onSwap} />;
    }
    case 'province':
      return (
        <FieldFrame {...frameProps}>
          <ProvinceSelect label={label} value={isProvinceCode(entry) ? entry : null} onChange={onChange} />
        </FieldFrame>
      );
    case 'switch':
      return (
        <>
          <SwitchRow label={label} help={help} value={entry === true} onChange={onChange} />
          {error && <FieldError error={error} />}
        </>
      );
    case 'text':
      return (
        <FieldFrame {...frameProps}>
          <TextBox
            label={label}
            value={typeof entry === 'string' ? entry : ''}
            placeholder={input.placeholder && formatMessage(input.placeholder)}
            onChangeText={onChange}
            invalid={error !== undefined}
          />
        </FieldFrame>
      );
    default:
      return <NumberField {...fieldProps} input={input} />;
  }
}
