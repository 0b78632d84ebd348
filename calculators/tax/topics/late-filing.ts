import { type ColumnChart, createRateStep, defineCalculator, type Section, type Working } from '@/calculators/model';
import { addCalendarDays, addCalendarMonths, type IsoDate } from '@/engine/dates';
import { type AccruedInterest, calculateLateCharges, type LateReturn } from '@/engine/late-filing';
import { addCents, type Cents, sumCents } from '@/engine/money';
import { asDate, asDuration, asMoney, asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/late-filing';
import { taxAuthorityNames } from '@/locales/calculators/tax/tax-authorities';
import type { Message } from '@/locales/message';
import { filingTable } from '@/rates/filing';

import { type AuthorityReturn, getFilingDeadline, lateFilingInputs, listLateReturns } from './late-filing-inputs';

const CHART_MONTH_COUNT = 12;

export const lateFiling = defineCalculator({
  id: 'late-filing',
  inputs: lateFilingInputs,
  compute(values) {
    const lateReturns = listLateReturns(values);
    const filingDeadline = getFilingDeadline(values.selfEmployed);
    const { penalty, interest, totalOwing } = sumCharges(lateReturns);

    return {
      headline: { key: 'cost', label: messages.cost, figure: asMoney(addCents(penalty, interest)) },
      summary: getSummary(penalty, interest, filingDeadline),
      sideFigures: [
        { key: 'penalty', label: messages.penalty, figure: asMoney(penalty) },
        { key: 'interest', label: messages.interest, figure: asMoney(interest) },
        { key: 'totalOwing', label: messages.totalOwing, figure: asMoney(totalOwing) },
      ],
      sections: lateReturns.map(createAuthoritySection),
      assumptions: [messages.paymentAssumption, messages.benefitsAssumption],
      buildCharts: () => [createCostChart(lateReturns, filingDeadline)],
    };
  },
});

function sumCharges(lateReturns: readonly LateReturn[]) {
  const charges = lateReturns.map(calculateLateCharges);
  return {
    penalty: sumCents(charges.map(({ penalty }) => penalty)),
    interest: sumCents(charges.map(({ interest }) => interest)),
    totalOwing: sumCents(charges.map(({ totalOwing }) => totalOwing)),
  };
}

function getSummary(penalty: Cents, interest: Cents, filingDeadline: IsoDate): Message {
  if (penalty > 0) return messages.penaltySummary({ deadline: asDate(filingDeadline) });
  if (interest > 0) return messages.interestSummary({ deadline: asDate(filingTable.deadlines.payment) });
  return messages.noChargeSummary;
}

function createInterestWorking({ principal, dayCount, amount }: AccruedInterest, annualRate: number): Working {
  const label = messages.dailyInterest({
    principal: asMoney(principal),
    rate: asRate(annualRate),
    days: asDuration(dayCount, 'days'),
  });
  return { steps: [{ label, figure: asMoney(amount) }], rateGroup: 'keyDates' };
}

function createAuthoritySection(lateReturn: AuthorityReturn): Section {
  const { authority, balance, penaltyScale, annualInterestRate } = lateReturn;
  const charges = calculateLateCharges(lateReturn);
  const penaltySteps = [
    createRateStep(penaltyScale.baseRate, charges.penalizedBalance, charges.basePenalty),
    {
      label: messages.monthlyPenalty({ rate: asRate(penaltyScale.monthlyRate), count: charges.monthCount }),
      figure: asMoney(charges.monthlyPenalty),
    },
  ];
  return {
    title: taxAuthorityNames[authority],
    lines: [
      { key: `${authority}Balance`, label: messages.balance, figure: asMoney(balance) },
      {
        key: `${authority}Penalty`,
        label: messages.penalty,
        figure: asMoney(charges.penalty),
        working: { steps: penaltySteps, rateGroup: 'keyDates' },
      },
      {
        key: `${authority}BalanceInterest`,
        label: messages.balanceInterest,
        figure: asMoney(charges.balanceInterest.amount),
        working: createInterestWorking(charges.balanceInterest, annualInterestRate),
      },
      {
        key: `${authority}PenaltyInterest`,
        label: messages.penaltyInterest,
        figure: asMoney(charges.penaltyInterest.amount),
        hideWhenZero: true,
        working: createInterestWorking(charges.penaltyInterest, annualInterestRate),
      },
      { key: `${authority}TotalOwing`, label: messages.totalOwing, figure: asMoney(charges.totalOwing), role: 'total' },
    ],
  };
}

function createCostChart(lateReturns: readonly LateReturn[], filingDeadline: IsoDate): ColumnChart {
  const firstLateDay = addCalendarDays(filingDeadline, 1);
  const dates = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => addCalendarMonths(firstLateDay, index));
  const charges = dates.map((date) =>
    sumCharges(lateReturns.map((lateReturn) => ({ ...lateReturn, filingDate: date, paymentDate: date }))),
  );
  return {
    type: 'columns',
    title: messages.costByDate,
    yUnit: 'money',
    columnLabels: dates.map((date) => asDate(date, 'monthDay')),
    series: [
      { label: messages.penalty, values: charges.map(({ penalty }) => penalty) },
      { label: messages.interest, values: charges.map(({ interest }) => interest) },
    ],
  };
}
