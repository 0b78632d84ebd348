import type { ProvinceCode } from '@/constants/provinces';
import { addCalendarDays, type IsoDate } from '@/engine/dates';
import { toCents } from '@/engine/money';

import type { Draft, DraftEntry } from './draft';
import type { DeclaredValue, Input, ListInput, ScalarInput, ScalarValue } from './inputs';
import { toValueUnits } from './number-units';

export interface InitialValueContext {
  today: IsoDate;
  /** The province in Settings. */
  province: ProvinceCode;
}

export function hasExample(input: Input): boolean {
  return 'example' in input && input.example !== undefined;
}

export function getDeclaredValue(input: ScalarInput): DeclaredValue | undefined {
  const example = 'example' in input ? input.example : undefined;
  return example ?? ('default' in input ? input.default : undefined);
}

export function isRequired(input: Input): boolean {
  if (input.type === 'list') return (input.minRows ?? 0) > 0;
  return input.type === 'province' || (input.type !== 'switch' && getDeclaredValue(input) !== undefined);
}

function toScalarValue(input: ScalarInput, declared: DeclaredValue, today: IsoDate): ScalarValue {
  if (typeof declared === 'number') {
    return input.type === 'money' || input.type === 'percent' ? toValueUnits(declared, input.type) : declared;
  }
  if (typeof declared !== 'object') return declared;
  if ('daysFromToday' in declared) return addCalendarDays(today, declared.daysFromToday);
  return declared.mode === 'amount'
    ? { mode: 'amount', value: toCents(declared.value) }
    : { mode: 'percent', value: toValueUnits(declared.value, 'percent') };
}

function getInitialRows(input: ListInput, today: IsoDate): Draft[] {
  return (input.example ?? []).map((row) =>
    Object.fromEntries(
      Object.entries(input.columns).flatMap(([key, column]) => {
        const declared = row[key];
        return declared === undefined ? [] : [[key, toScalarValue(column, declared, today)]];
      }),
    ),
  );
}

/** The entry that an input has before the user touches it; null when it opens blank. */
export function getInitialEntry(input: Input, { today, province }: InitialValueContext): DraftEntry {
  if (input.type === 'list') return getInitialRows(input, today);
  const declared = getDeclaredValue(input);
  if (declared !== undefined) return toScalarValue(input, declared, today);
  if (input.type === 'province') return province;
  return input.type === 'switch' ? false : null;
}
