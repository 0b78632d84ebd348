// Amounts that carry the operands they were computed from, so that a report can show its working.
// Results and operands are in unrounded cents. Rule objects come from rate tables and are in dollars.
import { type Bracket, type BracketSlice, splitIntoBrackets, sumBracketSlices } from './brackets';
import { type Cents, toCents } from './money';
import { MONTHS_PER_YEAR } from './periods';

type TermId =
  | 'maximum'
  | 'fullAmount'
  | 'incomeReduction'
  | 'unused'
  | 'withheld'
  | 'basePensionPlan'
  | 'eiPremiums'
  | 'qpipPremiums'
  | 'employmentAmount'
  | 'expenses'
  | 'medicalThreshold'
  | 'adjustedTaxableIncome'
  | 'allowedCredits'
  | 'regularTax'
  | 'livingAloneAmount'
  | 'ageAmount'
  | 'retirementIncomeAmount'
  | 'topUp';

export type Operand =
  | { kind: 'term'; id: TermId; amount: number }
  | { kind: 'product'; rate: number; base: number; amount: number }
  /** `rate × (base − threshold)`. `amount` is negative when the result is a reduction. */
  | { kind: 'excess'; rate: number; base: number; threshold: number; amount: number }
  | { kind: 'months'; monthCount: number; amount: number }
  | { kind: 'brackets'; slices: readonly BracketSlice[] };

export interface Derivation<Amount extends number = number> {
  amount: Amount;
  operands: readonly Operand[];
}

/** `roundToCents`, or the identity when a marginal rate is measured. */
export type Rounder = (fractionalCents: number) => Cents;

export const ZERO_DERIVATION: Derivation<Cents> = { amount: toCents(0), operands: [] };

export function createTerm(id: TermId, amount: number): Derivation {
  return amount === 0 ? ZERO_DERIVATION : { amount, operands: [{ kind: 'term', id, amount }] };
}

/** An amount that needs no working, such as a figure from a slip. */
export function createAmount(amount: number): Derivation {
  return amount === 0 ? ZERO_DERIVATION : { amount, operands: [] };
}

export function roundDerivation({ amount, operands }: Derivation, round: Rounder): Derivation<Cents> {
  return amount === 0 ? ZERO_DERIVATION : { amount: round(amount), operands };
}

export function sumDerivations(parts: readonly Derivation[]): Derivation {
  let sum: Derivation = ZERO_DERIVATION;
  for (const part of parts) {
    if (part.amount === 0) continue;
    sum =
      sum === ZERO_DERIVATION
        ? part
        : { amount: sum.amount + part.amount, operands: sum.operands.concat(part.operands) };
  }
  return sum;
}

/** `rate × base`, or zero when `base` is not positive. */
export function applyRate(rate: number, base: number | Derivation): Derivation {
  const baseAmount = typeof base === 'number' ? base : base.amount;
  if (baseAmount <= 0) return ZERO_DERIVATION;
  const amount = rate * baseAmount;
  const product: Operand = { kind: 'product', rate, base: baseAmount, amount };
  return { amount, operands: typeof base === 'number' ? [product] : [...base.operands, product] };
}

/** `rule.rate` on the part of `base` above `rule.threshold`, up to `rule.max`. */
export function applyRateAbove(base: number, rule: { rate: number; threshold: number; max?: number }): Derivation {
  const threshold = toCents(rule.threshold);
  if (base <= threshold) return ZERO_DERIVATION;
  const amount = rule.rate * (base - threshold);
  const result: Derivation = { amount, operands: [{ kind: 'excess', rate: rule.rate, base, threshold, amount }] };
  return rule.max === undefined ? result : applyMaximum(result, toCents(rule.max));
}

/** The sum of tiers that each charge `rate` above `threshold` until they reach `max`. */
export function applyCappedTiers(
  base: number,
  tiers: readonly { rate: number; threshold: number; max: number }[],
): Derivation {
  return sumDerivations(
    tiers.map(({ rate, threshold, max }) =>
      applyRateAbove(Math.min(base, toCents(threshold + max / rate)), { rate, threshold }),
    ),
  );
}

export function applyBrackets(base: number, brackets: readonly Bracket[]): Derivation {
  const slices = splitIntoBrackets(base, brackets);
  return { amount: sumBracketSlices(slices), operands: [{ kind: 'brackets', slices }] };
}

export function applyMaximum(value: Derivation, maxCents: number, id: TermId = 'maximum'): Derivation {
  if (value.amount <= maxCents) return value;
  if (maxCents <= 0) return ZERO_DERIVATION;
  return { amount: maxCents, operands: [...value.operands, { kind: 'term', id, amount: maxCents }] };
}

/** Reduces `value` by `rule.reductionRate` of the income above `rule.threshold`, to no less than zero. */
export function applyPhaseOut(
  value: Derivation,
  income: number,
  rule: { threshold: number; reductionRate: number },
): Derivation {
  if (value.amount === 0) return value;
  const threshold = toCents(rule.threshold);
  const reduction = rule.reductionRate * (income - threshold);
  if (reduction <= 0) return value;
  if (reduction >= value.amount) return ZERO_DERIVATION;
  return {
    amount: value.amount - reduction,
    operands: [
      ...value.operands,
      { kind: 'excess', rate: rule.reductionRate, base: income, threshold, amount: -reduction },
    ],
  };
}

export function prorateByMonths(value: Derivation, monthCount: number): Derivation {
  if (monthCount === MONTHS_PER_YEAR) return value;
  const amount = (value.amount * monthCount) / MONTHS_PER_YEAR;
  return { amount, operands: [...value.operands, { kind: 'months', monthCount, amount }] };
}
