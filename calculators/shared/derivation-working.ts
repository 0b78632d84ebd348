import { createBracketSteps, createRateStep, type Working, type WorkingStep } from '@/calculators/model';
import type { Derivation, Operand } from '@/engine/derivation';
import { roundToCents } from '@/engine/money';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { returnMessages, termNames } from '@/locales/calculators/annual-return';
import type { RateGroupId } from '@/rates/rate-groups';

function createOperandSteps(operand: Operand): WorkingStep[] {
  if (operand.kind === 'brackets') return createBracketSteps(operand.slices);

  const amount = roundToCents(operand.amount);
  const figure = asMoney(amount);
  if (operand.kind === 'term') return [{ label: termNames[operand.id], figure }];
  if (operand.kind === 'months') return [{ label: returnMessages.forMonths({ count: operand.monthCount }), figure }];

  const base = roundToCents(operand.base);
  if (operand.kind === 'product' || operand.threshold === 0) return [createRateStep(operand.rate, base, amount)];
  const threshold = asShortMoney(roundToCents(operand.threshold));
  return [
    { label: returnMessages.rateOnExcess({ rate: asRate(operand.rate), base: asShortMoney(base), threshold }), figure },
  ];
}

/** The working of an amount from the engine, or undefined when the amount has no operands. */
export function createWorking(derivation: Derivation | undefined, rateGroup?: RateGroupId): Working | undefined {
  const steps = derivation?.operands.flatMap(createOperandSteps) ?? [];
  return steps.length > 0 ? { steps, rateGroup } : undefined;
}
