import { type BarChart, defineCalculator, type Line } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { CHARGE_KEYS, getChargeLabel } from '@/calculators/shared/return-charges';
import { PROVINCE_CODES } from '@/constants/provinces';
import { roundToCents, subtractCents } from '@/engine/money';
import { asMoney, asNumber } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages as incomeTaxMessages } from '@/locales/calculators/tax/income-tax';
import { messages } from '@/locales/calculators/tax/province-comparison';
import { inProvince } from '@/locales/province-phrases';
import { provinceNames } from '@/locales/provinces';

import { calculateYear, createAfterTaxLines, type YearResult } from './shared/after-tax-income';
import { incomeMixInputs } from './shared/return-inputs';

export const provinceComparison = defineCalculator({
  id: 'province-comparison',
  inputs: incomeMixInputs,
  compute(values) {
    const { province, ...person } = values;
    const own = calculateYear(province, person);
    const ranking = PROVINCE_CODES.map((code) => (code === province ? own : calculateYear(code, person))).sort(
      (a, b) => b.afterTaxIncome - a.afterTaxIncome,
    );
    const best = ranking[0] ?? own;
    const worst = ranking[ranking.length - 1] ?? own;
    const rank = 1 + ranking.filter(({ afterTaxIncome }) => afterTaxIncome > own.afterTaxIncome).length;

    return {
      headline: createMoneyLine(incomeTaxMessages, 'afterTaxIncome', own.afterTaxIncome),
      summary:
        rank === 1
          ? messages.bestSummary({ inProvince: inProvince[province] })
          : messages.summary({
              inProvince: inProvince[province],
              inBestProvince: inProvince[best.province],
              difference: asMoney(subtractCents(best.afterTaxIncome, own.afterTaxIncome), { decimals: 0 }),
            }),
      sideFigures: [
        {
          key: 'rank',
          label: messages.rank,
          figure: asNumber(rank, { suffix: messages.outOf({ total: ranking.length }) }),
        },
        { key: 'highest', label: messages.highest, figure: asMoney(best.afterTaxIncome, { decimals: 0 }) },
        { key: 'lowest', label: messages.lowest, figure: asMoney(worst.afterTaxIncome, { decimals: 0 }) },
      ],
      sections: [
        { title: messages.differenceTitle, lines: ranking.map((year) => createDifferenceLine(year, own)) },
        { title: provinceNames[province], lines: createAfterTaxLines(own) },
      ],
      links: [{ calculatorId: 'income-tax', values }],
      assumptions: [
        messages.costOfLivingAssumption,
        incomeTaxMessages.singleAssumption,
        incomeTaxMessages.quebecAssumption,
      ],
      buildCharts: () => [createRankingChart(ranking, own)],
    };
  },
});

function createDifferenceLine(year: YearResult, own: YearResult): Line {
  const { province, taxReturn, payrollTax, afterTaxIncome } = year;
  const amounts = [
    { label: incomeTaxMessages.cashIncome, amount: taxReturn.cashIncome },
    ...CHARGE_KEYS.map((key) => ({ label: getChargeLabel(key, province), amount: -taxReturn[key] })),
    { label: payMessages.payrollTax, amount: -payrollTax.amount },
    { label: returnMessages.refundableCredits, amount: taxReturn.refundableCredits },
  ].filter(({ amount }) => amount !== 0);

  return {
    key: `difference${province}`,
    label: provinceNames[province],
    note: year === own ? messages.ownProvince : messages.keepNote({ amount: asMoney(afterTaxIncome) }),
    figure: asMoney(subtractCents(afterTaxIncome, own.afterTaxIncome), { signed: true }),
    role: 'info',
    working: {
      steps: [...amounts, { label: incomeTaxMessages.afterTaxIncome, amount: afterTaxIncome }].map(
        ({ label, amount }) => ({ label, figure: asMoney(roundToCents(amount)) }),
      ),
    },
  };
}

function createRankingChart(ranking: readonly YearResult[], own: YearResult): BarChart {
  return {
    type: 'bars',
    title: messages.ranking,
    bars: ranking.map((year) => ({
      label: provinceNames[year.province],
      figure: asMoney(subtractCents(year.taxReturn.cashIncome, year.afterTaxIncome), { decimals: 0 }),
      highlighted: year === own,
    })),
  };
}
