import type { Line, Section } from '@/calculators/model';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createChargeLines } from '@/calculators/shared/return-charges';
import { getLineAmount, type Household, type Taxpayer, type TaxReturn } from '@/engine/income-tax';
import { addCents, type Cents, ZERO_CENTS } from '@/engine/money';
import { calculateOasClawback, getClawbackIncome } from '@/engine/retirement/oas-clawback';
import { asMoney, type NumericFigure } from '@/lib/figure';
import { householdMessages } from '@/locales/calculators/retirement/household';
import { messages } from '@/locales/calculators/retirement/retirement-income';
import { returnLineNames } from '@/locales/calculators/return-lines';

import { retireeInputs } from './shared/household-inputs';

const SOURCE_KEYS = [
  'pensionIncome',
  'rrifIncome',
  'employmentIncome',
  'eligibleDividends',
  'capitalGains',
  'gisBenefits',
  'otherIncome',
] as const;

/** One line per source of income, for both spouses together. */
export function createSourceLines(
  { province, person, spouse }: Household,
  tfsaWithdrawals: Cents,
): (Line & { figure: NumericFigure })[] {
  const sources = [
    { key: 'oasPension', label: householdMessages.oasReceived } as const,
    {
      key: 'cppBenefits',
      label: province === 'QC' ? householdMessages.qppBenefits : householdMessages.cppBenefits,
    } as const,
    ...SOURCE_KEYS.map((key) => ({ key, label: retireeInputs[key].label })),
  ];
  return [
    ...sources.map(({ key, label }) => ({
      key,
      label,
      figure: asMoney(addCents(person[key] ?? ZERO_CENTS, spouse?.[key] ?? ZERO_CENTS)),
    })),
    { key: 'tfsaWithdrawals', label: messages.tfsaWithdrawals, figure: asMoney(tfsaWithdrawals) },
  ].filter(({ figure }) => figure.value > 0);
}

export function createReturnSection(adult: 'person' | 'spouse', taxpayer: Taxpayer, taxReturn: TaxReturn): Section {
  const { total, net } = taxReturn.income;
  const { oasPension } = taxpayer;
  const room = oasPension ? calculateOasClawback(getClawbackIncome(taxReturn), oasPension).room : ZERO_CENTS;
  const info = { role: 'info', hideWhenZero: true } as const;
  const lines = [
    createMoneyLine(messages, 'cashIncome', taxReturn.cashIncome),
    ...createChargeLines(taxReturn, 'subtract'),
    createMoneyLine(messages, 'afterTaxIncome', taxReturn.afterTaxIncome, { role: 'total' }),
    createMoneyLine(returnLineNames, 'splitPensionGiven', getLineAmount(net, 'splitPensionGiven'), info),
    createMoneyLine(returnLineNames, 'splitPensionReceived', getLineAmount(total, 'splitPensionReceived'), info),
    createMoneyLine(householdMessages, 'clawbackRoom', room, info),
  ];
  return {
    title: messages[`${adult}Return`],
    lines: prefixKeys(adult, lines),
  };
}
