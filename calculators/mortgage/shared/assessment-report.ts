import { createRateStep, type GaugeChart, type Line, type Section, type Working } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { Cents } from '@/engine/money';
import { type Assessment, type DebtServiceRatio, getQualifyingRate } from '@/engine/mortgage/qualification';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asPercent, asRate } from '@/lib/figure';
import { qualificationMessages as messages } from '@/locales/calculators/mortgage/qualification';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import { reportMessages } from '@/locales/report';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { createPaymentSteps } from './repayment-report';

const { debtService, stressTest } = mortgageRulesTable;
const GAUGE_MAX_RATIO = 0.7;

function createMonthlyWorking(annualAmount: Cents, monthlyAmount: Cents): Working {
  return {
    steps: [
      {
        label: reportMessages.quotient({ left: asMoney(annualAmount), right: MONTHS_PER_YEAR }),
        figure: asMoney(monthlyAmount),
      },
    ],
  };
}

export function createQualifyingRateLine(contractRate: number): Line {
  const { bufferedRate, rate } = getQualifyingRate(contractRate);
  const steps = [
    {
      label: messages.ratePlusBuffer({ rate: asRate(contractRate), buffer: asRate(stressTest.buffer) }),
      figure: asRate(bufferedRate),
    },
    { label: messages.rateFloor, figure: asRate(stressTest.floor) },
  ];
  return {
    key: 'qualifyingRate',
    label: repaymentMessages.qualifyingRate,
    figure: asRate(rate),
    role: 'info',
    working: { steps, rateGroup: 'mortgageRules' },
  };
}

export function createMonthlyCostsSection(assessment: Assessment): Section {
  const { household, plan, monthlyPropertyTax, countedCondoFees, revolvingPayment, gds, tds } = assessment;
  const housingLines: Line[] = [
    {
      key: 'qualifyingPayment',
      label: messages.paymentAtRate({ rate: asRate(plan.rate) }),
      figure: asMoney(plan.payment),
      working: { steps: createPaymentSteps(plan) },
    },
    {
      key: 'monthlyPropertyTax',
      label: messages.monthlyPropertyTax,
      figure: asMoney(monthlyPropertyTax),
      working: createMonthlyWorking(household.annualPropertyTax, monthlyPropertyTax),
    },
    createMoneyLine(messages, 'heating', household.monthlyHeating),
    {
      key: 'countedCondoFees',
      label: messages.countedCondoFees,
      figure: asMoney(countedCondoFees),
      hideWhenZero: true,
      working: { steps: [createRateStep(debtService.condoFeeShare, household.monthlyCondoFees, countedCondoFees)] },
    },
    createMoneyLine(messages, 'siteRent', household.monthlySiteRent, { hideWhenZero: true }),
    createMoneyLine(messages, 'housingCosts', gds.monthlyCosts, { role: 'total' }),
  ];
  const debtLines: Line[] = [
    createMoneyLine(messages, 'debtPayments', household.monthlyDebtPayments, { hideWhenZero: true }),
    {
      key: 'cardPayments',
      label: messages.cardPayments,
      figure: asMoney(revolvingPayment),
      hideWhenZero: true,
      working: {
        steps: [createRateStep(debtService.revolvingBalanceShare, household.revolvingBalances, revolvingPayment)],
      },
    },
    createMoneyLine(messages, 'totalCosts', tds.monthlyCosts, { role: 'total' }),
  ];
  const hasDebts = tds.monthlyCosts > gds.monthlyCosts;
  return { title: messages.monthlyCosts, lines: hasDebts ? [...housingLines, ...debtLines] : housingLines };
}

function createRatioLine(
  { name, monthlyCosts, ratio, limit, allowance }: DebtServiceRatio,
  monthlyIncome: Cents,
): Line {
  const steps = [
    {
      label: reportMessages.quotient({ left: asMoney(monthlyCosts), right: asMoney(monthlyIncome) }),
      figure: asPercent(ratio),
    },
    { label: messages.allowance({ limit: asRate(limit) }), figure: asMoney(allowance) },
  ];
  return {
    key: name,
    label: messages[`${name}Name`],
    note: messages.limit({ limit: asRate(limit) }),
    figure: asPercent(ratio),
    working: { steps, rateGroup: 'mortgageRules' },
  };
}

export function createRatiosSection({ household, monthlyIncome, gds, tds }: Assessment, rateLine: Line): Section {
  return {
    title: messages.ratios,
    lines: [
      rateLine,
      {
        key: 'monthlyIncome',
        label: messages.monthlyIncome,
        figure: asMoney(monthlyIncome),
        role: 'info',
        working: createMonthlyWorking(household.annualIncome, monthlyIncome),
      },
      createRatioLine(gds, monthlyIncome),
      createRatioLine(tds, monthlyIncome),
    ],
  };
}

export function createRatioGauge({ name, ratio, limit, margin }: DebtServiceRatio): GaugeChart {
  return {
    type: 'gauge',
    title: messages[`${name}Name`],
    figure: asPercent(ratio),
    min: 0,
    bands: [
      { upTo: limit, label: messages.withinLimit({ limit: asRate(limit) }), tone: 'success' },
      { upTo: GAUGE_MAX_RATIO, label: messages.overLimit({ limit: asRate(limit) }), tone: 'danger' },
    ],
    activeBandIndex: margin < 0 ? 1 : 0,
  };
}
