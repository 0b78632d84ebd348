import type { ProvinceCode } from '@/constants/provinces';

import { getCalendarYear, type IsoDate } from '../dates';
import { addAmounts, compareReturns } from '../income-tax';
import { addCents, type Cents, multiplyCents, sumAmounts } from '../money';
import { WEEKS_PER_YEAR } from '../periods';
import { countWeeksLeftInYear } from './ei-claim';
import { type Family, type LeavePlan, listWeeklyPayments, type Parent } from './parental-leave';

const PARENTS: readonly Parent[] = ['first', 'second'];

/** One parent's benefits in one calendar year, and what they add to that parent's return. */
export interface LeaveYear {
  parent: Parent;
  year: number;
  benefits: Cents;
  tax: Cents;
}

/** Refundable credits are left out, because they depend on the whole family's situation. */
function calculateBenefitTax(province: ProvinceCode, employmentIncome: Cents, benefits: Cents): Cents {
  const household = { province, person: { employmentIncome } };
  const { change } = compareReturns(household, addAmounts(household, { eiOtherBenefits: benefits }));
  return addCents(change.totalTax, change.healthFund);
}

/** The plan's weeks run consecutively from `startDate`, and each parent earns full pay in all other weeks. */
export function listLeaveYears(
  plan: LeavePlan,
  family: Family,
  province: ProvinceCode,
  startDate: IsoDate,
): LeaveYear[] {
  const firstYear = getCalendarYear(startDate);
  const elapsedWeeks = WEEKS_PER_YEAR - countWeeksLeftInYear(startDate);
  const payments = listWeeklyPayments(plan).map((payment, index) => ({
    ...payment,
    year: firstYear + Math.floor((elapsedWeeks + index) / WEEKS_PER_YEAR),
  }));
  const years = [...new Set(payments.map(({ year }) => year))];

  return PARENTS.flatMap((parent) =>
    years.flatMap((year) => {
      const ownPayments = payments.filter((payment) => payment.parent === parent && payment.year === year);
      if (ownPayments.length === 0) return [];
      const benefits = sumAmounts(ownPayments);
      const pay = multiplyCents(family.annualEarnings[parent], 1 - ownPayments.length / WEEKS_PER_YEAR);
      return [{ parent, year, benefits, tax: calculateBenefitTax(province, pay, benefits) }];
    }),
  );
}
