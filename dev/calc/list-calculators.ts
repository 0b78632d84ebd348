import { CATALOGUE } from '@/calculators/catalogue';
import { getDeclaredValue, getInitialEntry, isRequired } from '@/calculators/model/initial-values';
import type { Input, Inputs } from '@/calculators/model/inputs';
import { getNumberRange } from '@/calculators/model/limits';
import { findCalculator } from '@/calculators/registry';
import { DEFAULT_PROVINCE } from '@/constants/provinces';
import type { IsoDate } from '@/engine/dates';
import { createFormatter } from '@/lib/formatter';

/** The initial value, written as a request would give it. */
function getRequestDefault(input: Input, today: IsoDate): unknown {
  if (input.type === 'list') return input.example ?? [];
  const declared = getDeclaredValue(input);
  if (typeof declared === 'number') return declared;
  if (typeof declared === 'object' && 'mode' in declared) {
    return declared.mode === 'amount' ? `$${declared.value}` : `${declared.value}%`;
  }
  return getInitialEntry(input, { today, province: DEFAULT_PROVINCE });
}

function getRange(input: Input): { min: number | null; max: number | null } {
  const isNumber =
    input.type === 'money' || input.type === 'percent' || input.type === 'integer' || input.type === 'decimal';
  return isNumber ? getNumberRange(input) : { min: null, max: null };
}

function listInputs(inputs: Inputs, today: IsoDate): object[] {
  return Object.entries(inputs).map(([key, input]) => ({
    key,
    type: input.type === 'choice' ? 'enum' : input.type,
    ...getRange(input),
    default: getRequestDefault(input, today),
    required: isRequired(input),
    options: input.type === 'choice' ? input.options.map((option) => option.value) : undefined,
    columns: input.type === 'list' ? listInputs(input.columns, today) : undefined,
  }));
}

export function listCalculators(today: IsoDate): object[] {
  const english = createFormatter('en');
  const french = createFormatter('fr');
  return CATALOGUE.map(({ id, category, title, keywords }) => {
    const inputs = findCalculator(id)?.inputs ?? {};
    return {
      id,
      category,
      titleEn: english.formatMessage(title),
      titleFr: french.formatMessage(title),
      keywords,
      usesProvince: Object.values(inputs).some((input) => input.type === 'province'),
      inputs: listInputs(inputs, today),
    };
  });
}
