import { createRateStep, defineCalculator, type Line, rejectInput } from '@/calculators/model';
import { createQuotientStep, createWorkingOption } from '@/calculators/pay/shared/lines';
import {
  asHours,
  createPaidHoursLine,
  getInJurisdiction,
  getJurisdiction,
  getRuleDate,
} from '@/calculators/pay/shared/standards';
import { createPayChangeLines } from '@/calculators/pay/shared/take-home-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { calculateHolidayPay, type DayPay, getHolidayPayRule } from '@/engine/employment-standards/holiday-pay';
import { addCents, type Cents, multiplyCents } from '@/engine/money';
import { calculateExtraPay, createJob, PAYROLL_YEAR } from '@/engine/payroll';
import { DAYS_PER_WEEK, WEEKS_PER_YEAR, WORKDAYS_PER_WEEK } from '@/engine/periods';
import { asMoney, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/holiday-pay';
import { standardsMessages } from '@/locales/calculators/pay/standards';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import type { HolidayPayRule } from '@/rates/employment-standards';

import { getLookbackDays, holidayPayInputs, type HolidayPayValues } from './inputs';

export const holidayPay = defineCalculator({
  id: 'holiday-pay',
  inputs: holidayPayInputs,
  compute(values) {
    const { hoursWorked, daysWorked } = values;
    const jurisdiction = getJurisdiction(values);
    const rule = getHolidayPayRule(jurisdiction, getRuleDate(values.formerRule));
    if (daysWorked > rule.lookbackDays)
      return rejectInput('daysWorked', messages.tooManyDays({ days: rule.lookbackDays }));
    const pay = calculateHolidayPay(rule, {
      hourlyRate: values.hourlyRate,
      normalDayHours: values.steadyHours ? values.normalDayHours : null,
      lookbackWages: addCents(values.wages, values.overtimePay),
      lookbackDaysWorked: daysWorked,
      isPaidByCommission: values.paidByCommission,
      hoursWorkedOnHoliday: hoursWorked,
    });

    const salary = values.salary ?? estimateSalary(rule, values, pay.dayPay);
    const change = calculateExtraPay(createJob({ province: values.province, salary }), pay.total);

    const afterTaxLine = createMoneyLine(payMessages, 'afterTax', change.netChange, { role: 'total' });
    const inJurisdiction = getInJurisdiction(jurisdiction);
    const totalLine = createMoneyLine(messages, 'total', pay.total, { role: 'total' });
    const isReplacedByPremium = pay.holidayPay !== pay.dayPay.amount;
    const holidayPayLine = isReplacedByPremium
      ? createMoneyLine(messages, 'holidayPay', pay.holidayPay, { note: messages.replacedByPremium })
      : createDayPayLine(pay.dayPay);
    return {
      headline: totalLine,
      summary:
        hoursWorked > 0
          ? messages.workedSummary({ hours: asHours(hoursWorked), inJurisdiction, dayOff: asMoney(pay.dayPay.amount) })
          : messages.dayOffSummary({ inJurisdiction }),
      sideFigures: [afterTaxLine],
      badge: standardsMessages.rulesBadge({ year: PAYROLL_YEAR }),
      notices: listWageInstructions(rule).map((message) => ({ tone: 'info', message })),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            holidayPayLine,
            createPaidHoursLine('workedPay', messages.workedPay, pay.worked),
            createPaidHoursLine('doubleTimePay', standardsMessages.doubleTime, pay.doubleTime),
            totalLine,
            ...createPayChangeLines(change),
            afterTaxLine,
          ],
        },
      ],
      links: [
        {
          calculatorId: 'holidays',
          values: { province: values.province, federallyRegulated: values.federallyRegulated },
        },
      ],
      assumptions: [
        ...describeEligibility(rule),
        messages.substituteDayAssumption,
        standardsMessages.minimumsAssumption,
        messages.taxAssumption({ salary: asShortMoney(salary), year: PAYROLL_YEAR }),
      ],
      estimatedInputs: { salary: asShortMoney(salary) },
    };
  },
});

/** A year of normal five-day weeks, or of the look-back period's wages. */
function estimateSalary(rule: HolidayPayRule, values: HolidayPayValues, dayPay: DayPay): Cents {
  if (dayPay.method === 'normalDay') return multiplyCents(dayPay.amount, WORKDAYS_PER_WEEK * WEEKS_PER_YEAR);
  return multiplyCents(dayPay.wages, (DAYS_PER_WEEK * WEEKS_PER_YEAR) / getLookbackDays(rule, values.paidByCommission));
}

function createDayPayLine(dayPay: DayPay): Line {
  const note = messages[dayPay.method];
  if (dayPay.method === 'normalDay') return { ...createPaidHoursLine('holidayPay', messages.holidayPay, dayPay), note };
  const { wages, amount } = dayPay;
  const step =
    dayPay.method === 'share'
      ? createRateStep(dayPay.share, wages, amount)
      : createQuotientStep(wages, dayPay.divisor, amount);
  return createMoneyLine(messages, 'holidayPay', amount, { note, ...createWorkingOption(step) });
}

function listWageInstructions({ endsBeforeHolidayWeek, includesVacationPay }: HolidayPayRule): Message[] {
  return [
    ...(endsBeforeHolidayWeek ? [messages.endsBeforeHolidayWeek] : []),
    ...(includesVacationPay ? [messages.includesVacationPay] : []),
  ];
}

function describeEligibility({ eligibility }: HolidayPayRule): Message[] {
  const { daysEmployed, daysWorkedInYear, daysPaid, usualWeekday, requiredAdjacentShifts } = eligibility;
  return [
    ...(daysEmployed ? [messages.needsDaysEmployed({ days: daysEmployed })] : []),
    ...(daysWorkedInYear ? [messages.needsDaysWorked({ days: daysWorkedInYear })] : []),
    ...(daysPaid ? [messages.needsDaysPaid({ days: daysPaid.count, outOf: daysPaid.outOf })] : []),
    ...(usualWeekday ? [messages.needsUsualWeekday(usualWeekday)] : []),
    ...(requiredAdjacentShifts > 0
      ? [requiredAdjacentShifts === 1 ? messages.needsEitherShift : messages.needsBothShifts]
      : []),
  ];
}
