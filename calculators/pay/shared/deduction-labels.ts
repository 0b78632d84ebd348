import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { getLineLabel } from '@/calculators/shared/return-lines';
import type { ProvinceCode } from '@/constants/provinces';
import { returnMessages } from '@/locales/calculators/annual-return';
import { payMessages } from '@/locales/calculators/pay/common';

/** The short names that a pay stub uses. */
export function getDeductionLabels(province: ProvinceCode) {
  const { plan } = getContributionLabels(province);
  return {
    federalTax: getLineLabel('federalTax', province),
    provincialTax: getLineLabel('provincialTax', province),
    cpp: plan,
    cpp2: payMessages.secondTier({ plan }),
    ei: returnMessages.ei,
    qpip: returnMessages.qpip,
  };
}

export type DeductionKind = keyof ReturnType<typeof getDeductionLabels>;
