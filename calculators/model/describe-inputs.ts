import { isProvinceCode } from '@/constants/provinces';
import { asDate, asText, type Figure } from '@/lib/figure';
import { provinceNames } from '@/locales/provinces';
import { reportMessages } from '@/locales/report';

import { getInputWording, isConditionMet } from './conditions';
import { isRequired } from './initial-values';
import type { Inputs, InputValue, InputValues, ListInput, ScalarInput } from './inputs';
import { toInputFigure, toNumberInput } from './number-units';
import { getCellKey } from './read-inputs';
import type { LabelledFigure } from './report';

/** Null for a value that says nothing: a blank optional input, or a switch that was never on. */
function toFigure(input: ScalarInput, value: InputValue | undefined): Figure | null {
  switch (input.type) {
    case 'switch':
      if (value === true) return asText(true, reportMessages.yes);
      return input.default ? asText(false, reportMessages.no) : null;
    case 'province':
      return isProvinceCode(value) ? asText(value, provinceNames[value]) : null;
    case 'choice': {
      const option = input.options.find((candidate) => candidate.value === value);
      return option ? asText(option.value, option.label) : null;
    }
    case 'date':
      return typeof value === 'string' ? asDate(value) : null;
    case 'text':
      return typeof value === 'string' && value !== '' ? asText(value, reportMessages.verbatim({ value })) : null;
    case 'amountOrPercent':
      if (typeof value !== 'object' || value === null || !('mode' in value)) return null;
      return value.value === 0 && !isRequired(input)
        ? null
        : toInputFigure(toNumberInput(input, value.mode), value.value);
    default:
      if (typeof value !== 'number') return null;
      return value === 0 && !isRequired(input) && !input.nullable ? null : toInputFigure(input, value);
  }
}

function describeRows(listKey: string, input: ListInput, rows: InputValue | undefined): LabelledFigure[] {
  if (!Array.isArray(rows)) return [];
  return rows.flatMap((row: InputValues, rowIndex) =>
    describeInputs(input.columns, row).map(({ key, label, figure }) => ({
      key: getCellKey(listKey, rowIndex, key),
      label: reportMessages.listCell({ row: input.rowLabel, number: rowIndex + 1, column: label }),
      figure,
    })),
  );
}

/** The visible inputs that hold a value, for share text, group summaries and comparisons. */
export function describeInputs(inputs: Inputs, values: InputValues): LabelledFigure[] {
  const getValue = (key: string) => values[key];
  return Object.entries(inputs).flatMap(([key, input]) => {
    if (!isConditionMet(input.showWhen, getValue)) return [];
    if (input.type === 'list') return describeRows(key, input, values[key]);
    const figure = toFigure(input, values[key]);
    return figure ? [{ key, label: getInputWording(input, getValue).label, figure }] : [];
  });
}
