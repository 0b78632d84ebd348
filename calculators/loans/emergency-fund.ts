import { defineCalculator } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, getExcess, getRatio, minCents, multiplyCents } from '@/engine/money';
import { asDuration, asShortMoney, asYearsAndMonths } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/emergency-fund';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { savedInput } from './shared/investing-inputs';

export const emergencyFund = defineCalculator({
  id: 'emergency-fund',
  inputs: {
    monthlyExpenses: {
      type: 'money',
      label: messages.monthlyExpenses,
      help: messages.monthlyExpensesHelp,
      example: 3000,
      min: 1,
      quickValues: [2000, 3000, 4000, 6000],
    },
    months: {
      type: 'integer',
      unit: 'months',
      label: messages.months,
      default: 6,
      min: 1,
      max: 36,
      quickValues: [3, 6, 9, 12],
    },
    saved: { ...savedInput, example: 5000 },
    monthlySaving: { type: 'money', label: messages.monthlySaving, example: 400 },
  },
  compute({ monthlyExpenses, months, saved, monthlySaving }) {
    const target = multiplyCents(monthlyExpenses, months);
    const shortfall = getExcess(target, saved);
    const targetLine = createMoneyLine(messages, 'target', target, {
      note: reportMessages.product({ left: asShortMoney(monthlyExpenses), right: asDuration(months, 'months') }),
    });
    const shortfallLine = createMoneyLine(messages, 'shortfall', shortfall, { role: 'total' });

    return {
      headline: targetLine,
      summary: describeProgress(shortfall, monthlySaving),
      sideFigures: [
        shortfallLine,
        {
          key: 'monthsCovered',
          label: messages.monthsCovered,
          figure: asDuration(getRatio(saved, monthlyExpenses), 'months', { maxDecimals: 1 }),
        },
      ],
      badge: null,
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            targetLine,
            createMoneyLine(messages, 'savedTowardTarget', minCents(saved, target), { role: 'subtract' }),
            shortfallLine,
          ],
        },
      ],
      links: [{ calculatorId: 'savings-goal', values: { goal: target, saved } }],
      assumptions: [messages.todaysDollarsAssumption],
    };
  },
});

function describeProgress(shortfall: Cents, monthlySaving: Cents): Message {
  if (shortfall === 0) return messages.fullyFunded;
  if (monthlySaving === 0) return messages.noMonthlySaving;
  return messages.summary({
    amount: asShortMoney(monthlySaving),
    time: asYearsAndMonths(Math.ceil(shortfall / monthlySaving)),
  });
}
