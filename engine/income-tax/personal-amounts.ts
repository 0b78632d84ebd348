// The credit amounts of T1 lines 30000 to 31800, and their provincial counterparts.
import { federalTaxTable } from '@/rates/federal-tax';
import type { CreditRates } from '@/rates/provincial-tax';

import {
  applyPhaseOut,
  createAmount,
  createTerm,
  type Derivation,
  sumDerivations,
  ZERO_DERIVATION,
} from '../derivation';
import { getRatio, toCents } from '../money';
import {
  countChildrenUnder,
  countOtherChildren,
  type Family,
  type Filer,
  findSpouse,
  hasEligibleDependant,
  selectAdult,
} from './family';
import { getPensionSplit } from './income-lines';
import type { LineId } from './line-ids';
import { getEligiblePensionIncome, isSenior } from './rules';

/** An amount that earns a credit at the jurisdiction's credit rate. */
export interface CreditAmount {
  id: LineId;
  value: Derivation;
}

export function calculateBasicAmount(
  { max, phaseOut }: Pick<CreditRates['basicAmount'], 'max' | 'phaseOut'>,
  netIncome: number,
): Derivation {
  if (!phaseOut || netIncome <= toCents(phaseOut.from)) return createAmount(toCents(max));
  const lostShare = Math.min(1, (netIncome - toCents(phaseOut.from)) / toCents(phaseOut.to - phaseOut.from));
  return reduceForIncome(toCents(max), lostShare * toCents(max - phaseOut.min));
}

function reduceForIncome(fullAmount: number, reduction: number): Derivation {
  if (reduction <= 0) return createAmount(fullAmount);
  if (reduction >= fullAmount) return ZERO_DERIVATION;
  return sumDerivations([createTerm('fullAmount', fullAmount), createTerm('incomeReduction', -reduction)]);
}

function calculateSpouseAmount(
  { spouseAmount }: CreditRates,
  basicAmount: number,
  dependantIncome: number,
): Derivation {
  if (spouseAmount.followsBasicAmount) return reduceForIncome(basicAmount, dependantIncome);
  const ignoredIncome = toCents(spouseAmount.zeroAtIncome - spouseAmount.max);
  return reduceForIncome(toCents(spouseAmount.max), dependantIncome - ignoredIncome);
}

function calculatePayrollAmount({ employmentAmount }: CreditRates, { taxpayer, contributions }: Filer): Derivation {
  return sumDerivations([
    createTerm('basePensionPlan', contributions.cppCreditAmount),
    createTerm('eiPremiums', contributions.ei.amount),
    createTerm('qpipPremiums', contributions.qpipCreditAmount),
    createTerm('employmentAmount', Math.min(toCents(employmentAmount?.max ?? 0), taxpayer.employmentIncome ?? 0)),
  ]);
}

/** Split RRIF income qualifies only when the spouse who receives it is a senior too. */
function getQualifyingPension({ taxpayer }: Filer, spouse: Filer | undefined): number {
  const ownPension = getEligiblePensionIncome(taxpayer);
  if (!spouse) return ownPension;
  const qualifyingShare = isSenior(taxpayer)
    ? 1
    : getRatio(spouse.taxpayer.pensionIncome ?? 0, getEligiblePensionIncome(spouse.taxpayer));
  return ownPension - getPensionSplit(taxpayer) + qualifyingShare * getPensionSplit(spouse.taxpayer);
}

function listDisabledChildAmounts(
  { disabilityAmount, childDisability }: CreditRates,
  { children, household }: Family,
): CreditAmount[] {
  const disabledChildren = children.filter(({ hasDisability }) => hasDisability);
  const baseAmount = disabledChildren.length * toCents(disabilityAmount.amount);
  if (!childDisability) return [{ id: 'childDisabilityCredit', value: createAmount(baseAmount) }];

  const minorCount = disabledChildren.filter(({ age }) => age < federalTaxTable.ages.adult).length;
  // Expenses are not entered by child, so each child is given an equal share.
  const careExpenses = (household.childCareExpenses ?? 0) / children.length;
  const supplement = Math.max(
    0,
    toCents(childDisability.supplement) - Math.max(0, careExpenses - toCents(childDisability.careThreshold)),
  );
  return [
    { id: 'caregiverCredit', value: createAmount(minorCount * toCents(childDisability.caregiverAmount)) },
    { id: 'childDisabilityCredit', value: createAmount(baseAmount + minorCount * supplement) },
  ];
}

function listChildAmounts(rates: CreditRates, family: Family, filer: Filer): CreditAmount[] {
  const { childAmount, childCareAmount } = rates;
  const amounts =
    filer === selectAdult(family.filers, (adult) => adult.taxableIncome) ? listDisabledChildAmounts(rates, family) : [];
  if (childAmount && filer === selectAdult(family.filers, (adult) => -adult.netIncome)) {
    const countChildren = childAmount.excludesEligibleDependant ? countOtherChildren : countChildrenUnder;
    amounts.push({
      id: 'childCredit',
      value: createAmount(countChildren(family, childAmount.underAge) * toCents(childAmount.perChild)),
    });
  }
  if (childCareAmount) {
    amounts.push({
      id: 'childCareAmountCredit',
      value: createAmount(filer.childCareDeduction * childCareAmount.shareOfDeduction),
    });
  }
  return amounts;
}

export function listPersonalAmounts(rates: CreditRates, family: Family, filer: Filer): CreditAmount[] {
  const { taxpayer, netIncome } = filer;
  const spouse = findSpouse(family, filer);
  const basic = calculateBasicAmount(rates.basicAmount, netIncome);
  const amounts: CreditAmount[] = [];
  const addCreditAmount = (id: LineId, value: Derivation) => amounts.push({ id, value });

  addCreditAmount('basicCredit', basic);
  if (isSenior(taxpayer)) {
    addCreditAmount(
      'ageCredit',
      applyPhaseOut(createTerm('ageAmount', toCents(rates.ageAmount.max)), netIncome, rates.ageAmount),
    );
    addCreditAmount('seniorSupplementCredit', createAmount(toCents(rates.seniorSupplement?.amount ?? 0)));
  }
  // Only one spouse may claim the other.
  if (spouse && filer === selectAdult(family.filers, (adult) => adult.netIncome)) {
    addCreditAmount('spouseCredit', calculateSpouseAmount(rates, basic.amount, spouse.netIncome));
  }
  if (hasEligibleDependant(family)) addCreditAmount('dependantCredit', calculateSpouseAmount(rates, basic.amount, 0));
  addCreditAmount('payrollCredits', calculatePayrollAmount(rates, filer));
  if (taxpayer.isFirstHomeBuyer)
    addCreditAmount('homeBuyersCredit', createAmount(toCents(rates.homeBuyersAmount?.max ?? 0)));
  addCreditAmount(
    'pensionCredit',
    createAmount(Math.min(getQualifyingPension(filer, spouse), toCents(rates.pensionAmount.max))),
  );
  if (taxpayer.hasDisability) addCreditAmount('disabilityCredit', createAmount(toCents(rates.disabilityAmount.amount)));
  return family.children.length > 0 ? amounts.concat(listChildAmounts(rates, family, filer)) : amounts;
}
