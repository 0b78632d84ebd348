// Tax by bracket less non-refundable credits: the steps that the federal return and every form 428 share.
import { federalTaxTable } from '@/rates/federal-tax';
import type { CreditRates } from '@/rates/provincial-tax';

import {
  applyBrackets,
  applyPhaseOut,
  applyRate,
  createAmount,
  createTerm,
  type Derivation,
  ZERO_DERIVATION,
} from '../derivation';
import { toCents } from '../money';
import { calculateDonationCredit, calculateMedicalAmount } from './credit-formulas';
import { countDisabledChildren, countOtherChildren, type Family, type Filer, mapAdults, selectAdult } from './family';
import { Ledger } from './ledger';
import type { LineId } from './line-ids';
import { type CreditAmount, listPersonalAmounts } from './personal-amounts';
import { getMedicalThreshold, isSenior } from './rules';
import type { TuitionUse } from './tax-return';
import { allocateTuition, getCurrentTuitionAmount } from './tuition';

export interface BasicTax {
  ledger: Ledger;
  /** The credit on all amounts but donations, whether or not there was tax to use it. */
  personalCredits: number;
  claimedDonations: number;
  donationCredit: number;
  medicalAmount: number;
  tuition: TuitionUse;
}

interface SpouseTransfer {
  amount: number;
  includesAgeAmount: boolean;
  includesDisabilityAmount: boolean;
}

const TRANSFERABLE_IDS: readonly LineId[] = [
  'ageCredit',
  'seniorSupplementCredit',
  'pensionCredit',
  'disabilityCredit',
];

function sumCreditAmounts(amounts: readonly CreditAmount[], ids?: readonly LineId[]): number {
  let total = 0;
  for (const { id, value } of amounts) {
    if (!ids || ids.includes(id)) total += value.amount;
  }
  return total;
}

type OwnClaims = ReturnType<typeof calculateOwnClaims>;

function calculateOwnClaims(rates: CreditRates, family: Family, filer: Filer) {
  const { taxpayer } = filer;
  const bracketTax = applyBrackets(filer.taxableIncome, rates.tax.brackets);
  const amounts = listPersonalAmounts(rates, family, filer);
  // The total of credit amounts that brings tax to zero. In the first bracket it equals taxable income.
  const amountsNeeded = bracketTax.amount / rates.tax.creditRate;
  const carried = rates === federalTaxTable ? taxpayer.tuitionCarriedForward : taxpayer.provincialTuitionCarriedForward;
  const tuition = allocateTuition(
    {
      current: getCurrentTuitionAmount(rates, taxpayer),
      carried: carried ?? 0,
      needed: amountsNeeded - sumCreditAmounts(amounts),
    },
    family.round,
  );
  return { filer, bracketTax, amounts, amountsNeeded, tuition };
}

/** Schedule 2: the spouse's transferable amounts, less the income that their other amounts leave uncovered. */
function calculateSpouseTransfer(rates: CreditRates, spouseClaims: OwnClaims): SpouseTransfer {
  const { filer: spouse, amounts, amountsNeeded, tuition } = spouseClaims;
  const childAmount = rates.childAmount?.isTransferable ? sumCreditAmounts(amounts, ['childCredit']) : 0;
  const transferable = sumCreditAmounts(amounts, TRANSFERABLE_IDS) + childAmount + tuition.transferable;
  const uncovered = Math.max(
    0,
    amountsNeeded - sumCreditAmounts(amounts, ['basicCredit', 'payrollCredits']) - tuition.used,
  );
  const amount = Math.max(0, transferable - uncovered);
  return {
    amount,
    includesAgeAmount: sumCreditAmounts(amounts, ['ageCredit']) > uncovered,
    includesDisabilityAmount: spouse.taxpayer.hasDisability === true && amount > tuition.transferable,
  };
}

/** Schedule MB428-A. Only the spouse with the higher net income counts dependants. */
function calculateFamilyTaxBenefit(
  { familyTaxBenefit: rule }: CreditRates,
  family: Family,
  filer: Filer,
  claims: { amounts: readonly CreditAmount[]; transfer?: SpouseTransfer },
): Derivation {
  if (!rule) return ZERO_DERIVATION;
  const countClaims = (...conditions: (boolean | undefined)[]) => conditions.filter(Boolean).length;
  const forPartner = sumCreditAmounts(claims.amounts, ['spouseCredit', 'dependantCredit']) > 0 ? rule.partner : 0;
  const forAdults =
    rule.perSenior * countClaims(isSenior(filer.taxpayer), claims.transfer?.includesAgeAmount) +
    rule.perDisability * countClaims(filer.taxpayer.hasDisability, claims.transfer?.includesDisabilityAmount);
  const forChildren =
    filer === selectAdult(family.filers, (adult) => adult.netIncome)
      ? rule.perChild * countOtherChildren(family, rule.childUnderAge) +
        rule.perDisability * countDisabledChildren(family)
      : 0;
  const fullAmount = createTerm('fullAmount', toCents(rule.basic + forPartner + forAdults + forChildren));
  return applyPhaseOut(fullAmount, filer.netIncome, { threshold: 0, reductionRate: rule.reductionRate });
}

function calculateBasicTax(rates: CreditRates, family: Family, claims: OwnClaims, spouseClaims?: OwnClaims): BasicTax {
  const { filer, bracketTax, tuition } = claims;
  const { taxpayer, netIncome } = filer;
  const medical = calculateMedicalAmount(
    filer.medicalExpenses,
    getMedicalThreshold(rates.medical, netIncome, family.round),
  );
  const transfer = spouseClaims && calculateSpouseTransfer(rates, spouseClaims);
  const amounts = claims.amounts.slice();
  amounts.push(
    { id: 'tuitionCredit', value: createAmount(tuition.used) },
    { id: 'studentLoanCredit', value: createAmount(taxpayer.studentLoanInterest ?? 0) },
    {
      id: 'childTuitionCredit',
      value: createAmount(rates.tuition.creditsCurrentFees ? (taxpayer.tuitionFromChild ?? 0) : 0),
    },
    { id: 'spouseTransfer', value: createAmount(transfer?.amount ?? 0) },
    { id: 'familyTaxBenefit', value: calculateFamilyTaxBenefit(rates, family, filer, { amounts, transfer }) },
    { id: 'medicalCredit', value: medical },
  );
  const claimedDonations = Math.min(taxpayer.donations ?? 0, netIncome * federalTaxTable.donationLimit.netIncomeShare);
  const donationCredit = calculateDonationCredit(rates.donations, claimedDonations, filer.taxableIncome);

  const ledger = new Ledger(family.round);
  ledger.add('bracketTax', bracketTax);
  for (const { id, value } of amounts) {
    if (value.amount > 0) ledger.deduct(id, applyRate(rates.tax.creditRate, value));
  }
  ledger.deduct('donationCredit', donationCredit);

  return {
    ledger,
    personalCredits: sumCreditAmounts(amounts) * rates.tax.creditRate,
    claimedDonations,
    donationCredit: donationCredit.amount,
    medicalAmount: medical.amount,
    tuition,
  };
}

/** Calculates each adult's own claims once, since the spouse's transfer needs them too. */
export function createBasicTaxCalculator(rates: CreditRates, family: Family): (filer: Filer) => BasicTax {
  const [person, spouse] = mapAdults(family.filers, (filer) => calculateOwnClaims(rates, family, filer));
  return (filer) =>
    filer === spouse?.filer
      ? calculateBasicTax(rates, family, spouse, person)
      : calculateBasicTax(rates, family, person, spouse);
}
