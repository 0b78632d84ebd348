import {
  defineCalculator,
  type LabelledFigure,
  type Line,
  type Link,
  rejectInput,
  type Rejection,
  type Report,
  type Table,
  type ValuesOf,
} from '@/calculators/model';
import type { IsoDate } from '@/engine/dates';
import type { Cents } from '@/engine/money';
import { calculateFinancing, calculatePremiumTax, type Financing } from '@/engine/mortgage/financing';
import {
  amortizeMortgage,
  calculateTriggerRate,
  calculateYearsLeft,
  countMonthsToPayoff,
  getYearEndBalance,
  hasPrepayments,
  type MortgageTerms,
  PAYMENT_FREQUENCIES,
  type Repayment,
} from '@/engine/mortgage/repayment';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration, asMoney, asNumber, asPercent, asShortMoney, asText, asYearsAndMonths } from '@/lib/figure';
import { roundToDecimals } from '@/lib/format-number';
import { messages } from '@/locales/calculators/mortgage/mortgage-payment';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { frequencyNames, repaymentMessages } from '@/locales/calculators/mortgage/repayment';

import { mortgagePaymentInputs } from './mortgage-payment-inputs';
import { createQualifyingRateLine } from './shared/assessment-report';
import { createClosingBadge, createFinancingLines, createMinimumDownLine } from './shared/financing-report';
import { createLink } from './shared/links';
import { amortizationInput, getCompounding } from './shared/loan-inputs';
import { resolvePurchase, validatePurchase } from './shared/purchase-inputs';
import { createBalanceChart, createNearbyRatesTable, createSchedule } from './shared/repayment-details';
import {
  createLifetimeSection,
  createPaymentLine,
  createPaymentsSection,
  createSavingsSection,
  createTermSection,
  createTotalInterestFigure,
} from './shared/repayment-report';

type Values = ValuesOf<typeof mortgagePaymentInputs>;

export const mortgagePayment = defineCalculator({
  id: 'mortgage-payment',
  inputs: mortgagePaymentInputs,
  compute(values, { today }) {
    if (values.lumpSum > 0 && values.lumpSumYear >= values.amortizationYears) {
      return rejectInput(
        'lumpSumYear',
        messages.lumpSumTooLate({ years: asDuration(values.amortizationYears, 'years') }),
      );
    }
    return values.basis === 'loan'
      ? createLoanReport(values, values.loanAmount, today)
      : createPurchaseReport(values, today);
  },
});

function createPurchaseReport(values: Values, today: IsoDate): Report | Rejection {
  const purchase = resolvePurchase(values, today);
  const rejection = validatePurchase(purchase);
  if (rejection) return rejection;

  const financing = calculateFinancing(purchase);
  const premiumTax = calculatePremiumTax(financing.premium, purchase.province, purchase.closingDate);
  const loanReport = createLoanReport(values, financing.principal, today, createPremiumFigure(financing));
  const financingLines = [
    ...createFinancingLines(purchase, financing, premiumTax),
    createMinimumDownLine(purchase.price),
  ];
  return {
    ...loanReport,
    badge: premiumTax.amount > 0 ? createClosingBadge(purchase.closingDate) : undefined,
    sections: [{ title: purchaseMessages.financing, lines: financingLines }, ...loanReport.sections],
    links: [
      createLink('stress-test', values),
      createLink('closing-costs', values),
      createLink('down-payment', values),
      createLink('rent-vs-buy', values),
      ...(loanReport.links ?? []),
    ],
  };
}

function createLoanReport(values: Values, principal: Cents, today: IsoDate, premiumFigure?: LabelledFigure): Report {
  const { rate, amortizationYears, frequency, closingDate } = values;
  const prepayments = hasPrepayments(values) ? values : undefined;
  const terms = { principal, rate, amortizationYears, frequency, compounding: getCompounding(values), prepayments };
  const repayment = amortizeMortgage(terms);
  const baseline = prepayments ? amortizeMortgage({ ...terms, prepayments: undefined }) : null;
  const termYears = Math.min(values.termYears, amortizationYears);

  return {
    headline: createPaymentLine(repayment),
    summary: messages.summary({
      principal: asShortMoney(principal),
      duration: asYearsAndMonths(countMonthsToPayoff(repayment)),
    }),
    sideFigures: [
      createQualifyingRateLine(rate),
      premiumFigure ?? createTotalInterestFigure(repayment),
      { key: 'paymentCount', label: repaymentMessages.paymentCount, figure: asNumber(repayment.rows.length) },
    ],
    sections: [
      createPaymentsSection(
        repayment,
        closingDate ?? today,
        values.rateType === 'variable' ? [createTriggerRateLine(repayment)] : [],
      ),
      ...(baseline ? [createSavingsSection(repayment, baseline)] : []),
      createTermSection(repayment, termYears),
      createLifetimeSection(repayment),
    ],
    links: createRenewalLinks(values, terms, repayment, termYears),
    assumptions: [
      repaymentMessages.constantRateAssumption,
      ...(prepayments ? [repaymentMessages.prepaymentAssumption] : []),
      ...(values.basis === 'price' ? [purchaseMessages.ownerOccupiedAssumption] : []),
    ],
    estimatedInputs: { closingDate: asDate(today) },
    buildCharts: () => [createBalanceChart(repayment, baseline, termYears)],
    buildTables: () => [createFrequencyTable(terms), createNearbyRatesTable(terms, repayment.payment)],
    buildSchedule: () => createSchedule(repayment, closingDate),
  };
}

function createPremiumFigure({ isInsured, premium }: Financing): LabelledFigure {
  const label = purchaseMessages.shortPremium;
  return isInsured
    ? { key: 'premium', label, figure: asShortMoney(premium) }
    : { key: 'insured', label, figure: asText(false, messages.noPremium) };
}

function createTriggerRateLine(repayment: Repayment): Line {
  const figure = asPercent(calculateTriggerRate(repayment));
  const label = messages.asAnnualRate({
    payment: asMoney(repayment.payment),
    principal: asShortMoney(repayment.principal),
  });
  return {
    key: 'triggerRate',
    label: messages.triggerRate,
    note: messages.triggerRateNote,
    figure,
    working: { steps: [{ label, figure }] },
  };
}

function createRenewalLinks(values: Values, terms: MortgageTerms, repayment: Repayment, termYears: number): Link[] {
  const balance = getYearEndBalance(repayment, termYears);
  if (balance === 0) return [];
  const yearsLeft = roundToDecimals(calculateYearsLeft(terms, balance, termYears), 2);
  const amortizationYears = Math.max(amortizationInput.min, yearsLeft);
  return [createLink('mortgage-renewal', values, { balance, amortizationYears, currentPayment: repayment.payment })];
}

function createFrequencyTable(terms: MortgageTerms): Table {
  const rows = PAYMENT_FREQUENCIES.map((frequency) => {
    const repayment = amortizeMortgage({ ...terms, frequency });
    return {
      label: frequencyNames[frequency],
      cells: [
        asMoney(repayment.payment),
        asMoney(repayment.totalInterest, { decimals: 0 }),
        asNumber(countMonthsToPayoff(repayment) / MONTHS_PER_YEAR, { maxDecimals: 1 }),
      ],
      highlighted: frequency === terms.frequency,
    };
  });
  return {
    title: messages.frequencies,
    headings: [messages.frequency, repaymentMessages.payment, repaymentMessages.totalInterest, messages.years],
    rows,
  };
}
