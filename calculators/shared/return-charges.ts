import type { Line, Working } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import { sumDerivations } from '@/engine/derivation';
import { findLine, type TaxReturn } from '@/engine/income-tax';
import { asMoney } from '@/lib/figure';
import type { Message } from '@/locales/message';
import type { RateGroupId } from '@/rates/rate-groups';

import { getContributionLabels } from './contribution-labels';
import { createWorking } from './derivation-working';
import { createPartWorking, createReturnLine, getLineLabel } from './return-lines';

/** The totals of a return that add up to `netCharges`, before refundable credits. */
export const CHARGE_KEYS = [
  'federalTax',
  'provincialTax',
  'cpp',
  'ei',
  'qpip',
  'oasRepayment',
  'eiRepayment',
  'healthFund',
  'drugPremium',
] as const;

type ChargeKey = (typeof CHARGE_KEYS)[number];

export const CHARGE_RATE_GROUPS: Partial<Record<ChargeKey, RateGroupId>> = {
  federalTax: 'federalBrackets',
  provincialTax: 'provincialBrackets',
  cpp: 'pensionPlan',
  ei: 'employmentInsurance',
  qpip: 'parentalInsurance',
  oasRepayment: 'oldAgeSecurity',
};

export function isIncomeTaxKey(key: string): boolean {
  return key === 'federalTax' || key === 'provincialTax';
}

export function getChargeLabel(key: ChargeKey, province: ProvinceCode): Message {
  return key === 'cpp' || key === 'ei' || key === 'qpip'
    ? getContributionLabels(province)[key]
    : getLineLabel(key, province);
}

function createChargeWorking(key: ChargeKey, taxReturn: TaxReturn): Working | undefined {
  const { province, contributions, balance, quebec } = taxReturn;
  const rateGroup = CHARGE_RATE_GROUPS[key];
  switch (key) {
    case 'federalTax':
      return createPartWorking(taxReturn.federal, province, rateGroup);
    case 'provincialTax':
      return createPartWorking(taxReturn.provincial, province, rateGroup);
    case 'cpp':
    case 'qpip':
      return createWorking(
        sumDerivations([contributions[`${key}OnEmployment`], contributions[`${key}OnSelfEmployment`]]),
        rateGroup,
      );
    case 'ei':
      return createWorking(contributions.ei, rateGroup);
    default:
      return createWorking(findLine(balance, key) ?? findLine(quebec?.balance ?? balance, key), rateGroup);
  }
}

/**
 * Tax, contributions, levies and refundable credits, each with its working. They add up to `netCharges`.
 * With `role: 'subtract'`, they take it off a line of income above them.
 */
export function createChargeLines(taxReturn: TaxReturn, role?: 'subtract'): Line[] {
  const { province, refundable } = taxReturn;
  return [
    ...CHARGE_KEYS.map((key) => ({
      key,
      label: getChargeLabel(key, province),
      figure: asMoney(taxReturn[key]),
      role,
      working: createChargeWorking(key, taxReturn),
      hideWhenZero: !isIncomeTaxKey(key),
    })),
    ...refundable.lines.map((line): Line => ({
      ...createReturnLine(line, province),
      role: role ? undefined : 'subtract',
    })),
  ];
}
