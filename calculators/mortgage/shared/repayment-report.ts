import type { LabelledFigure, Line, Section, WorkingStep } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { IsoDate } from '@/engine/dates';
import { type Cents, subtractCents, ZERO_CENTS } from '@/engine/money';
import {
  countMonthsToPayoff,
  getPaymentDate,
  type PaymentPlan,
  type Repayment,
  sumFirstYears,
} from '@/engine/mortgage/repayment';
import { asDate, asDuration, asMoney, asNumber, asPercent, asRate, asShortMoney, asYearsAndMonths } from '@/lib/figure';
import { paymentLabels, repaymentMessages as messages } from '@/locales/calculators/mortgage/repayment';
import { reportMessages } from '@/locales/report';

export function createPaymentSteps(plan: PaymentPlan): WorkingStep[] {
  const { principal, rate, payment, acceleration } = plan;
  if (acceleration) {
    const monthlyPayment = asMoney(acceleration.monthlyPayment);
    return [
      { label: paymentLabels.monthly, figure: monthlyPayment },
      {
        label: reportMessages.quotient({ left: monthlyPayment, right: acceleration.divisor }),
        figure: asMoney(payment),
      },
    ];
  }
  return [
    {
      label: messages.periodicRate({ rate: asRate(rate), times: plan.compoundingsPerYear }),
      figure: asPercent(plan.periodicRate, { maxDecimals: 6 }),
    },
    {
      label: messages.levelPayment({ principal: asShortMoney(principal), total: asNumber(plan.periodCount) }),
      figure: asMoney(payment),
    },
  ];
}

export function createPaymentLine(plan: PaymentPlan): Line {
  return {
    key: 'payment',
    label: paymentLabels[plan.frequency],
    figure: asMoney(plan.payment),
    role: 'info',
    working: { steps: createPaymentSteps(plan) },
  };
}

export function createPayoffTimeLine(repayment: Repayment): Line {
  return {
    key: 'payoffMonths',
    label: messages.payoffTime,
    figure: asYearsAndMonths(countMonthsToPayoff(repayment)),
    role: 'info',
  };
}

export function createTotalInterestFigure({ totalInterest }: Repayment): LabelledFigure {
  return { key: 'totalInterest', label: messages.interest, figure: asMoney(totalInterest, { decimals: 0 }) };
}

export function createPaymentsSection(
  repayment: Repayment,
  startDate: IsoDate,
  extraLines: readonly Line[] = [],
): Section {
  const { rows, frequency } = repayment;
  const payoffDate = getPaymentDate(startDate, frequency, rows.length);
  return {
    title: messages.paymentCount,
    lines: [
      createPaymentLine(repayment),
      { key: 'paymentCount', label: messages.numberOfPayments, figure: asNumber(rows.length), role: 'info' },
      {
        key: 'finalPayment',
        label: messages.finalPayment,
        figure: asMoney(rows.at(-1)?.payment ?? ZERO_CENTS),
        role: 'info',
      },
      createPayoffTimeLine(repayment),
      { key: 'payoffDate', label: messages.payoffDate, figure: asDate(payoffDate, 'monthYear'), role: 'info' },
      ...extraLines,
    ],
  };
}

export function createTermSection(repayment: Repayment, termYears: number): Section {
  const { principal, interest, payment, balance } = sumFirstYears(repayment, termYears);
  const balanceStep = {
    label: reportMessages.difference({ left: asMoney(repayment.principal), right: asMoney(principal) }),
    figure: asMoney(balance),
  };
  return {
    title: messages.overTerm({ years: asDuration(termYears, 'years') }),
    lines: [
      { key: 'termPrincipal', label: messages.principalRepaid, figure: asMoney(principal) },
      { key: 'termInterest', label: messages.interest, figure: asMoney(interest) },
      { key: 'termPaid', label: messages.totalPaid, figure: asMoney(payment), role: 'total' },
      {
        key: 'balanceAtTerm',
        label: messages.balanceAtTerm,
        figure: asMoney(balance),
        role: 'info',
        working: { steps: [balanceStep] },
      },
    ],
  };
}

export function createLifetimeSection({ principal, totalInterest, totalPaid }: Repayment): Section {
  return {
    title: messages.lifetime,
    lines: [
      { key: 'principal', label: messages.principalRepaid, figure: asMoney(principal) },
      createMoneyLine(messages, 'totalInterest', totalInterest),
      createMoneyLine(messages, 'totalPaid', totalPaid, { role: 'total' }),
    ],
  };
}

export function calculateSavings(
  repayment: Repayment,
  baseline: Repayment,
): { interestSaved: Cents; monthsSaved: number } {
  return {
    interestSaved: subtractCents(baseline.totalInterest, repayment.totalInterest),
    monthsSaved: countMonthsToPayoff(baseline) - countMonthsToPayoff(repayment),
  };
}

export function createSavingsSection(repayment: Repayment, baseline: Repayment): Section {
  const { interestSaved, monthsSaved } = calculateSavings(repayment, baseline);
  return {
    title: messages.prepayments,
    lines: [
      { key: 'baselineInterest', label: messages.interestWithout, figure: asMoney(baseline.totalInterest) },
      {
        key: 'totalInterest',
        label: messages.interestWith,
        figure: asMoney(repayment.totalInterest),
        role: 'subtract',
      },
      createMoneyLine(messages, 'interestSaved', interestSaved, { role: 'total' }),
      { key: 'monthsSaved', label: messages.timeSaved, figure: asYearsAndMonths(monthsSaved), role: 'info' },
    ],
  };
}
