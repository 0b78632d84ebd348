import { addCents, type Cents, multiplyCents, ZERO_CENTS } from '@/engine/money';
import { type Claim, createPayInput, type PayInput, QPIP_RATES, type YearToDate } from '@/engine/payroll';

import type { PaychequeValues } from './inputs';

function toClaim(code: PaychequeValues['federalClaimCode'], amount: Cents | null): Claim {
  if (amount !== null) return { kind: 'amount', amount };
  if (code === '0') return { kind: 'amount', amount: ZERO_CENTS };
  if (code === '1') return { kind: 'basic' };
  return code === 'E' ? { kind: 'exempt' } : { kind: 'code', code: Number(code) };
}

function toYearToDate(values: PaychequeValues): YearToDate {
  return {
    pensionable: values.ytdPensionable,
    insurable: values.ytdInsurable,
    cpp: values.ytdCpp,
    cpp2: values.ytdCpp2,
    ei: values.ytdEi,
    qpip: values.ytdQpip,
    employerQpip: multiplyCents(values.ytdQpip, QPIP_RATES.employer.rate / QPIP_RATES.employee.rate),
  };
}

export function toPayInput(values: PaychequeValues): PayInput {
  return createPayInput({
    province: values.province,
    periodsPerYear: Number(values.periodsPerYear),
    wages: addCents(values.grossPay, values.cashTaxableBenefits),
    nonCashBenefits: values.nonCashBenefits,
    quebecOnlyBenefits: values.quebecOnlyBenefits,
    bonus: values.bonus,
    bonusPeriodCount: Math.max(1, values.retroactivePeriods),
    bonusRrsp: values.bonusRrsp,
    earlierBonuses: values.earlierBonuses,
    earlierBonusDeductions: values.earlierBonusDeductions,
    planContributions: addCents(values.rrsp, values.rpp),
    employerRrsp: values.employerRrsp,
    unionDues: values.unionDues,
    additionalTax: values.additionalTax,
    afterTaxDeductions: values.afterTaxDeductions,
    annualNorthernDeduction: values.northernDeduction,
    annualAuthorizedDeductions: values.authorizedDeductions,
    annualLabourFundPurchases: values.labourFundPurchases,
    federalClaim: toClaim(values.federalClaimCode, values.federalClaim),
    provincialClaim: toClaim(values.provincialClaimCode, values.provincialClaim),
    dependantCount: values.dependants,
    isCppExempt: values.cppExempt,
    isEiExempt: values.eiExempt,
    isQpipExempt: values.qpipExempt,
    pensionableMonths: values.pensionableMonths,
    yearToDate: toYearToDate(values),
  });
}
