// The deferred parts of a repayment report: chart, table and schedule.
import type { LineChart, Schedule, Table } from '@/calculators/model';
import type { IsoDate } from '@/engine/dates';
import { type Cents, subtractCents } from '@/engine/money';
import {
  amortizeMortgage,
  countMonthsToPayoff,
  getPaymentDate,
  getYearEndBalance,
  type MortgageTerms,
  type Repayment,
} from '@/engine/mortgage/repayment';
import { listIntegers } from '@/engine/numbers';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asRate } from '@/lib/figure';
import { repaymentMessages as messages } from '@/locales/calculators/mortgage/repayment';
import { reportMessages } from '@/locales/report';

const RATE_OFFSETS = [-0.01, -0.005, -0.0025, 0, 0.0025, 0.005, 0.01, 0.02];

/** `baseline` is the same mortgage without prepayments. */
export function createBalanceChart(repayment: Repayment, baseline: Repayment | null, termYears?: number): LineChart {
  const yearCount = Math.ceil(countMonthsToPayoff(baseline ?? repayment) / MONTHS_PER_YEAR);
  const years = listIntegers(0, yearCount);
  const listBalances = (ledger: Repayment) => years.map((year) => getYearEndBalance(ledger, year));
  return {
    type: 'line',
    title: messages.balanceByYear,
    xAxis: { unit: 'number', label: reportMessages.year },
    yUnit: 'money',
    xValues: years,
    series: [
      { label: messages.balance, values: listBalances(repayment) },
      ...(baseline ? [{ label: messages.withoutPrepayments, values: listBalances(baseline) }] : []),
    ],
    marker: termYears !== undefined && termYears < yearCount ? { x: termYears, label: messages.termEnd } : undefined,
  };
}

export function createNearbyRatesTable(terms: MortgageTerms, payment: Cents): Table {
  const rows = RATE_OFFSETS.filter((offset) => terms.rate + offset >= 0).map((offset) => {
    const alternative = amortizeMortgage({ ...terms, rate: terms.rate + offset });
    return {
      label: asRate(alternative.rate),
      cells: [
        asMoney(alternative.payment),
        asMoney(subtractCents(alternative.payment, payment), { signed: true, decimals: 0 }),
        asMoney(alternative.totalInterest, { decimals: 0 }),
      ],
      highlighted: offset === 0,
    };
  });
  return {
    title: messages.nearbyRates,
    headings: [messages.shortRate, messages.payment, messages.change, messages.totalInterest],
    rows,
  };
}

/** Rows are dated only when the user gave a start date. */
export function createSchedule(
  { rows, periodsPerYear, frequency }: Repayment,
  startDate: IsoDate | null = null,
): Schedule {
  if (startDate === null) return { periodsPerYear, rows };
  return {
    periodsPerYear,
    rows: rows.map((row, index) => ({ ...row, date: getPaymentDate(startDate, frequency, index + 1) })),
  };
}
