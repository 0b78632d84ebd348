import { type AmountOrPercent, type Line, resolveAmount, type Section } from '@/calculators/model';
import { MAX_DOLLARS } from '@/calculators/model/limits';
import { type Cents, subtractCents, toCents } from '@/engine/money';
import {
  type Applicant,
  findMaxPrice,
  findMaxPriceAtShare,
  findMinPassingDownPayment,
} from '@/engine/mortgage/affordability';
import type { Purchase } from '@/engine/mortgage/financing';
import {
  type Assessment,
  calculateMaxPrincipal,
  calculateRequiredIncome,
  type DebtReduction,
  listDebtReductions,
} from '@/engine/mortgage/qualification';
import { asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/stress-test';
import type { Message } from '@/locales/message';

const DEBT_REDUCTION_KEYS = {
  payments: 'requiredDebtReduction',
  balances: 'requiredCardRepayment',
  paymentsAfterBalances: 'requiredReductionAfterCards',
} as const;

type RemedyKey =
  | 'requiredIncome'
  | 'requiredDownPayment'
  | 'maxPrice'
  | 'maxPrincipal'
  | (typeof DEBT_REDUCTION_KEYS)[DebtReduction['kind']];

/** Empty when `amount` is null, which means that this change alone cannot pass. */
function createRemedyLines(key: RemedyKey, amount: Cents | null, note?: Message): Line[] {
  return amount === null ? [] : [{ key, label: messages[key], figure: asShortMoney(amount), role: 'info', note }];
}

function describeIncrease(required: Cents | null, current: Cents): Message | undefined {
  if (required === null || required <= current) return undefined;
  return messages.increase({ amount: asShortMoney(subtractCents(required, current)) });
}

/** Keeps `downPayment` in the mode that it was entered in, so that the price passes with no other edit. */
function createMaxPriceLines(purchase: Purchase, downPayment: AmountOrPercent, applicant: Applicant): Line[] {
  if (downPayment.mode === 'amount') {
    const note = messages.sameAmountNote({ amount: asShortMoney(downPayment.value) });
    return createRemedyLines('maxPrice', findMaxPrice(purchase, applicant), note);
  }
  const price = findMaxPriceAtShare(purchase, applicant, downPayment.value, toCents(MAX_DOLLARS));
  if (price === null) return [];
  const amount = asShortMoney(resolveAmount(downPayment, price));
  return createRemedyLines('maxPrice', price, messages.sameShareNote({ share: asRate(downPayment.value), amount }));
}

function createRemediesSection(assessment: Assessment, loanLines: readonly Line[]): Section {
  const requiredIncome = calculateRequiredIncome(assessment);
  const lines = [
    ...createRemedyLines(
      'requiredIncome',
      requiredIncome,
      describeIncrease(requiredIncome, assessment.household.annualIncome),
    ),
    ...listDebtReductions(assessment).flatMap(({ kind, amount }) =>
      createRemedyLines(DEBT_REDUCTION_KEYS[kind], amount),
    ),
    ...loanLines,
  ];
  return assessment.passes
    ? { title: messages.margins, lines }
    : { title: messages.remedies, lines, note: messages.remediesNote };
}

export function createPurchaseRemedies(
  assessment: Assessment,
  purchase: Purchase,
  enteredDownPayment: AmountOrPercent,
  applicant: Applicant,
): Section {
  const downPayment = assessment.passes ? null : findMinPassingDownPayment(purchase, applicant);
  return createRemediesSection(assessment, [
    ...createRemedyLines('requiredDownPayment', downPayment, describeIncrease(downPayment, purchase.downPayment)),
    ...createMaxPriceLines(purchase, enteredDownPayment, applicant),
  ]);
}

export function createRefinanceRemedies(assessment: Assessment, loanLimit: Cents): Section {
  return createRemediesSection(
    assessment,
    createRemedyLines('maxPrincipal', calculateMaxPrincipal(assessment, loanLimit)),
  );
}
