import type { Link } from '@/calculators/model';
import { getLineAmount, type HouseholdReturn, type LineId, type ReturnPart, type TaxReturn } from '@/engine/income-tax';
import { getFederalInstalmentThreshold } from '@/engine/instalments';
import { addCents, type Cents, floorAtZero, getExcess, sumCents, toCents, ZERO_CENTS } from '@/engine/money';
import { messages } from '@/locales/calculators/tax/tax-return';
import { filingTable } from '@/rates/filing';

import type { ReturnValues } from './shared/read-household';

/** Paid by instalments, but outside the test that decides whether instalments are due. */
const CONTRIBUTION_LINE_IDS: readonly LineId[] = ['cppPayable', 'qpipPayable', 'healthFund', 'drugPremium'];

function sumContributions(balance: ReturnPart): Cents {
  return sumCents(CONTRIBUTION_LINE_IDS.map((id) => getLineAmount(balance, id)));
}

function getNetTaxOwing(balance: ReturnPart): Cents {
  return getExcess(addCents(balance.total, getLineAmount(balance, 'instalments')), sumContributions(balance));
}

function listInstalmentLinks({ province, balance, quebec }: TaxReturn): Link[] {
  const owingTaxYear = getNetTaxOwing(balance);
  const quebecOwingTaxYear = quebec ? getNetTaxOwing(quebec.balance) : ZERO_CENTS;
  const exceedsThreshold =
    owingTaxYear > getFederalInstalmentThreshold(province) ||
    quebecOwingTaxYear > toCents(filingTable.quebec.instalmentThreshold);
  const values = {
    province,
    owingTaxYear,
    quebecOwingTaxYear,
    cppPayableTaxYear: sumContributions(quebec?.balance ?? balance),
  };
  return exceedsThreshold ? [{ calculatorId: 'tax-instalments', values }] : [];
}

function listLateFilingLinks({ province, balance, quebec }: TaxReturn, selfEmployed: boolean): Link[] {
  const values = {
    province,
    selfEmployed,
    balance: floorAtZero(balance.total),
    quebecBalance: floorAtZero(quebec?.balance.total ?? ZERO_CENTS),
  };
  return values.balance > 0 || values.quebecBalance > 0 ? [{ calculatorId: 'late-filing', values }] : [];
}

function createRrspLink(returnValues: ReturnValues, clearingContribution: Cents | null): Link {
  const values = { ...returnValues, hasChildDetails: returnValues.children.length > 0 };
  if (clearingContribution === null) return { calculatorId: 'rrsp-tax-savings', values };
  return {
    calculatorId: 'rrsp-tax-savings',
    // Children from the profile would change the balance that `clearingContribution` clears.
    values: { ...values, contribution: clearingContribution, childrenUnder6: 0, children6To17: 0 },
    label: messages.clearWithRrsp,
  };
}

export function hasSelfEmployment(values: ReturnValues): boolean {
  return values.selfEmploymentIncome !== 0 || values.spouseSelfEmploymentIncome !== 0;
}

export function createReturnLinks(
  values: ReturnValues,
  { person }: HouseholdReturn,
  clearingContribution: Cents | null,
): Link[] {
  return [
    createRrspLink(values, clearingContribution),
    ...listInstalmentLinks(person),
    ...listLateFilingLinks(person, hasSelfEmployment(values)),
    { calculatorId: 'marginal-rate', values: { province: values.province, taxableIncome: person.taxableIncome } },
  ];
}
