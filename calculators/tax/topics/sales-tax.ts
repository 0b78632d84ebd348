import { type BarChart, createOptions, defineCalculator, type Line, provinceInput } from '@/calculators/model';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import { PROVINCE_CODES, type ProvinceCode } from '@/constants/provinces';
import { type Cents, subtractCents } from '@/engine/money';
import {
  addSalesTax,
  getCombinedRate,
  getSalesTaxRates,
  GST_ONLY_RATES,
  removeSalesTax,
  roundForCash,
} from '@/engine/sales-tax';
import { asMoney, asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/sales-tax';
import { inProvince } from '@/locales/province-phrases';
import { provinceNames } from '@/locales/provinces';

export const salesTax = defineCalculator({
  id: 'sales-tax',
  inputs: {
    direction: {
      type: 'choice',
      label: messages.direction,
      options: createOptions(['add', 'remove'], messages),
      default: 'add',
    },
    amount: {
      type: 'money',
      label: messages.subtotal,
      variants: [{ when: { direction: 'remove' }, label: messages.total }],
      example: 100,
      quickValues: [20, 50, 100, 500, 1000],
    },
    province: provinceInput,
    gstOnly: { type: 'switch', label: messages.gstOnly, help: messages.gstOnlyHelp },
    payingCash: { type: 'switch', label: messages.payingCash, help: messages.payingCashHelp },
  },
  compute({ direction, amount, province, gstOnly, payingCash }) {
    const rates = gstOnly ? GST_ONLY_RATES : getSalesTaxRates(province);
    const purchase = direction === 'add' ? addSalesTax(amount, rates) : removeSalesTax(amount, rates);
    const subtotalLine: Line = { key: 'subtotal', label: messages.subtotal, figure: asMoney(purchase.subtotal) };
    const taxLines = createSalesTaxLines(purchase, province);
    const totalLine: Line = { key: 'total', label: messages.total, figure: asMoney(purchase.total), role: 'total' };

    return {
      headline: direction === 'add' ? totalLine : subtotalLine,
      summary: messages.summary({ tax: asMoney(purchase.totalTax), inProvince: inProvince[province] }),
      sideFigures: [
        ...taxLines,
        { key: 'combinedRate', label: messages.combinedRate, figure: asRate(getCombinedRate(rates)) },
      ],
      sections: [
        {
          title: messages.receipt,
          lines: [subtotalLine, ...taxLines, totalLine, ...(payingCash ? createCashLines(purchase.total) : [])],
        },
      ],
      assumptions: [messages.generalRateAssumption],
      buildCharts: () => (gstOnly ? [] : [createProvinceChart(purchase.subtotal, province)]),
    };
  },
});

function createCashLines(total: Cents): Line[] {
  const cashTotal = roundForCash(total);
  return [
    { key: 'cashRounding', label: messages.cashRounding, figure: asMoney(subtractCents(cashTotal, total)) },
    { key: 'cashTotal', label: messages.cashTotal, figure: asMoney(cashTotal), role: 'total' },
  ];
}

function createProvinceChart(subtotal: Cents, ownProvince: ProvinceCode): BarChart {
  const bars = PROVINCE_CODES.map((province) => ({
    label: provinceNames[province],
    figure: asMoney(addSalesTax(subtotal, getSalesTaxRates(province)).total),
    highlighted: province === ownProvince,
  }));
  return {
    type: 'bars',
    title: messages.totalAcrossCanada,
    bars: bars.sort((a, b) => a.figure.value - b.figure.value),
  };
}
