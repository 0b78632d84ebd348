import { isRejection, type Notice, type Rejection, rejectInput, type ValuesOf } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import { calculateReturn, type Household, type Taxpayer } from '@/engine/income-tax';
import { type Cents, subtractCents, ZERO_CENTS } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { getFullAnnualOas } from '@/engine/retirement/oas';
import { getClawbackIncome } from '@/engine/retirement/oas-clawback';
import type { Couple } from '@/engine/retirement/pension-splitting';
import { asMoney, asShortMoney, type Figure } from '@/lib/figure';
import { householdMessages } from '@/locales/calculators/retirement/household';

import type { retireeInputs, SpouseKeyed } from './household-inputs';

type RetireeValues = Omit<ValuesOf<typeof retireeInputs>, 'otherIncome'>;

export interface HouseholdValues extends RetireeValues, SpouseKeyed<RetireeValues> {
  province: ProvinceCode;
  hasDrugPlan: boolean;
  otherIncome?: Cents;
  spouseOtherIncome?: Cents;
}

/** What blank OAS fields stand for, as `estimatedInputs`. */
export function getEstimatedOas({ age, spouseAge }: HouseholdValues): Record<string, Figure> {
  return { oasReceived: asMoney(getFullAnnualOas(age)), spouseOasReceived: asMoney(getFullAnnualOas(spouseAge)) };
}

export function createNetIncomeNotices({ netIncome, spouseNetIncome }: HouseholdValues): Notice[] {
  return netIncome > 0 || spouseNetIncome > 0
    ? [{ tone: 'info', message: householdMessages.fixedNetIncomeNotice }]
    : [];
}

export function createSingleHousehold(values: HouseholdValues): Household | Rejection {
  const person = createTaxpayer(values, 'netIncome');
  return isRejection(person) ? person : { province: values.province, person };
}

export function createCouple(values: HouseholdValues): Couple | Rejection {
  const household = createSingleHousehold(values);
  if (isRejection(household)) return household;
  const spouse = createTaxpayer(getSpouseValues(values), 'spouseNetIncome');
  return isRejection(spouse) ? spouse : { ...household, spouse };
}

function getSpouseValues(values: HouseholdValues): HouseholdValues {
  return {
    ...values,
    age: values.spouseAge,
    oasReceived: values.spouseOasReceived,
    cppBenefits: values.spouseCppBenefits,
    pensionIncome: values.spousePensionIncome,
    rrifIncome: values.spouseRrifIncome,
    employmentIncome: values.spouseEmploymentIncome,
    eligibleDividends: values.spouseEligibleDividends,
    capitalGains: values.spouseCapitalGains,
    gisBenefits: values.spouseGisBenefits,
    otherIncome: values.spouseOtherIncome,
    netIncome: values.spouseNetIncome,
  };
}

/** When `netIncome` is given, the part that the listed sources do not explain becomes other income. */
function createTaxpayer(values: HouseholdValues, netIncomeKey: string): Taxpayer | Rejection {
  const { province, age, netIncome } = values;
  const taxpayer: Taxpayer = {
    age,
    oasPension: values.oasReceived ?? getFullAnnualOas(age),
    cppBenefits: values.cppBenefits,
    pensionIncome: values.pensionIncome,
    rrifIncome: values.rrifIncome,
    employmentIncome: values.employmentIncome,
    eligibleDividends: values.eligibleDividends,
    capitalGains: values.capitalGains,
    gisBenefits: values.gisBenefits,
    drugPlanMonths: values.hasDrugPlan ? MONTHS_PER_YEAR : 0,
  };
  if (netIncome === 0) return { ...taxpayer, otherIncome: values.otherIncome ?? ZERO_CENTS };

  const listedIncome = getClawbackIncome(calculateReturn({ province, person: taxpayer }).person);
  if (listedIncome > netIncome) {
    return rejectInput(netIncomeKey, householdMessages.netIncomeTooLow({ amount: asShortMoney(listedIncome) }));
  }
  return { ...taxpayer, otherIncome: subtractCents(netIncome, listedIncome) };
}
