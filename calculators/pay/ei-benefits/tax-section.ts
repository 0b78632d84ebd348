import type { Section } from '@/calculators/model';
import { createProductStep, createWorkingOption } from '@/calculators/pay/shared/lines';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { getCalendarYear } from '@/engine/dates';
import { countWeeksLeftInYear } from '@/engine/employment-benefits/ei-claim';
import { addAmounts, compareReturns } from '@/engine/income-tax';
import { type Cents, multiplyCents, roundToCents, subtractCents } from '@/engine/money';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asDuration, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/ei-benefits';

import type { EiBenefitValues } from './inputs';

interface Payments {
  weeklyPayment: Cents;
  weeks: number;
  waitingWeeks: number;
  /** In unrounded cents. */
  usualWeeklyEarnings: number;
}

/** The tax on the benefits that fall in the year the claim starts, and the other income that it assumes. */
export function createTaxSection(
  values: EiBenefitValues,
  payments: Payments,
): { section: Section; otherIncome: Cents } {
  const { claimDate, province, earningsOnClaim } = values;
  const { weeklyPayment, usualWeeklyEarnings } = payments;
  const year = getCalendarYear(claimDate);
  const weeks = Math.max(0, Math.min(payments.weeks, countWeeksLeftInYear(claimDate) - payments.waitingWeeks));
  const benefits = multiplyCents(weeklyPayment, weeks);
  const otherIncome =
    values.otherIncome ?? roundToCents(usualWeeklyEarnings * (WEEKS_PER_YEAR - weeks) + earningsOnClaim * weeks);

  const household = { province, person: { employmentIncome: otherIncome } };
  const benefitKey = values.hadEarlierClaim ? 'eiRegularBenefits' : 'eiOtherBenefits';
  const comparison = compareReturns(household, addAmounts(household, { [benefitKey]: benefits }));
  const section: Section = {
    title: messages.taxSection({ year }),
    lines: [
      createMoneyLine(
        messages,
        'benefitsInYear',
        benefits,
        createWorkingOption(createProductStep(asDuration(weeks, 'weeks'), weeklyPayment, benefits)),
      ),
      ...createDifferenceLines(comparison, { direction: 'cost', role: 'subtract' }),
      createMoneyLine(payMessages, 'afterTax', subtractCents(benefits, comparison.change.netCharges), {
        role: 'total',
      }),
    ],
    note: messages.taxNote({ income: asShortMoney(otherIncome), year: PAYROLL_YEAR }),
  };
  return { section, otherIncome };
}
