import { federalTaxTable } from '@/rates/federal-tax';
import { provincialTaxTable } from '@/rates/provincial-tax';

import type { Rounder } from '../derivation';
import { roundToCents, ZERO_CENTS } from '../money';
import { type AssessedAdult, calculateFederalBalance, calculateQuebecBalance } from './balance';
import { createBasicTaxCalculator } from './basic-tax';
import { type Adults, createFamily, type Family, type Filer, mapAdults } from './family';
import { assessFederalTax } from './federal-tax';
import type { Household } from './household';
import { assessProvincialTax, postFamilyReductions } from './provincial-tax';
import { createQuebecFamily } from './quebec/family';
import { assessQuebecTax } from './quebec/tax';
import { getLineAmount, type HouseholdReturn, type TaxReturn } from './tax-return';
import { mapTotals } from './totals';

function assessAdults(family: Family): Adults<AssessedAdult> {
  const { province } = family.household;
  if (province === 'QC') {
    const quebecFamily = createQuebecFamily(family);
    const calculateFederalBasicTax = createBasicTaxCalculator(federalTaxTable, quebecFamily);
    return mapAdults(assessQuebecTax(quebecFamily), ({ filer, provincial }) => ({
      filer,
      federal: assessFederalTax(quebecFamily, filer, calculateFederalBasicTax(filer)),
      provincial,
      quebec: filer.quebec,
    }));
  }

  const rates = provincialTaxTable.provinces[province];
  const calculateFederalBasicTax = createBasicTaxCalculator(federalTaxTable, family);
  const calculateProvincialBasicTax = createBasicTaxCalculator(rates, family);
  const adults = mapAdults(family.filers, (filer) => {
    const federal = assessFederalTax(family, filer, calculateFederalBasicTax(filer));
    const provincial = assessProvincialTax(rates, family, filer, calculateProvincialBasicTax(filer), federal);
    return { filer, federal, provincial };
  });
  postFamilyReductions(rates, family, adults);
  return adults;
}

function getCashIncome({ taxpayer, income: { total } }: Filer): number {
  const { eligibleDividends = 0, nonEligibleDividends = 0, capitalGains = 0 } = taxpayer;
  const deemedIncome =
    getLineAmount(total, 'taxableDividends') +
    getLineAmount(total, 'taxableCapitalGains') +
    getLineAmount(total, 'splitPensionReceived');
  return total.total - deemedIncome + eligibleDividends + nonEligibleDividends + capitalGains;
}

function summarizeReturn(adult: AssessedAdult, { household, round }: Family): TaxReturn {
  const { filer, federal, provincial } = adult;
  const { contributions, income } = filer;
  const balance = calculateFederalBalance(adult, round);
  const quebec = adult.quebec ? { income: adult.quebec.income, balance: calculateQuebecBalance(adult, round) } : null;

  const cashIncome = round(getCashIncome(filer));
  const totalTax = round(federal.tax.total + provincial.tax.total);
  const cpp = round(contributions.cppOnEmployment.amount + contributions.cppOnSelfEmployment.amount);
  const ei = contributions.ei.amount;
  const qpip = round(contributions.qpipOnEmployment.amount + contributions.qpipOnSelfEmployment.amount);
  const oasRepayment = filer.oasRepayment.amount;
  const eiRepayment = filer.eiRepayment.amount;
  const healthFund = adult.quebec?.healthFund.amount ?? ZERO_CENTS;
  const drugPremium = adult.quebec?.drugPremium.amount ?? ZERO_CENTS;
  const refundableCredits = round(federal.refundable.total + provincial.refundable.total);
  const netCharges = round(
    totalTax + cpp + ei + qpip + oasRepayment + eiRepayment + healthFund + drugPremium - refundableCredits,
  );

  return {
    province: household.province,
    cashIncome,
    totalIncome: income.total.total,
    netIncome: filer.netIncome,
    taxableIncome: filer.taxableIncome,
    provincialNetIncome: (quebec?.income ?? income).net.total,
    federalTax: federal.tax.total,
    provincialTax: provincial.tax.total,
    totalTax,
    cpp,
    ei,
    qpip,
    oasRepayment,
    eiRepayment,
    healthFund,
    drugPremium,
    refundableCredits,
    netCharges,
    afterTaxIncome: round(cashIncome - netCharges),
    balanceOwing: round(balance.total + (quebec?.balance.total ?? 0)),
    contributions,
    income,
    federal: federal.tax,
    provincial: provincial.tax,
    refundable: { lines: federal.refundable.lines.concat(provincial.refundable.lines), total: refundableCredits },
    balance,
    quebec,
    tuition: { federal: federal.tuition, provincial: provincial.tuition },
  };
}

/** The annual return of one person or a couple. Every income tax figure in the app comes from this function. */
export function calculateReturn(household: Household, round: Rounder = roundToCents): HouseholdReturn {
  const family = createFamily(household, round);
  const [person, spouse = null] = mapAdults(assessAdults(family), (adult) => summarizeReturn(adult, family));
  return { person, spouse, household: spouse ? mapTotals((key) => round(person[key] + spouse[key])) : person };
}
