import type { Line, Section } from '@/calculators/model';
import { type Cents, subtractCents } from '@/engine/money';
import { type Applicant, findMaxPrice, findMinPassingDownPayment } from '@/engine/mortgage/affordability';
import type { Purchase } from '@/engine/mortgage/financing';
import {
  type Assessment,
  calculateMaxPrincipal,
  calculateRequiredDebtReduction,
  calculateRequiredIncome,
} from '@/engine/mortgage/qualification';
import { asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/stress-test';
import type { Message } from '@/locales/message';

type RemedyKey = 'requiredIncome' | 'requiredDownPayment' | 'requiredDebtReduction' | 'maxPrice' | 'maxPrincipal';

/** Empty when `amount` is null, which means that this change alone cannot pass. */
function createRemedyLines(key: RemedyKey, amount: Cents | null, note?: Message): Line[] {
  return amount === null ? [] : [{ key, label: messages[key], figure: asShortMoney(amount), role: 'info', note }];
}

function describeIncrease(required: Cents | null, current: Cents): Message | undefined {
  if (required === null || required <= current) return undefined;
  return messages.increase({ amount: asShortMoney(subtractCents(required, current)) });
}

function createRemediesSection(assessment: Assessment, loanLines: readonly Line[]): Section {
  const requiredIncome = calculateRequiredIncome(assessment);
  const lines = [
    ...createRemedyLines(
      'requiredIncome',
      requiredIncome,
      describeIncrease(requiredIncome, assessment.household.annualIncome),
    ),
    ...createRemedyLines('requiredDebtReduction', calculateRequiredDebtReduction(assessment)),
    ...loanLines,
  ];
  return assessment.passes
    ? { title: messages.margins, lines }
    : { title: messages.remedies, lines, note: messages.remediesNote };
}

export function createPurchaseRemedies(assessment: Assessment, purchase: Purchase, applicant: Applicant): Section {
  const downPayment = assessment.passes ? null : findMinPassingDownPayment(purchase, applicant);
  return createRemediesSection(assessment, [
    ...createRemedyLines('requiredDownPayment', downPayment, describeIncrease(downPayment, purchase.downPayment)),
    ...createRemedyLines(
      'maxPrice',
      findMaxPrice(purchase, applicant),
      messages.maxPriceNote({ amount: asShortMoney(purchase.downPayment) }),
    ),
  ]);
}

export function createRefinanceRemedies(assessment: Assessment, loanLimit: Cents): Section {
  return createRemediesSection(
    assessment,
    createRemedyLines('maxPrincipal', calculateMaxPrincipal(assessment, loanLimit)),
  );
}
