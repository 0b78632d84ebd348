import type { Line, LineChart, Table } from '@/calculators/model';
import { type GrowthProjection, toTodaysDollars } from '@/engine/growth';
import { addCents, type Cents, subtractCents } from '@/engine/money';
import { asMoney, asNumber, asRate } from '@/lib/figure';
import { shiftDecimalPoint } from '@/lib/format-number';
import { growthMessages } from '@/locales/calculators/growth';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { consumerPriceTable } from '@/rates/consumer-prices';

export const annualReturnInput = {
  type: 'percent',
  label: growthMessages.annualReturn,
  help: growthMessages.annualReturnHelp,
  default: 5,
  quickValues: [2, 4, 5, 6, 8],
} as const;

export const inflationInput = {
  type: 'percent',
  label: growthMessages.inflation,
  default: shiftDecimalPoint(consumerPriceTable.inflationTarget.rate, 2),
} as const;

interface GrowthDisplay {
  /** Counts by age instead of by year. Each year is labelled with the age reached at its end. */
  startAge?: number;
  /** Replaces "Deposits", as with "Contributions". */
  depositsLabel?: Message;
  withdrawalsLabel?: Message;
}

/** Keyed `openingBalance`, `totalDeposits`, `totalGrants`, `totalGrowth`, `totalWithdrawals` and `finalBalance`. */
export function createGrowthLines(
  projection: GrowthProjection,
  { depositsLabel, withdrawalsLabel }: GrowthDisplay = {},
): Line[] {
  const { openingBalance, deposits, grants, growth, withdrawals, closingBalance } = projection;
  return [
    {
      key: 'openingBalance',
      label: growthMessages.openingBalance,
      figure: asMoney(openingBalance),
      hideWhenZero: true,
    },
    {
      key: 'totalDeposits',
      label: depositsLabel ?? growthMessages.deposits,
      figure: asMoney(deposits),
      hideWhenZero: true,
    },
    { key: 'totalGrants', label: growthMessages.grants, figure: asMoney(grants), hideWhenZero: true },
    { key: 'totalGrowth', label: growthMessages.growth, figure: asMoney(growth) },
    {
      key: 'totalWithdrawals',
      label: withdrawalsLabel ?? growthMessages.withdrawals,
      figure: asMoney(withdrawals),
      role: 'subtract',
      hideWhenZero: true,
    },
    { key: 'finalBalance', label: growthMessages.finalBalance, figure: asMoney(closingBalance), role: 'total' },
  ];
}

/** Keyed `todaysDollars`. */
export function createTodaysDollarsLine(amount: Cents, inflationRate: number, yearCount: number): Line {
  return {
    key: 'todaysDollars',
    label: growthMessages.inTodaysDollars,
    figure: asMoney(toTodaysDollars(amount, inflationRate, yearCount)),
    role: 'info',
    note: growthMessages.inflationNote({ rate: asRate(inflationRate) }),
  };
}

/** The balance at each year's end, beside the money put in when nothing is withdrawn. */
export function createGrowthChart(projection: GrowthProjection, { startAge }: GrowthDisplay = {}): LineChart {
  const { openingBalance, years, withdrawals } = projection;
  const balances = [openingBalance, ...years.map((year) => year.closingBalance)];
  let runningTotal = openingBalance;
  const amountsPutIn = [openingBalance, ...years.map((year) => (runningTotal = addCents(runningTotal, year.deposits)))];

  return {
    type: 'line',
    title: growthMessages.balanceOverTime,
    xAxis: { unit: 'number', label: startAge === undefined ? reportMessages.year : reportMessages.age },
    yUnit: 'money',
    xValues: balances.map((_, index) => (startAge ?? 0) + index),
    series: [
      { label: growthMessages.balance, values: balances },
      ...(withdrawals === 0 ? [{ label: growthMessages.moneyPutIn, values: amountsPutIn }] : []),
    ],
  };
}

/** In whole dollars, to fit a phone. The first column nets deposits and grants against withdrawals. */
export function createGrowthTable(
  projection: GrowthProjection,
  { startAge, depositsLabel }: GrowthDisplay = {},
): Table {
  const isDrawdown = projection.withdrawals > 0 && projection.deposits === 0 && projection.grants === 0;
  return {
    title: growthMessages.yearByYear,
    headings: [
      startAge === undefined ? reportMessages.year : reportMessages.age,
      isDrawdown ? growthMessages.withdrawals : (depositsLabel ?? growthMessages.deposits),
      growthMessages.growth,
      growthMessages.balance,
    ],
    rows: projection.years.map(({ deposits, grants, withdrawals, growth, closingBalance }, index) => ({
      label: asNumber((startAge ?? 0) + index + 1),
      cells: [
        isDrawdown ? withdrawals : subtractCents(addCents(deposits, grants), withdrawals),
        growth,
        closingBalance,
      ].map((amount) => asMoney(amount, { decimals: 0 })),
    })),
  };
}
