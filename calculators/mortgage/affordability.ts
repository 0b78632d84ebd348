import {
  defineCalculator,
  defineInputs,
  rejectInput,
  type Report,
  type Section,
  type ValuesOf,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { IsoDate } from '@/engine/dates';
import { toCents, ZERO_CENTS } from '@/engine/money';
import { assessPurchase, findMaxPurchase, type MaxPurchase } from '@/engine/mortgage/affordability';
import { calculateClosing, type Closing } from '@/engine/mortgage/closing';
import type { Purchase } from '@/engine/mortgage/financing';
import { type Assessment, runStressTest } from '@/engine/mortgage/qualification';
import { calculatePaymentPlan } from '@/engine/mortgage/repayment';
import { asDate, asDuration, asMoney, asRate, asShortMoney, asText } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/affordability';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { qualificationMessages } from '@/locales/calculators/mortgage/qualification';
import type { Message } from '@/locales/message';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { createBudgetReport } from './affordability-budget';
import { createMonthlyCostsSection, createQualifyingRateLine, createRatiosSection } from './shared/assessment-report';
import { createDownPaymentLine, createFinancingLines } from './shared/financing-report';
import { createApplicant, householdInputs, incomeInput, sumQualifyingIncome } from './shared/household-inputs';
import { createLink } from './shared/links';
import { amortizationInput, rateInput, standaloneRateTypeInputs } from './shared/loan-inputs';
import { buyerInputs, resolveClosingDate } from './shared/purchase-inputs';
import { cityInput } from './shared/transfer-inputs';
import { createClosingCostsLine } from './shared/transfer-report';

const { insured, uninsured } = mortgageRulesTable;

const inputs = defineInputs({
  income: incomeInput,
  downPayment: {
    type: 'money',
    label: purchaseMessages.downPayment,
    help: messages.downPaymentHelp,
    min: 1,
    example: 60_000,
    quickValues: [25_000, 40_000, 60_000, 100_000, 200_000],
  },
  rate: rateInput,
  amortizationYears: amortizationInput,
  ...householdInputs,
  propertyTax: { ...householdInputs.propertyTax, percentOf: undefined },
  ...buyerInputs,
  city: { ...cityInput, group: purchaseMessages.buyerGroup },
  ...standaloneRateTypeInputs,
});

type Values = ValuesOf<typeof inputs>;

export const affordability = defineCalculator({
  id: 'affordability',
  inputs,
  compute(values, { today }) {
    if (sumQualifyingIncome(values) === 0) return rejectInput('income', qualificationMessages.noIncome);
    const maxPurchase = findMaxPurchase(values, createApplicant(values));
    return maxPurchase
      ? createPriceReport(values, maxPurchase, resolveClosingDate(values.closingDate, today))
      : createNoMortgageReport(values);
  },
});

function createPriceReport(values: Values, maxPurchase: MaxPurchase, closingDate: IsoDate): Report {
  const { purchase } = maxPurchase;
  const { price, downPayment, amortizationYears } = purchase;
  const applicant = createApplicant(values);
  const assessment = assessPurchase(purchase, applicant);
  const closing = calculateClosing({ ...values, ...purchase, closingDate });
  const plan = calculatePaymentPlan({ ...applicant, principal: closing.financing.principal, amortizationYears });
  const budget = createBudgetReport(values, assessment, plan);
  const linkValues = {
    ...values,
    price,
    amortizationYears,
    downPayment: { mode: 'amount', value: downPayment },
  } as const;
  const isShortened = amortizationYears < values.amortizationYears;

  return {
    headline: { key: 'maxPrice', label: messages.maxPrice, figure: asShortMoney(price) },
    summary: describeConstraint(maxPurchase, assessment),
    sideFigures: [
      { key: 'payment', label: messages.perMonth, figure: asMoney(plan.payment, { decimals: 0 }) },
      ...budget.sideFigures,
      { key: 'cashNeeded', label: messages.cash, figure: asMoney(closing.cashNeeded, { decimals: 0 }) },
    ],
    notices: isShortened
      ? [{ tone: 'info', message: messages.shortenedAmortization({ years: asDuration(amortizationYears, 'years') }) }]
      : [],
    sections: [
      { title: purchaseMessages.financing, lines: createFinancingLines(purchase, closing.financing) },
      createCashSection(purchase, closing),
      budget.section,
      createMonthlyCostsSection(assessment),
      createRatiosSection(assessment, createQualifyingRateLine(values.rate)),
    ],
    links: (['mortgage-payment', 'stress-test', 'closing-costs', 'rent-vs-buy'] as const).map((id) =>
      createLink(id, linkValues),
    ),
    assumptions: [
      qualificationMessages.limitsAssumption,
      messages.takeHomeAssumption,
      purchaseMessages.ownerOccupiedAssumption,
    ],
    estimatedInputs: { closingDate: asDate(closingDate) },
    buildCharts: () => budget.charts,
  };
}

function createNoMortgageReport(values: Values): Report {
  const applicant = createApplicant(values);
  const assessment = runStressTest(
    { ...applicant, principal: ZERO_CENTS, amortizationYears: values.amortizationYears },
    applicant.getHousehold(values.downPayment),
  );
  return {
    headline: { key: 'result', label: messages.maxPrice, figure: asText('noMortgage', messages.noMortgage) },
    summary: messages.noRoom,
    sections: [
      createMonthlyCostsSection(assessment),
      createRatiosSection(assessment, createQualifyingRateLine(values.rate)),
    ],
    assumptions: [qualificationMessages.limitsAssumption],
  };
}

function describeConstraint({ constraint }: MaxPurchase, assessment: Assessment): Message {
  const rate = asRate(uninsured.minimumDownPaymentRate);
  switch (constraint) {
    case 'gds':
    case 'tds':
      return messages[constraint]({ rate: asRate(assessment[constraint].limit) });
    case 'uninsurable':
      return messages.uninsurable({ limit: asShortMoney(toCents(insured.priceLimit)), rate });
    case 'amortizationTooLong':
      return messages.amortizationTooLong({ rate });
    default:
      return messages.belowMinimumDown;
  }
}

function createCashSection(purchase: Purchase, closing: Closing): Section {
  const totalLine = createMoneyLine(purchaseMessages, 'cashNeeded', closing.cashNeeded, { role: 'total' });
  return {
    title: purchaseMessages.cashNeeded,
    lines: [createDownPaymentLine(purchase), createClosingCostsLine(closing), totalLine],
  };
}
