import { createOptions, defineCalculator, getCellKey, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { calculateMoneyWeightedReturn, countYearsBetween, type DatedFlow } from '@/engine/loans/rate-of-return';
import { addCents, type Cents, subtractCents, sumAmounts } from '@/engine/money';
import { asDuration, asPercent } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/loans/rate-of-return';
import { reportMessages } from '@/locales/report';

export const rateOfReturn = defineCalculator({
  id: 'rate-of-return',
  inputs: {
    startValue: { type: 'money', label: messages.startValue, example: 10_000, min: 1 },
    startDate: { type: 'date', label: messages.startDate, example: '2021-01-01' },
    endValue: { type: 'money', label: messages.endValue, example: 14_000 },
    endDate: { type: 'date', label: messages.endDate, default: { daysFromToday: 0 }, todayShortcut: true },
    flows: {
      type: 'list',
      label: messages.flows,
      rowLabel: messages.flow,
      addLabel: messages.addFlow,
      columns: {
        kind: {
          type: 'choice',
          label: messages.kind,
          options: createOptions(['deposit', 'withdrawal'], messages),
          default: 'deposit',
        },
        amount: { type: 'money', label: messages.amount },
        date: { type: 'date', label: messages.date, default: { daysFromToday: 0 } },
      },
    },
  },
  compute({ startValue, startDate, endValue, endDate, flows }) {
    if (endDate <= startDate) return rejectInput('endDate', messages.endBeforeStart);
    const strayIndex = flows.findIndex(({ date }) => date < startDate || date > endDate);
    if (strayIndex !== -1) return rejectInput(getCellKey('flows', strayIndex, 'date'), messages.dateOutsidePeriod);

    const yearlyReturn = calculateMoneyWeightedReturn(
      [{ date: startDate, kind: 'deposit', amount: startValue }, ...flows],
      endValue,
      endDate,
    );
    if (yearlyReturn === null) return rejectInput('endValue', messages.returnTooHigh);

    const yearCount = countYearsBetween(startDate, endDate);
    const deposits = sumFlows(flows, 'deposit');
    const withdrawals = sumFlows(flows, 'withdrawal');
    const gain = subtractCents(addCents(endValue, withdrawals), startValue, deposits);
    const gainLine = createMoneyLine(messages, 'gain', gain);
    return {
      headline: { key: 'yearlyReturn', label: growthMessages.annualReturn, figure: asPercent(yearlyReturn) },
      summary: messages.summary({ years: asDuration(yearCount, 'years') }),
      sideFigures: [
        gainLine,
        { key: 'totalReturn', label: messages.totalReturn, figure: asPercent(gain / (startValue + deposits)) },
      ],
      badge: null,
      notices: yearCount < 1 ? [{ tone: 'info', message: messages.shortPeriodNotice }] : [],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            createMoneyLine(messages, 'startValue', startValue),
            createMoneyLine(growthMessages, 'deposits', deposits, { hideWhenZero: true }),
            createMoneyLine(growthMessages, 'withdrawals', withdrawals, { role: 'subtract', hideWhenZero: true }),
            gainLine,
            createMoneyLine(messages, 'endValue', endValue, { role: 'total' }),
          ],
        },
      ],
      assumptions: [messages.methodAssumption],
    };
  },
});

function sumFlows(flows: readonly DatedFlow[], kind: DatedFlow['kind']): Cents {
  return sumAmounts(flows.filter((flow) => flow.kind === kind));
}
