import { quebecTaxTable as rates } from '@/rates/quebec-tax';

import { applyBrackets, applyRate, type Derivation, type Rounder, ZERO_DERIVATION } from '../../derivation';
import { toCents } from '../../money';
import { sumBy } from '../../numbers';
import { calculateDividendCredit, calculateDonationCredit, calculateWorkCredit } from '../credit-formulas';
import { type Adults, mapAdults, selectAdult } from '../family';
import type { Assessment } from '../federal-tax';
import type { Taxpayer } from '../household';
import { Ledger } from '../ledger';
import type { LineId } from '../line-ids';
import { calculateAdditionalTax } from '../minimum-tax';
import { getWorkIncome } from '../rules';
import type { TuitionUse } from '../tax-return';
import { NO_TUITION } from '../tuition';
import { getQuebecTaxpayer, type QuebecFamily, type QuebecFiler } from './family';
import { calculateFamilyMedicalAmount, calculateScheduleBAmount } from './family-amounts';
import { postQuebecRefundable } from './refundable';

const NON_TRANSFERABLE_IDS: readonly LineId[] = ['careerExtensionCredit', 'homeBuyersCredit'];

function calculateCareerExtensionCredit(filer: QuebecFiler): Derivation {
  const taxpayer = getQuebecTaxpayer(filer);
  if ((taxpayer.age ?? 0) < rates.careerExtension.minimumAge) return ZERO_DERIVATION;
  const excludedPay = taxpayer.hasRelatedEmployer ? (taxpayer.employmentIncome ?? 0) : 0;
  return calculateWorkCredit(
    rates.careerExtension,
    getWorkIncome(taxpayer) - excludedPay,
    filer.quebec.income.net.total,
  );
}

/** The spouse with the higher taxable income claims the household's amounts. */
function listCredits(family: QuebecFamily, filer: QuebecFiler): { id: LineId; value: Derivation }[] {
  const { taxpayer } = filer;
  const { creditRate } = rates.tax;
  const isClaimant = filer === selectAdult(family.filers, ({ quebec }) => quebec.income.taxable.total);
  return [
    { id: 'basicCredit', value: applyRate(creditRate, toCents(rates.basicAmount.max)) },
    { id: 'scheduleBCredit', value: applyRate(creditRate, isClaimant ? calculateScheduleBAmount(family) : 0) },
    {
      id: 'disabilityCredit',
      value: applyRate(creditRate, taxpayer.hasDisability ? toCents(rates.disabilityAmount.amount) : 0),
    },
    { id: 'careerExtensionCredit', value: calculateCareerExtensionCredit(filer) },
    {
      id: 'homeBuyersCredit',
      value: applyRate(creditRate, taxpayer.isFirstHomeBuyer ? toCents(rates.homeBuyersAmount.max) : 0),
    },
    {
      id: 'medicalCredit',
      value: applyRate(rates.medical.rate, isClaimant ? calculateFamilyMedicalAmount(family) : 0),
    },
    { id: 'studentLoanCredit', value: applyRate(rates.studentLoanInterest.rate, taxpayer.studentLoanInterest ?? 0) },
    {
      id: 'donationCredit',
      value: calculateDonationCredit(rates.donations, taxpayer.donations ?? 0, filer.quebec.income.taxable.total),
    },
    { id: 'unionDuesCredit', value: applyRate(rates.unionDues.rate, taxpayer.unionDues ?? 0) },
    { id: 'childTuitionCredit', value: applyRate(rates.tuition.rate, taxpayer.tuitionFromChild ?? 0) },
    { id: 'dividendCredit', value: calculateDividendCredit(rates.dividendCredit, taxpayer) },
  ];
}

/** Schedule T. This year's fees are used first, and a parent may claim the rest of them. */
function postTuitionCredit(tax: Ledger, taxpayer: Taxpayer, round: Rounder): TuitionUse {
  const { tuition = 0, provincialTuitionCarriedForward = 0 } = taxpayer;
  const current = tuition > toCents(rates.tuition.feesMustExceed) ? tuition : 0;
  const available = current + provincialTuitionCarriedForward;
  if (available === 0) return NO_TUITION;
  const used = round(Math.min(available, tax.total / rates.tuition.rate));
  tax.deduct('tuitionCredit', applyRate(rates.tuition.rate, used));
  return { used, transferable: round(Math.max(0, current - used)), unused: round(available - used) };
}

function calculateOwnTax(family: QuebecFamily, filer: QuebecFiler) {
  const tax = new Ledger(family.round);
  tax.add('bracketTax', applyBrackets(filer.quebec.income.taxable.total, rates.tax.brackets));
  const credits = listCredits(family, filer).filter(({ value }) => value.amount > 0);
  let unusedCredits = 0;
  for (const { id, value } of credits) {
    const used = tax.deduct(id, value);
    if (!NON_TRANSFERABLE_IDS.includes(id)) unusedCredits += family.round(value.amount) - used;
  }
  return { filer, tax, credits, unusedCredits, tuition: postTuitionCredit(tax, filer.taxpayer, family.round) };
}

export function assessQuebecTax(family: QuebecFamily): Adults<{ filer: QuebecFiler; provincial: Assessment }> {
  const drafts = mapAdults(family.filers, (filer) => calculateOwnTax(family, filer));
  return mapAdults(drafts, ({ filer, tax, credits, tuition }, spouse) => {
    tax.deduct('spouseTransfer', spouse?.unusedCredits);

    const donationCredit = sumBy(credits, ({ id, value }) => (id === 'donationCredit' ? value.amount : 0));
    const personalCredits =
      sumBy(credits, ({ id, value }) => (id === 'dividendCredit' ? 0 : value.amount)) - donationCredit;
    tax.add(
      'minimumTax',
      calculateAdditionalTax(rates.minimumTax, filer.taxpayer, filer.quebec.income, {
        ledger: tax,
        personalCredits,
        donationCredit,
      }),
    );

    const refundable = new Ledger(family.round);
    if (filer === family.filers[0]) postQuebecRefundable(refundable, family);
    return { filer, provincial: { tax, refundable, tuition } };
  });
}
