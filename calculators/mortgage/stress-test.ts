import {
  createOptions,
  defineCalculator,
  defineInputs,
  type Line,
  type Rejection,
  rejectInput,
  type Report,
  type ValuesOf,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { IsoDate } from '@/engine/dates';
import { getMagnitude } from '@/engine/money';
import { assessPurchase } from '@/engine/mortgage/affordability';
import { calculateRefinanceLimit } from '@/engine/mortgage/equity';
import { calculateFinancing, calculatePremiumTax } from '@/engine/mortgage/financing';
import {
  assessDebtService,
  type Assessment,
  calculateRequiredIncome,
  runStressTest,
} from '@/engine/mortgage/qualification';
import { calculatePaymentPlan } from '@/engine/mortgage/repayment';
import { asDate, asMoney, asPercent, asRate, asShortMoney, asText } from '@/lib/figure';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { qualificationMessages } from '@/locales/calculators/mortgage/qualification';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import { messages } from '@/locales/calculators/mortgage/stress-test';
import type { Message } from '@/locales/message';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import {
  createMonthlyCostsSection,
  createQualifyingRateLine,
  createRatioGauge,
  createRatiosSection,
} from './shared/assessment-report';
import { createFinancingLines } from './shared/financing-report';
import { createApplicant, householdInputs, incomeInput, sumQualifyingIncome } from './shared/household-inputs';
import { createLink } from './shared/links';
import {
  amortizationInput,
  balanceInput,
  getCompounding,
  rateInput,
  standaloneRateTypeInputs,
} from './shared/loan-inputs';
import { buyerInputs, priceInputs, resolvePurchase, validatePurchase } from './shared/purchase-inputs';
import { createPaymentLine } from './shared/repayment-report';
import { createPurchaseRemedies, createRefinanceRemedies } from './stress-test-remedies';

const purchaseOnly = { showWhen: { purpose: 'purchase' } } as const;
const isOwner = { purpose: ['refinance', 'renewal'] } as const;

const inputs = defineInputs({
  purpose: {
    type: 'choice',
    label: messages.purpose,
    options: createOptions(['purchase', 'refinance', 'renewal'], messages),
    default: 'purchase',
  },
  income: incomeInput,
  price: { ...priceInputs.price, variants: [{ when: isOwner, label: purchaseMessages.homeValue }] },
  downPayment: { ...priceInputs.downPayment, ...purchaseOnly },
  loanAmount: { ...balanceInput, label: repaymentMessages.principal, showWhen: isOwner },
  rate: rateInput,
  amortizationYears: amortizationInput,
  ...householdInputs,
  buyer: { ...buyerInputs.buyer, ...purchaseOnly },
  newBuild: { ...buyerInputs.newBuild, ...purchaseOnly },
  borrowedDownPayment: { ...buyerInputs.borrowedDownPayment, ...purchaseOnly },
  closingDate: { ...buyerInputs.closingDate, ...purchaseOnly },
  province: { ...buyerInputs.province, ...purchaseOnly },
  ...standaloneRateTypeInputs,
});

type Values = ValuesOf<typeof inputs>;
type Verdict = 'pass' | 'fail' | 'exempt';

export const stressTest = defineCalculator({
  id: 'stress-test',
  inputs,
  compute(values, { today }) {
    if (sumQualifyingIncome(values) === 0) return rejectInput('income', qualificationMessages.noIncome);
    return values.purpose === 'purchase' ? createPurchaseReport(values, today) : createOwnerReport(values);
  },
});

function createPurchaseReport(values: Values, today: IsoDate): Report | Rejection {
  const purchase = resolvePurchase(values, today);
  const rejection = validatePurchase(purchase);
  if (rejection) return rejection;

  const applicant = createApplicant(values);
  const assessment = assessPurchase(purchase, applicant);
  const financing = calculateFinancing(purchase);
  const premiumTax = calculatePremiumTax(financing.premium, purchase.province, purchase.closingDate);
  const report = createAssessmentReport(values, assessment, createFinancingLines(purchase, financing, premiumTax));
  return {
    ...report,
    sections: [createPurchaseRemedies(assessment, purchase, values.downPayment, applicant), ...report.sections],
    links: [
      createLink('closing-costs', values),
      createLink('affordability', values, { downPayment: purchase.downPayment }),
      createLink('mortgage-payment', values),
    ],
    estimatedInputs: { closingDate: asDate(purchase.closingDate) },
  };
}

function createOwnerReport(values: Values): Report | Rejection {
  const { price, loanAmount, amortizationYears } = values;
  const { rate, compounding, getHousehold } = createApplicant(values);
  const terms = { principal: loanAmount, rate, amortizationYears, compounding };
  const loanLines = [createMoneyLine(repaymentMessages, 'principal', loanAmount)];
  const links = [createLink('amortization', values, { balance: loanAmount })];
  if (values.purpose === 'renewal') {
    const report = createAssessmentReport(values, assessDebtService(terms, getHousehold(price)), loanLines);
    return { ...report, links, notices: [{ tone: 'info', message: messages.exemptNotice }] };
  }

  const limit = calculateRefinanceLimit(price);
  if (loanAmount > limit) {
    const max = asShortMoney(limit);
    const message = messages.refinanceTooLarge({
      rate: asRate(mortgageRulesTable.lenderLimits.refinanceMaxLoanToValue),
      max,
    });
    return rejectInput('loanAmount', message, { label: purchaseMessages.useValue({ value: max }), value: limit });
  }
  const assessment = runStressTest(terms, getHousehold(price));
  const report = createAssessmentReport(values, assessment, loanLines);
  return { ...report, links, sections: [createRefinanceRemedies(assessment, limit), ...report.sections] };
}

function getVerdict({ purpose }: Values, { passes }: Assessment): Verdict {
  if (purpose === 'renewal') return 'exempt';
  return passes ? 'pass' : 'fail';
}

function createSummary(verdict: Verdict, assessment: Assessment): Message {
  if (verdict === 'exempt') return messages.exemptSummary;
  const ratio = messages[assessment.binding.name];
  const amount = asMoney(getMagnitude(assessment.binding.margin));
  if (verdict === 'pass') return messages.passSummary({ amount, ratio });
  return messages.failSummary({ amount, ratio, income: asShortMoney(calculateRequiredIncome(assessment)) });
}

function createAssessmentReport(values: Values, assessment: Assessment, loanLines: readonly Line[]): Report {
  const { rate, amortizationYears } = values;
  const verdict = getVerdict(values, assessment);
  const ratios = [assessment.gds, assessment.tds];
  const rateLine =
    verdict === 'exempt'
      ? { key: 'qualifyingRate', label: repaymentMessages.rate, figure: asRate(rate) }
      : createQualifyingRateLine(rate);
  const contractPlan = calculatePaymentPlan({
    principal: assessment.plan.principal,
    rate,
    amortizationYears,
    compounding: getCompounding(values),
  });
  return {
    headline: { key: 'result', label: messages.result, figure: asText(verdict, messages[verdict]) },
    summary: createSummary(verdict, assessment),
    sideFigures: [
      rateLine,
      ...ratios.map(({ name, ratio }) => ({ key: name, label: qualificationMessages[name], figure: asPercent(ratio) })),
    ],
    sections: [
      createMonthlyCostsSection(assessment),
      createRatiosSection(assessment, rateLine),
      { title: purchaseMessages.financing, lines: [...loanLines, createPaymentLine(contractPlan)] },
    ],
    assumptions: [qualificationMessages.limitsAssumption],
    buildCharts: () => ratios.map(createRatioGauge),
  };
}
