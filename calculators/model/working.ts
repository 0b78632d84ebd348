import type { BracketSlice } from '@/engine/brackets';
import { type Cents, roundToCents, subtractCents, ZERO_CENTS } from '@/engine/money';
import { asMoney, asRate } from '@/lib/figure';
import { reportMessages } from '@/locales/report';

import type { WorkingStep } from './report';

/** "14% × $58,523.00", beside the amount that the engine computed. */
export function createRateStep(rate: number, base: Cents, amount: Cents): WorkingStep {
  return { label: reportMessages.product({ left: asRate(rate), right: asMoney(base) }), figure: asMoney(amount) };
}

/** One step per bracket. Rounding the running total makes the steps add up to the line, which is rounded once. */
export function createBracketSteps(slices: readonly BracketSlice[]): WorkingStep[] {
  let exactTotal = 0;
  let roundedTotal = ZERO_CENTS;
  return slices.map(({ rate, base, amount }) => {
    const previousTotal = roundedTotal;
    exactTotal += amount;
    roundedTotal = roundToCents(exactTotal);
    return createRateStep(rate, roundToCents(base), subtractCents(roundedTotal, previousTotal));
  });
}
