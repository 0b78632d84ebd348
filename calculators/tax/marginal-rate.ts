import {
  defineCalculator,
  type Line,
  type LineChart,
  type Notice,
  provinceInput,
  type Section,
  type Table,
} from '@/calculators/model';
import { insertMarkerValue } from '@/calculators/shared/chart-values';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { taxableIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { ProvinceCode } from '@/constants/provinces';
import {
  calculateReturn,
  createOrdinaryHousehold,
  findNextRateChange,
  getMarginalRate,
  getRateAbove,
  INVESTMENT_INCOME_KEYS,
  listCombinedRateBands,
  type MarginalRate,
} from '@/engine/income-tax';
import { type Cents, floorToDollars, subtractCents, toCents } from '@/engine/money';
import { asPercent, asRate, asShortMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { messages as incomeTaxMessages } from '@/locales/calculators/tax/income-tax';
import { messages } from '@/locales/calculators/tax/marginal-rate';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import type { Message } from '@/locales/message';
import { inProvince, shortProvinceNames } from '@/locales/province-phrases';

import { createAverageRateLine, createMarginalRateWorking } from './shared/rate-lines';

const MIN_CURVE_END = toCents(300_000);
const CURVE_MARGIN = 1.2;

interface RateChange {
  threshold: Cents;
  room: Cents;
  rate: number;
}

export const marginalRate = defineCalculator({
  id: 'marginal-rate',
  inputs: { taxableIncome: taxableIncomeInput, province: provinceInput },
  compute({ taxableIncome, province }) {
    // Thresholds are whole dollars, so a dollar measured from a fraction of one could span two rates.
    const household = createOrdinaryHousehold(province, floorToDollars(taxableIncome));
    const ordinary = getMarginalRate(household);
    const investmentRates = INVESTMENT_INCOME_KEYS.map((key) => ({ key, rate: getMarginalRate(household, key) }));
    const change = findRateChange(province, taxableIncome);
    const createRateLine = (key: string, label: Message, rate: MarginalRate): Line => ({
      key,
      label,
      figure: asPercent(rate.combined),
      working: createMarginalRateWorking(rate, province),
    });

    return {
      headline: createRateLine('ordinary', incomeTaxMessages.marginalRate, ordinary),
      summary: change
        ? messages.summary({ room: asShortMoney(change.room), nextRate: asPercent(change.rate) })
        : messages.topSummary({ inProvince: inProvince[province] }),
      sideFigures: [
        { key: 'federalRate', label: returnMessages.federal, figure: asPercent(ordinary.federal) },
        { key: 'provincialRate', label: shortProvinceNames[province], figure: asPercent(ordinary.provincial) },
        createAverageRateLine(calculateReturn(createOrdinaryHousehold(province, taxableIncome)).person),
      ],
      notices: listHealthLevyNotices(province, ordinary),
      sections: [
        {
          title: messages.nextDollar,
          lines: [
            createRateLine('ordinary', messages.ordinary, ordinary),
            ...investmentRates.map(({ key, rate }) => createRateLine(key, inputMessages[key], rate)),
          ],
          note: investmentRates.some(({ rate }) => rate.combined < 0) ? messages.negativeRateNote : undefined,
        },
        ...(change ? [createChangeSection(change, taxableIncome)] : []),
      ],
      links: ['capital-gains', 'dividend-tax'].map((calculatorId) => ({
        calculatorId,
        values: { province, employmentIncome: 0, otherIncome: taxableIncome },
      })),
      assumptions: [
        messages.definitionAssumption,
        messages.exclusionsAssumption({ contributions: getContributionLabels(province).all }),
      ],
      buildCharts: () => [createRateCurve(province, taxableIncome)],
      buildTables: () => [createRateTable(province, taxableIncome)],
    };
  },
});

function findRateChange(province: ProvinceCode, taxableIncome: Cents): RateChange | null {
  const threshold = findNextRateChange(province, taxableIncome);
  if (threshold === null) return null;
  return { threshold, room: subtractCents(threshold, taxableIncome), rate: getRateAbove(province, threshold) };
}

function listHealthLevyNotices(province: ProvinceCode, { healthLevy }: MarginalRate): Notice[] {
  if (healthLevy === 0) return [];
  const createMessage = province === 'QC' ? messages.healthFundNotice : messages.healthPremiumNotice;
  return [{ tone: 'info', message: createMessage({ rate: asRate(healthLevy) }) }];
}

function createChangeSection({ threshold, room, rate }: RateChange, taxableIncome: Cents): Section {
  return {
    title: messages.nextChange,
    lines: [
      createMoneyLine(messages, 'nextThreshold', threshold),
      createMoneyLine(returnMessages, 'taxableIncome', taxableIncome, { role: 'subtract' }),
      createMoneyLine(messages, 'roomToNextRate', room, { role: 'total' }),
      { key: 'nextRate', label: messages.nextRate, figure: asPercent(rate) },
    ],
  };
}

function createRateCurve(province: ProvinceCode, taxableIncome: Cents): LineChart {
  const bands = listCombinedRateBands(province);
  const curveEnd = Math.max(MIN_CURVE_END, Math.round(taxableIncome * CURVE_MARGIN));
  const thresholds = bands.map(({ from }) => from).filter((from) => from < curveEnd);
  const xValues = insertMarkerValue([...thresholds, curveEnd], taxableIncome);
  const getRateAt = (income: number) =>
    bands.find(({ upTo }) => upTo === null || income < upTo)?.rates.otherIncome ?? 0;
  return {
    type: 'line',
    title: messages.curveTitle,
    xAxis: { unit: 'money', label: returnMessages.taxableIncome },
    yUnit: 'percent',
    xValues,
    series: [{ label: incomeTaxMessages.marginalRate, values: xValues.map(getRateAt) }],
    stepped: true,
    marker: { x: taxableIncome, label: messages.you },
  };
}

function createRateTable(province: ProvinceCode, taxableIncome: Cents): Table {
  const investmentKeys = ['capitalGains', 'eligibleDividends'] as const;
  return {
    title: messages.tableTitle({ inProvince: inProvince[province] }),
    headings: [messages.incomeOver, messages.ordinaryHeading, ...investmentKeys.map((key) => inputMessages[key])],
    rows: listCombinedRateBands(province).map(({ from, upTo, rates }) => ({
      label: asShortMoney(from),
      cells: [asPercent(rates.otherIncome), ...investmentKeys.map((key) => asPercent(rates[key]))],
      highlighted: taxableIncome >= from && (upTo === null || taxableIncome < upTo),
    })),
    note: messages.tableNote,
  };
}
