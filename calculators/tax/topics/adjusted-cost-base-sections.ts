import type { Section, Table, Working } from '@/calculators/model';
import type { CostBaseEntry } from '@/engine/adjusted-cost-base';
import { addCents, type Cents, sumCents } from '@/engine/money';
import { asDate, asMoney, asNumber, type Figure } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/adjusted-cost-base';

type Ledger = readonly CostBaseEntry[];
type AmountField = 'amount' | 'commission' | 'costRemoved' | 'deniedLoss' | 'gain';

export function asUnits(units: number): Figure {
  return asNumber(units, { maxDecimals: 4 });
}

export function sumEntries(ledger: Ledger, field: AmountField, kind?: CostBaseEntry['kind']): Cents {
  return sumCents(ledger.filter((entry) => !kind || entry.kind === kind).map((entry) => entry[field]));
}

function createTradeWorking(ledger: Ledger, kind: 'buy' | 'sell'): Working | undefined {
  const steps = ledger
    .filter((entry) => entry.kind === kind)
    .map(({ units, date, amount, commission, costRemoved }) => ({
      label: messages.unitsOnDate({ units: asUnits(units), date: asDate(date, 'short') }),
      figure: asMoney(kind === 'buy' ? addCents(amount, commission) : costRemoved),
    }));
  return steps.length > 0 ? { steps } : undefined;
}

export function createCostBaseSection(ledger: Ledger, costBase: Cents): Section {
  const purchases = addCents(sumEntries(ledger, 'amount', 'buy'), sumEntries(ledger, 'commission', 'buy'));
  return {
    title: messages.costBase,
    lines: [
      {
        key: 'purchases',
        label: messages.purchases,
        figure: asMoney(purchases),
        working: createTradeWorking(ledger, 'buy'),
      },
      {
        key: 'reinvested',
        label: messages.reinvestedGain,
        figure: asMoney(sumEntries(ledger, 'amount', 'reinvestedGain')),
        hideWhenZero: true,
      },
      {
        key: 'deniedLoss',
        label: messages.deniedLoss,
        figure: asMoney(sumEntries(ledger, 'deniedLoss')),
        hideWhenZero: true,
      },
      {
        key: 'costOfUnitsSold',
        label: messages.costOfUnitsSold,
        figure: asMoney(sumEntries(ledger, 'costRemoved', 'sell')),
        role: 'subtract',
        hideWhenZero: true,
        working: createTradeWorking(ledger, 'sell'),
      },
      {
        key: 'returnOfCapital',
        label: messages.returnOfCapital,
        figure: asMoney(sumEntries(ledger, 'costRemoved', 'returnOfCapital')),
        role: 'subtract',
        hideWhenZero: true,
      },
      { key: 'costBase', label: messages.costBase, figure: asMoney(costBase), role: 'total' },
    ],
  };
}

export function createGainSection(ledger: Ledger, yearEntries: Ledger, year: number): Section {
  return {
    title: messages.realizedInYear({ year }),
    lines: [
      { key: 'proceeds', label: messages.proceeds, figure: asMoney(sumEntries(yearEntries, 'amount', 'sell')) },
      {
        key: 'cost',
        label: messages.costOfUnitsSold,
        figure: asMoney(sumEntries(yearEntries, 'costRemoved', 'sell')),
        role: 'subtract',
        working: createTradeWorking(yearEntries, 'sell'),
      },
      {
        key: 'sellingCosts',
        label: messages.commission,
        figure: asMoney(sumEntries(yearEntries, 'commission', 'sell')),
        role: 'subtract',
        hideWhenZero: true,
      },
      {
        key: 'deniedLossInYear',
        label: messages.deniedLoss,
        figure: asMoney(sumEntries(yearEntries, 'deniedLoss')),
        hideWhenZero: true,
      },
      {
        key: 'deemedGain',
        label: messages.deemedGain,
        figure: asMoney(sumEntries(yearEntries, 'gain', 'returnOfCapital')),
        hideWhenZero: true,
      },
      { key: 'gain', label: messages.gain, figure: asMoney(sumEntries(yearEntries, 'gain')), role: 'total' },
      { key: 'allYearsGain', label: messages.allYearsGain, figure: asMoney(sumEntries(ledger, 'gain')), role: 'info' },
    ],
  };
}

export function createHistoryTable(ledger: Ledger): Table {
  return {
    title: messages.history,
    headings: [messages.date, messages.units, messages.costBaseShort, messages.gain],
    rows: ledger.map(({ date, unitsHeld, costBase, gain }) => ({
      label: asDate(date, 'short'),
      cells: [asUnits(unitsHeld), asMoney(costBase), asMoney(gain)],
    })),
  };
}
