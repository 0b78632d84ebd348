import { federalTaxTable } from '@/rates/federal-tax';

import { applyRate, applyRateAbove } from '../derivation';
import { toCents } from '../money';
import type { BasicTax } from './basic-tax';
import { calculateDividendCredit, calculateMedicalSupplement } from './credit-formulas';
import type { Family, Filer } from './family';
import { Ledger } from './ledger';
import { calculateAdditionalTax } from './minimum-tax';
import type { TuitionUse } from './tax-return';
import { postWorkersBenefit } from './workers-benefit';

/** One government's tax and refundable credits for one adult. */
export interface Assessment {
  tax: Ledger;
  refundable: Ledger;
  tuition: TuitionUse;
}

export function assessFederalTax(family: Family, filer: Filer, basic: BasicTax): Assessment {
  const { donations, topUpCredit, dividendCredit, minimumTax, quebecAbatement, medicalSupplement } = federalTaxTable;
  const { taxpayer } = filer;
  const tax = basic.ledger;

  const firstTierDonationCredit = donations.firstRate * Math.min(basic.claimedDonations, toCents(donations.firstTier));
  tax.deduct('topUpCredit', applyRateAbove(basic.personalCredits + firstTierDonationCredit, topUpCredit));
  tax.deduct('dividendCredit', calculateDividendCredit(dividendCredit, taxpayer));
  tax.add('minimumTax', calculateAdditionalTax(minimumTax, taxpayer, filer.income, basic));
  if (family.household.province === 'QC') tax.deduct('abatement', applyRate(quebecAbatement.rate, tax.total));

  const refundable = new Ledger(family.round);
  refundable.add(
    'medicalSupplement',
    calculateMedicalSupplement(medicalSupplement, taxpayer, basic.medicalAmount, family.netIncome),
  );
  postWorkersBenefit(refundable, family, filer);
  return { tax, refundable, tuition: basic.tuition };
}
