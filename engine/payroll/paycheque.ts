import type { ProvinceCode } from '@/constants/provinces';
import { federalTaxTable } from '@/rates/federal-tax';
import { payrollRulesTable } from '@/rates/payroll-rules';
import { provincialTaxTable } from '@/rates/provincial-tax';

import type { IsoDate } from '../dates';
import { applyCappedTiers } from '../derivation';
import { addCents, type Cents, multiplyCents, roundToCents, toCents, ZERO_CENTS } from '../money';
import { type AnnualBasis, calculateAnnualTax } from './annual-tax';
import { EMPLOYER_EI_MULTIPLE } from './contribution-rates';
import {
  calculateChequeContributions,
  type Contributions,
  type PensionDeduction,
  splitPensionDeduction,
} from './contributions';
import { calculateCraWithholding, createAnnualBases, type TaxWithholding } from './cra-withholding';
import { type Edition, getEdition } from './editions';
import { createPayInput, type PayInput, type PayTerms } from './pay-input';
import { calculateQuebecWithholding } from './quebec-withholding';
import { calculateTerritorialPayrollTax, type TerritorialPayrollTax } from './territorial-tax';

export interface Paycheque {
  payDate: IsoDate;
  input: PayInput;
  contributions: Contributions;
  pensionDeduction: PensionDeduction;
  federalTax: TaxWithholding;
  provincialTax: TaxWithholding;
  payrollTax: TerritorialPayrollTax;
  /** Cash only: wages and bonus. */
  grossPay: Cents;
  totalDeductions: Cents;
  netPay: Cents;
}

interface EmployerShares {
  cpp: Cents;
  cpp2: Cents;
  ei: Cents;
  qpip: Cents;
  total: Cents;
}

function calculateHealthPremium(province: ProvinceCode, taxableIncome: Cents): Cents {
  const premium = province === 'QC' ? undefined : provincialTaxTable.provinces[province].healthPremium;
  return premium ? roundToCents(applyCappedTiers(taxableIncome, premium.tiers).amount) : ZERO_CENTS;
}

function calculateIncomeTaxes(input: PayInput, edition: Edition, pensionDeduction: PensionDeduction) {
  const { province, federalClaim, provincialClaim } = input;
  const { annualIncomeUpTo, combinedRate, federalRate } = payrollRulesTable.smallBonus;
  const bases = createAnnualBases(input, edition.contributionRates, pensionDeduction);
  const usesFlatBonusRate = bases.bonus !== null && bases.bonus.with.taxableIncome <= toCents(annualIncomeUpTo);

  const abatementRate = province === 'QC' ? federalTaxTable.quebecAbatement.rate : 0;
  const calculateFederalTax = (basis: AnnualBasis) =>
    calculateAnnualTax(edition.federal, federalClaim, basis, { abatementRate });
  const calculateProvincialTax = (basis: AnnualBasis) =>
    calculateAnnualTax(edition.provincial, provincialClaim, basis, {
      healthPremium: calculateHealthPremium(province, basis.taxableIncome),
    });

  return {
    federalTax: calculateCraWithholding(input, bases, calculateFederalTax, usesFlatBonusRate ? federalRate : null),
    provincialTax:
      province === 'QC'
        ? calculateQuebecWithholding(input, pensionDeduction)
        : calculateCraWithholding(
            input,
            bases,
            calculateProvincialTax,
            usesFlatBonusRate ? combinedRate - federalRate : null,
          ),
  };
}

/** Throws when no edition covers `payDate`; see `findEdition`. */
export function calculatePaycheque(terms: PayTerms, payDate: IsoDate): Paycheque {
  const input = createPayInput(terms);
  const edition = getEdition(input.province, payDate);
  const contributions = calculateChequeContributions(input, edition.contributionRates);
  const pensionDeduction = splitPensionDeduction(contributions, input, edition.contributionRates.pension);
  const { federalTax, provincialTax } = calculateIncomeTaxes(input, edition, pensionDeduction);
  const payrollTax = calculateTerritorialPayrollTax(input.province, contributions.pensionable);

  const { cpp, cpp2, ei, qpip } = contributions;
  const taxes = federalTax.amount + provincialTax.amount + payrollTax.amount + input.additionalTax;
  const premiums = cpp.amount + cpp2.amount + ei.amount + qpip.amount;
  const otherDeductions = input.planContributions + input.bonusRrsp + input.unionDues + input.afterTaxDeductions;
  const grossPay = contributions.insurable;
  const totalDeductions = roundToCents(taxes + premiums + otherDeductions);
  return {
    payDate,
    input,
    contributions,
    pensionDeduction,
    federalTax,
    provincialTax,
    payrollTax,
    grossPay,
    totalDeductions,
    netPay: roundToCents(grossPay - totalDeductions),
  };
}

export function calculateEmployerShares({ contributions }: Paycheque): EmployerShares {
  const shares = {
    cpp: contributions.cpp.amount,
    cpp2: contributions.cpp2.amount,
    ei: multiplyCents(contributions.ei.amount, EMPLOYER_EI_MULTIPLE),
    qpip: contributions.employerQpip.amount,
  };
  return { ...shares, total: addCents(shares.cpp, shares.cpp2, shares.ei, shares.qpip) };
}
