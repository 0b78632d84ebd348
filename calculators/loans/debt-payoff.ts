import {
  createOptions,
  defineCalculator,
  getCellKey,
  MAX_PROJECTION_YEARS,
  rejectInput,
  type Section,
  type Table,
} from '@/calculators/model';
import {
  calculateMonthlyInterest,
  type PayoffPlan,
  type PayoffStrategy,
  planDebtPayoff,
} from '@/engine/loans/debt-payoff';
import { getMagnitude } from '@/engine/money';
import { asMoney, asYearsAndMonths } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/debt-payoff';
import { loanMessages } from '@/locales/calculators/loans/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { balanceInput, interestRateInput } from './shared/loan-inputs';
import { createCostSection, createLedgerReport, createPayoffTimeFigure } from './shared/loan-report';

type Plans = Record<PayoffStrategy, PayoffPlan>;

const STRATEGIES = ['avalanche', 'snowball'] as const;

export const debtPayoff = defineCalculator({
  id: 'debt-payoff',
  inputs: {
    debts: {
      type: 'list',
      label: messages.debts,
      rowLabel: messages.debt,
      addLabel: messages.addDebt,
      minRows: 1,
      maxRows: 15,
      columns: {
        name: { type: 'text', label: messages.name, halfWidth: true },
        balance: { ...balanceInput, example: 1000, halfWidth: true },
        rate: { ...interestRateInput, example: 20.99, halfWidth: true },
        minimumPayment: { type: 'money', label: messages.minimumPayment, example: 50, halfWidth: true },
      },
      example: [
        { balance: 6000, rate: 20.99, minimumPayment: 300 },
        { balance: 2500, rate: 8, minimumPayment: 75 },
      ],
    },
    extraPayment: {
      type: 'money',
      label: messages.extraPayment,
      help: messages.extraPaymentHelp,
      example: 200,
      quickValues: [0, 50, 100, 200, 500],
    },
    strategy: {
      type: 'choice',
      label: messages.strategy,
      help: messages.strategyHelp,
      options: createOptions(STRATEGIES, messages),
      default: 'avalanche',
    },
  },
  compute({ debts, extraPayment, strategy }) {
    for (const [index, { balance, rate, minimumPayment }] of debts.entries()) {
      const interest = calculateMonthlyInterest(balance, rate);
      if (minimumPayment < interest) {
        return rejectInput(
          getCellKey('debts', index, 'minimumPayment'),
          messages.minimumTooLow({ interest: asMoney(interest) }),
        );
      }
    }
    const terms = { debts, extraPayment, maxYears: MAX_PROJECTION_YEARS };
    const avalanche = planDebtPayoff(terms, 'avalanche');
    const snowball = avalanche && planDebtPayoff(terms, 'snowball');
    if (!avalanche || !snowball)
      return rejectInput('extraPayment', loanMessages.payoffTooLong({ years: terms.maxYears }));

    const plans = { avalanche, snowball };
    const plan = plans[strategy];
    const debtNames = debts.map((debt) => debt.name);
    return {
      ...createLedgerReport(plan),
      headline: { ...createPayoffTimeFigure(plan), label: messages.debtFreeIn },
      summary: describeSavings(plans),
      badge: null,
      sections: [createOrderSection(plan, debtNames), createCostSection(plan)],
      assumptions: [messages.rolloverAssumption, loanMessages.monthlyInterestAssumption],
      buildTables: () => [createStrategyTable(plans, strategy)],
    };
  },
});

function describeSavings({ avalanche, snowball }: Plans): Message {
  const payment = asMoney(avalanche.payment);
  const difference = snowball.totalInterest - avalanche.totalInterest;
  if (difference === 0) return messages.sameCost({ payment });
  const savings = asMoney(getMagnitude(difference));
  return difference > 0 ? messages.avalancheSaves({ payment, savings }) : messages.snowballSaves({ payment, savings });
}

function createOrderSection({ payoffs }: PayoffPlan, debtNames: readonly string[]): Section {
  return {
    title: messages.payoffOrder,
    lines: payoffs.map(({ debtIndex, month }) => {
      const name = debtNames[debtIndex];
      return {
        key: `debt${debtIndex + 1}Months`,
        label: name ? reportMessages.verbatim({ value: name }) : messages.numberedDebt({ number: debtIndex + 1 }),
        figure: asYearsAndMonths(month),
      };
    }),
  };
}

function createStrategyTable(plans: Plans, chosenStrategy: PayoffStrategy): Table {
  return {
    title: messages.bothStrategies,
    headings: [messages.strategy, messages.time, loanMessages.interest],
    rows: STRATEGIES.map((strategy) => ({
      label: messages[strategy],
      cells: [asYearsAndMonths(plans[strategy].rows.length), asMoney(plans[strategy].totalInterest)],
      highlighted: strategy === chosenStrategy,
    })),
  };
}
