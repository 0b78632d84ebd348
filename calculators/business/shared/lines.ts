import { createRateStep, type Line } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { sumAmounts } from '@/engine/money';
import type { RatedAmount } from '@/engine/rated-amount';
import type { Message } from '@/locales/message';

/** A money line for the sum of `parts`, with each "rate × base" as its working. */
export function createRatedLine<Key extends string>(
  labels: Readonly<Record<NoInfer<Key>, Message>>,
  key: Key,
  parts: readonly RatedAmount[],
  options?: Pick<Line, 'role' | 'note' | 'hideWhenZero'>,
): Line {
  const steps = parts
    .filter(({ base }) => base > 0)
    .map(({ rate, base, amount }) => createRateStep(rate, base, amount));
  return createMoneyLine(labels, key, sumAmounts(parts), {
    ...options,
    working: steps.length > 0 ? { steps } : undefined,
  });
}
