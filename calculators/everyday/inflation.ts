import {
  createOptions,
  defineCalculator,
  type LineChart,
  MAX_PROJECTION_YEARS,
  type Report,
} from '@/calculators/model';
import { adjustForInflation, FIRST_INDEX_YEAR, LATEST_INDEX_YEAR, projectInflation } from '@/engine/everyday/inflation';
import type { Cents } from '@/engine/money';
import { listIntegers } from '@/engine/numbers';
import {
  asCalendarYear,
  asDate,
  asDuration,
  asMoney,
  asNumber,
  asPercent,
  asRate,
  asShortMoney,
  type Figure,
} from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/inflation';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { reportMessages } from '@/locales/report';
import { consumerPriceTable } from '@/rates/consumer-prices';

import { createWorkedLine } from './shared/working';

const { latestMonth, inflationTarget } = consumerPriceTable;
const latestMonthFigure = asDate(latestMonth.date, 'monthYear');

const yearInput = {
  type: 'integer',
  unit: 'calendarYear',
  min: FIRST_INDEX_YEAR,
  max: LATEST_INDEX_YEAR,
  step: 1,
  showWhen: { direction: 'past' },
} as const;

export const inflation = defineCalculator({
  id: 'inflation',
  inputs: {
    direction: {
      type: 'choice',
      label: messages.direction,
      options: createOptions(['past', 'future'], messages),
      default: 'past',
    },
    amount: { type: 'money', label: everydayMessages.amount, example: 100, quickValues: [1, 100, 1000, 50_000] },
    fromYear: { ...yearInput, label: messages.fromYear, example: 2000, quickValues: [1950, 1980, 2000, 2010, 2020] },
    toYear: { ...yearInput, label: messages.toYear, default: LATEST_INDEX_YEAR },
    years: {
      type: 'integer',
      unit: 'years',
      label: messages.years,
      default: 20,
      min: 1,
      max: MAX_PROJECTION_YEARS,
      quickValues: [5, 10, 20, 30, 40],
      showWhen: { direction: 'future' },
    },
    rate: {
      type: 'percent',
      label: messages.rate,
      help: messages.rateHelp({
        target: asRate(inflationTarget.rate),
        latest: asPercent(latestMonth.index / latestMonth.indexYearEarlier - 1, { decimals: 1 }),
        month: latestMonthFigure,
      }),
      default: inflationTarget.rate * 100,
      max: 30,
      quickValues: [1, 2, 3, 4, 5],
      showWhen: { direction: 'future' },
    },
  },
  compute({ direction, amount, fromYear, toYear, years, rate }) {
    return direction === 'past'
      ? createHistoryReport(amount, fromYear, toYear)
      : createProjectionReport(amount, rate, years);
  },
});

function asIndexPeriod(year: number): Figure {
  return year === LATEST_INDEX_YEAR ? latestMonthFigure : asCalendarYear(year);
}

function createHistoryReport(amount: Cents, fromYear: number, toYear: number): Report {
  const adjustment = adjustForInflation(amount, fromYear, toYear);
  const from = asIndexPeriod(fromYear);
  const to = asIndexPeriod(toYear);
  const fromIndex = asNumber(adjustment.fromIndex, { decimals: 1 });
  const toIndex = asNumber(adjustment.toIndex, { decimals: 1 });
  const equivalentLine = createWorkedLine(
    { key: 'equivalent', label: messages.inDollarsOf({ year: toYear }), figure: asMoney(adjustment.equivalent) },
    [[asMoney(amount), '×', toIndex], '÷', fromIndex],
  );
  return {
    headline: equivalentLine,
    summary: messages.historySummary({ amount: asShortMoney(amount), from, equivalent: equivalentLine.figure, to }),
    badge: messages.badge({ month: latestMonthFigure }),
    sideFigures: [
      { key: 'totalChange', label: messages.totalChange, figure: asPercent(adjustment.totalChange, { decimals: 1 }) },
      { key: 'averageRate', label: everydayMessages.perYear, figure: asPercent(adjustment.averageRate) },
    ],
    sections: [
      {
        title: reportMessages.breakdown,
        lines: [
          { key: 'fromIndex', label: messages.priceIndex({ period: from }), figure: fromIndex },
          { key: 'toIndex', label: messages.priceIndex({ period: to }), figure: toIndex },
          equivalentLine,
        ],
      },
    ],
    assumptions: [
      messages.indexAssumption({ year: LATEST_INDEX_YEAR, month: latestMonthFigure }),
      messages.monthlyMethodAssumption,
      everydayMessages.source({ source: messages.indexSource }),
    ],
    buildCharts: () => (fromYear === toYear ? [] : [createHistoryChart(amount, fromYear, toYear)]),
  };
}

function createHistoryChart(amount: Cents, fromYear: number, toYear: number): LineChart {
  const firstYear = Math.min(fromYear, toYear);
  const years = listIntegers(firstYear, firstYear + Math.abs(toYear - fromYear));
  return {
    type: 'line',
    title: messages.chartTitle,
    xAxis: { unit: 'calendarYear', label: reportMessages.year },
    yUnit: 'money',
    xValues: years,
    series: [
      {
        label: messages.basketCost,
        values: years.map((year) => adjustForInflation(amount, fromYear, year).equivalent),
      },
    ],
  };
}

function createProjectionReport(amount: Cents, rate: number, yearCount: number): Report {
  const { growthFactor, futureCost, buyingPower } = projectInflation(amount, rate, yearCount);
  const years = asDuration(yearCount, 'years');
  const factor = asNumber(growthFactor, { maxDecimals: 6 });
  const costLine = createWorkedLine(
    { key: 'futureCost', label: messages.futureCost({ years }), figure: asMoney(futureCost) },
    [asMoney(amount), '×', factor],
  );
  const buyingPowerLine = createWorkedLine(
    { key: 'buyingPower', label: messages.buyingPower, figure: asMoney(buyingPower) },
    [asMoney(amount), '÷', factor],
  );
  return {
    headline: costLine,
    summary: messages.projectionSummary({ years, amount: asShortMoney(amount), buyingPower: asMoney(buyingPower) }),
    badge: null,
    sideFigures: [
      { key: 'totalChange', label: messages.totalChange, figure: asPercent(growthFactor - 1, { decimals: 1 }) },
      buyingPowerLine,
    ],
    sections: [
      {
        title: reportMessages.breakdown,
        lines: [
          { key: 'growthFactor', label: messages.growthFactor({ rate: asRate(rate), years }), figure: factor },
          costLine,
          buyingPowerLine,
        ],
      },
    ],
    assumptions: [messages.steadyRateAssumption],
    buildCharts: () => [createProjectionChart(amount, rate, yearCount)],
  };
}

function createProjectionChart(amount: Cents, rate: number, yearCount: number): LineChart {
  const years = listIntegers(0, yearCount);
  const projections = years.map((year) => projectInflation(amount, rate, year));
  return {
    type: 'line',
    title: messages.chartTitle,
    xAxis: { unit: 'years', label: everydayMessages.elapsedTime },
    yUnit: 'money',
    xValues: years,
    series: [
      { label: messages.basketCost, values: projections.map(({ futureCost }) => futureCost) },
      { label: messages.buyingPower, values: projections.map(({ buyingPower }) => buyingPower) },
    ],
  };
}
