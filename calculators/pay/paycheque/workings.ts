import { createRateStep, type Working, type WorkingStep } from '@/calculators/model';
import { getDeductionLabels } from '@/calculators/pay/shared/deduction-labels';
import { createMoneyStep, createQuotientStep } from '@/calculators/pay/shared/lines';
import { getLineLabel } from '@/calculators/shared/return-lines';
import type { ProvinceCode } from '@/constants/provinces';
import { roundToCents } from '@/engine/money';
import {
  type AnnualTax,
  type BonusTax,
  calculateWorkersDeduction,
  type Contribution,
  type ContributionKind,
  type Paycheque,
} from '@/engine/payroll';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/pay/paycheque';
import type { Message } from '@/locales/message';

const RATE_GROUPS = {
  cpp: 'pensionPlan',
  cpp2: 'pensionPlan',
  ei: 'employmentInsurance',
  qpip: 'parentalInsurance',
} as const;

function createStepUnlessZero(label: Message, cents: number): WorkingStep[] {
  return cents === 0 ? [] : [createMoneyStep(label, roundToCents(cents))];
}

export function createCappedRateSteps(contribution: Contribution): WorkingStep[] {
  const { rate, base, uncappedAmount, annualMaximum, remainingRoom } = contribution;
  return [
    createRateStep(rate, base, uncappedAmount),
    createMoneyStep(messages.remainingRoom({ maximum: asShortMoney(annualMaximum) }), remainingRoom),
  ];
}

export function createContributionWorking(kind: ContributionKind, { contributions }: Paycheque): Working | undefined {
  const { pensionable, exemption, pensionCeiling, [kind]: contribution } = contributions;
  if (contribution.rate === 0) return undefined;
  const baseLabels: Partial<Record<ContributionKind, Message>> = {
    cpp: messages.lessExemption({ earnings: asMoney(pensionable), exemption: asMoney(exemption) }),
    cpp2: messages.aboveCeiling({ ceiling: asShortMoney(pensionCeiling) }),
  };
  const baseLabel = baseLabels[kind];
  const baseSteps = baseLabel ? [createMoneyStep(baseLabel, contribution.base)] : [];
  return { steps: [...baseSteps, ...createCappedRateSteps(contribution)], rateGroup: RATE_GROUPS[kind] };
}

function createBasicTaxSteps(tax: AnnualTax, province: ProvinceCode): WorkingStep[] {
  const personalCredit = messages.personalCredit({
    rate: asRate(tax.creditRate),
    claim: asShortMoney(tax.claimAmount),
  });
  return [
    createRateStep(tax.rate, tax.taxableIncome, tax.taxAtRate),
    ...createStepUnlessZero(messages.bracketConstant, -tax.bracketConstant),
    ...createStepUnlessZero(personalCredit, -tax.personalCredit),
    ...createStepUnlessZero(messages.contributionCredit, -tax.contributionCredit),
    ...createStepUnlessZero(messages.employmentCredit, -tax.employmentCredit),
    ...createStepUnlessZero(getLineLabel('supplementalCredit', province), -tax.supplementalCredit),
    ...createStepUnlessZero(getLineLabel('surtax', province), tax.surtax),
    ...createStepUnlessZero(getLineLabel('taxReduction', province), -tax.reduction),
    ...createStepUnlessZero(getLineLabel('abatement', province), -tax.abatement),
    ...createStepUnlessZero(messages.labourFundCredit, -tax.labourFundCredit),
  ];
}

function createBonusTaxSteps(bonusTax: BonusTax | null): WorkingStep[] {
  if (!bonusTax) return [];
  if (bonusTax.method === 'rate') return [createRateStep(bonusTax.rate, bonusTax.base, bonusTax.amount)];
  return [
    createMoneyStep(messages.annualTaxWithBonus, bonusTax.annualTaxWith),
    createMoneyStep(messages.annualTaxWithoutBonus, bonusTax.annualTaxWithout),
    createMoneyStep(messages.bonusTax, bonusTax.amount),
  ];
}

export function createTaxWorking(kind: 'federalTax' | 'provincialTax', cheque: Paycheque): Working {
  const { input, pensionDeduction, [kind]: withholding } = cheque;
  const { annual, onRegularPay, onBonus } = withholding;
  const claim = kind === 'federalTax' ? input.federalClaim : input.provincialClaim;
  const plan = getDeductionLabels(input.province).cpp;
  const isQuebecTax = kind === 'provincialTax' && input.province === 'QC';
  const steps = [
    ...createStepUnlessZero(messages.enhancedDeduction({ plan }), pensionDeduction.regular),
    ...createStepUnlessZero(messages.workersDeduction, isQuebecTax ? calculateWorkersDeduction(input) : 0),
    createMoneyStep(messages.annualizedIncome({ total: input.periodsPerYear }), annual.taxableIncome),
    ...(claim.kind === 'exempt' ? [{ label: messages.exemptClaim }] : createBasicTaxSteps(annual, input.province)),
    ...createStepUnlessZero(getLineLabel('healthPremium', input.province), annual.healthPremium),
    createMoneyStep(messages.annualTax, annual.total),
    createQuotientStep(annual.total, input.periodsPerYear, onRegularPay),
    ...createBonusTaxSteps(onBonus),
  ];
  return { steps, rateGroup: 'payrollWithholding' };
}
