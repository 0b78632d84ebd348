import { memo } from 'react';

import type { NumberInput } from '@/calculators/model/inputs';
import { toValueUnits } from '@/calculators/model/number-units';
import { addPercentSign, formatCompactNumber, type NumberFormat } from '@/lib/format-number';

import { useFormatter } from '../FormatterProvider';
import { formatInputNumber } from './entry-text';
import { QuickChips } from './QuickChips';

interface QuickValuesProps {
  input: NumberInput;
  /** The quick value that the field holds, if any. Other values are not passed, so typing does not re-render. */
  selectedValue: number | undefined;
  onSelect: (value: number) => void;
}

function formatQuickValue(input: NumberInput, declared: number, format: NumberFormat): string {
  const isCalendarYear = 'unit' in input && input.unit === 'calendarYear';
  if (declared >= 1000 && declared % 100 === 0 && !isCalendarYear) return formatCompactNumber(declared, format);
  const text = formatInputNumber(input, toValueUnits(declared, input.type), format);
  return input.type === 'percent' ? addPercentSign(text, format) : text;
}

export function findQuickValue(input: NumberInput, value: unknown): number | undefined {
  return input.quickValues?.find((declared) => toValueUnits(declared, input.type) === value);
}

export const QuickValues = memo(function QuickValues({ input, selectedValue, onSelect }: QuickValuesProps) {
  const { numberFormat } = useFormatter();
  if (!input.quickValues) return null;
  const chips = input.quickValues.map((declared) => ({
    text: formatQuickValue(input, declared, numberFormat),
    isSelected: declared === selectedValue,
    onPress: () => onSelect(toValueUnits(declared, input.type)),
  }));
  return <QuickChips chips={chips} />;
});
