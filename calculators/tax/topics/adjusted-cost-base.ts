import {
  createOptions,
  defineCalculator,
  defineInputs,
  getCellKey,
  type Link,
  rejectInput,
  type ValuesOf,
} from '@/calculators/model';
import {
  buildCostBaseLedger,
  type CostBaseEntry,
  listPositions,
  type Transaction,
  TRANSACTION_KINDS,
} from '@/engine/adjusted-cost-base';
import { createIsoDate, getCalendarYear } from '@/engine/dates';
import { addCents, getRatio, multiplyCents, subtractCents, toCents, toDollars, ZERO_CENTS } from '@/engine/money';
import { asDuration, asMoney, asUnitPrice } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/adjusted-cost-base';
import { dispositionsTable } from '@/rates/dispositions';

import {
  asUnits,
  createCostBaseSection,
  createGainSection,
  createHistoryTable,
  sumEntries,
} from './adjusted-cost-base-sections';

const { taxYear, superficialLoss } = dispositionsTable;
const tradeField = { showWhen: { kind: ['buy', 'sell'] }, halfWidth: true } as const;

const columns = defineInputs({
  kind: { type: 'choice', label: messages.kind, options: createOptions(TRANSACTION_KINDS, messages), default: 'buy' },
  date: { type: 'date', label: messages.date, default: { daysFromToday: 0 } },
  units: { ...tradeField, type: 'decimal', label: messages.units, example: 10 },
  price: { ...tradeField, type: 'decimal', label: messages.price, example: 50 },
  commission: { ...tradeField, type: 'money', label: messages.commission },
  amount: {
    type: 'money',
    label: messages.amount,
    example: 100,
    showWhen: { kind: ['returnOfCapital', 'reinvestedGain'] },
    variants: [{ when: { kind: 'reinvestedGain' }, help: messages.reinvestedHelp }],
  },
  exchangeRate: {
    type: 'decimal',
    label: messages.exchangeRate,
    default: 1,
    min: 0.0001,
    max: 100,
    showWhen: { kind: { not: ['split'] } },
    halfWidth: true,
  },
  splitRatio: {
    type: 'decimal',
    label: messages.splitRatio,
    example: 2,
    min: 0.001,
    max: 100,
    showWhen: { kind: 'split' },
  },
});

export const adjustedCostBase = defineCalculator({
  id: 'adjusted-cost-base',
  inputs: {
    transactions: {
      type: 'list',
      label: messages.transactions,
      rowLabel: messages.transaction,
      addLabel: messages.addTransaction,
      minRows: 1,
      columns,
      example: [
        { kind: 'buy', date: createIsoDate(taxYear - 1, 3, 10), units: 100, price: 50, commission: 10 },
        { kind: 'buy', date: createIsoDate(taxYear, 2, 17), units: 50, price: 62, commission: 10 },
        { kind: 'sell', date: createIsoDate(taxYear, 9, 15), units: 60, price: 70, commission: 10 },
      ],
    },
  },
  compute({ transactions }) {
    const emptyTradeIndex = transactions.findIndex((row) => isTrade(row) && row.units === 0);
    if (emptyTradeIndex >= 0)
      return rejectInput(getCellKey('transactions', emptyTradeIndex, 'units'), messages.mustBePositive);

    const positions = listPositions(transactions.map(toTransaction));
    const oversold = positions.find(({ unitsHeld }) => unitsHeld < 0);
    if (oversold) {
      const message = messages.oversold({ units: asUnits(oversold.units + oversold.unitsHeld) });
      return rejectInput(getCellKey('transactions', oversold.inputIndex, 'units'), message);
    }

    const ledger = buildCostBaseLedger(positions);
    const yearEntries = ledger.filter(({ date }) => getCalendarYear(date) === taxYear);
    const { costBase = ZERO_CENTS, unitsHeld = 0 } = ledger[ledger.length - 1] ?? {};
    const costPerUnit = asUnitPrice(getRatio(toDollars(costBase), unitsHeld));
    const deniedLoss = sumEntries(ledger, 'deniedLoss');
    const superficialMessage = messages.superficialNotice({
      amount: asMoney(deniedLoss),
      days: asDuration(superficialLoss.windowDays, 'days'),
    });

    return {
      headline: { key: 'costBase', label: messages.costBase, figure: asMoney(costBase) },
      summary: unitsHeld > 0 ? messages.summary({ price: costPerUnit }) : messages.nothingHeldSummary,
      sideFigures: [
        { key: 'unitsHeld', label: messages.units, figure: asUnits(unitsHeld) },
        { key: 'costPerUnit', label: messages.costPerUnit, figure: costPerUnit },
        {
          key: 'gain',
          label: messages.gainInYear({ year: taxYear }),
          figure: asMoney(sumEntries(yearEntries, 'gain')),
        },
      ],
      notices: deniedLoss > 0 ? [{ tone: 'warning', message: superficialMessage }] : [],
      sections: [createCostBaseSection(ledger, costBase), createGainSection(ledger, yearEntries, taxYear)],
      links: sumEntries(yearEntries, 'gain') > 0 ? [createCapitalGainsLink(yearEntries)] : [],
      assumptions: [messages.accountsAssumption, messages.currencyAssumption],
      buildTables: () => [createHistoryTable(ledger)],
    };
  },
});

function isTrade({ kind }: ValuesOf<typeof columns>): boolean {
  return kind === 'buy' || kind === 'sell';
}

function toTransaction(row: ValuesOf<typeof columns>): Transaction {
  const { kind, date, exchangeRate } = row;
  return {
    kind,
    date,
    units: kind === 'split' ? row.splitRatio : row.units,
    amount: isTrade(row) ? toCents(row.units * row.price * exchangeRate) : multiplyCents(row.amount, exchangeRate),
    commission: multiplyCents(row.commission, exchangeRate),
  };
}

/** `cost` takes in commissions and denied losses, so that the target arrives at the same gain. */
function createCapitalGainsLink(yearEntries: readonly CostBaseEntry[]): Link {
  const proceeds = addCents(
    sumEntries(yearEntries, 'amount', 'sell'),
    sumEntries(yearEntries, 'gain', 'returnOfCapital'),
  );
  return {
    calculatorId: 'capital-gains',
    values: { proceeds, cost: subtractCents(proceeds, sumEntries(yearEntries, 'gain')) },
  };
}
