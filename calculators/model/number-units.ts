import { type Cents, multiplyCents, roundToCents, toCents } from '@/engine/money';
import { asCalendarYear, asDuration, asNumber, asRate, asShortMoney, type NumericFigure } from '@/lib/figure';
import { roundToDecimals, shiftDecimalPoint } from '@/lib/format-number';
import type { NumberKind } from '@/lib/parse-number';

import type { AmountMode, AmountOrPercent, AmountOrPercentInput, NumberInput } from './inputs';

const MAX_INPUT_DECIMALS = 10;

/** Dollars to cents, and percentage points to a fraction. */
export function toValueUnits(declared: number, kind: NumberKind): number {
  if (kind === 'money') return toCents(declared);
  return kind === 'percent' ? shiftDecimalPoint(declared, -2) : declared;
}

export function toDeclaredUnits(value: number, kind: NumberKind): number {
  if (kind === 'money') return shiftDecimalPoint(value, -2);
  return kind === 'percent' ? shiftDecimalPoint(value, 2) : value;
}

/** The money or percent input that an amount-or-percent input acts as in `mode`. */
export function toNumberInput({ label, quickPercents }: AmountOrPercentInput, mode: AmountMode): NumberInput {
  return mode === 'amount' ? { type: 'money', label } : { type: 'percent', label, quickValues: quickPercents };
}

/** The amount itself, or the percentage of `base`. */
export function resolveAmount(amountOrPercent: AmountOrPercent, base: Cents): Cents {
  return amountOrPercent.mode === 'amount' ? amountOrPercent.value : multiplyCents(base, amountOrPercent.value);
}

/** Converts a fraction of `base` to an amount, or the reverse. */
export function convertToMode(value: number, targetMode: AmountMode, base: number): AmountOrPercent {
  if (targetMode === 'amount') return { mode: 'amount', value: roundToCents(base * value) };
  // The fewest decimals that give back the same cents, so that an amount at a legal minimum stays at it.
  const candidates = [4, 6, 8, 10, 12].map((decimals) => roundToDecimals(value / base, decimals));
  return {
    mode: 'percent',
    value: candidates.find((fraction) => roundToCents(base * fraction) === value) ?? value / base,
  };
}

export function toInputFigure(input: NumberInput, value: number): NumericFigure {
  const { suffix } = input;
  if (input.type === 'money') return { ...asShortMoney(roundToCents(value)), suffix };
  if (input.type === 'percent') return { ...asRate(value), suffix };
  if (input.unit === 'calendarYear') return asCalendarYear(value);
  const display = { suffix, maxDecimals: MAX_INPUT_DECIMALS };
  return input.unit ? asDuration(value, input.unit, display) : asNumber(value, display);
}
