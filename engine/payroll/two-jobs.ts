import type { ProvinceCode } from '@/constants/provinces';

import type { IsoDate } from '../dates';
import { calculateReturn, type TaxReturn } from '../income-tax';
import { addCents, type Cents, divideCents } from '../money';
import type { Claim } from './pay-input';
import { projectPayYear, sumCheques } from './pay-year';

export const WITHHELD_KINDS = ['federalTax', 'provincialTax', 'cpp', 'ei', 'qpip'] as const;

/** One employer's totals for the year, as on a T4. `cpp` covers both tiers. */
export type YearSlip = Record<(typeof WITHHELD_KINDS)[number] | 'salary', Cents>;

export function calculateYearSlip(
  province: ProvinceCode,
  salary: Cents,
  payDates: readonly IsoDate[],
  claim: Claim,
): YearSlip {
  const periodsPerYear = payDates.length;
  const wages = divideCents(salary, periodsPerYear);
  const cheques = projectPayYear(
    { province, periodsPerYear, wages, federalClaim: claim, provincialClaim: claim },
    payDates,
  );
  return {
    salary,
    federalTax: sumCheques(cheques, ({ federalTax }) => federalTax.amount),
    provincialTax: sumCheques(cheques, ({ provincialTax }) => provincialTax.amount),
    cpp: sumCheques(cheques, ({ contributions }) => addCents(contributions.cpp.amount, contributions.cpp2.amount)),
    ei: sumCheques(cheques, ({ contributions }) => contributions.ei.amount),
    qpip: sumCheques(cheques, ({ contributions }) => contributions.qpip.amount),
  };
}

/** Each employer starts the contribution maximums from zero, so the return refunds any excess. */
export function calculateReturnFromSlips(
  province: ProvinceCode,
  first: YearSlip,
  second: YearSlip,
  rrspDeduction: Cents,
): TaxReturn {
  const sumSlips = (key: keyof YearSlip) => addCents(first[key], second[key]);
  const taxWithheld =
    province === 'QC'
      ? { taxWithheld: sumSlips('federalTax'), quebecTaxWithheld: sumSlips('provincialTax') }
      : { taxWithheld: addCents(sumSlips('federalTax'), sumSlips('provincialTax')) };
  const person = {
    ...taxWithheld,
    employmentIncome: sumSlips('salary'),
    cppWithheld: sumSlips('cpp'),
    eiWithheld: sumSlips('ei'),
    qpipWithheld: sumSlips('qpip'),
    rrspDeduction,
  };
  return calculateReturn({ province, person }).person;
}
