import {
  type AmountOrPercent,
  createOptions,
  createRateStep,
  defineCalculator,
  type Line,
  provinceInput,
  rejectInput,
  resolveAmount,
} from '@/calculators/model';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import { type Cents, getRatio, multiplyCents, subtractCents } from '@/engine/money';
import { addSalesTax, getSalesTaxRates, GST_ONLY_RATES } from '@/engine/sales-tax';
import { asMoney, asNumber, asPercent } from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/discount';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { reportMessages } from '@/locales/report';
import { salesTaxTable } from '@/rates/sales-tax';

import { createWorkedLine } from './shared/working';

/** In the order in which they apply. */
const DISCOUNT_KEYS = ['discount', 'secondDiscount', 'thirdDiscount'] as const;

export const discount = defineCalculator({
  id: 'discount',
  inputs: {
    price: { type: 'money', label: messages.regularPrice, example: 120 },
    discount: {
      type: 'amountOrPercent',
      label: messages.discount,
      example: { mode: 'percent', value: 30 },
      quickPercents: [10, 20, 30, 40, 50],
    },
    secondDiscount: {
      type: 'amountOrPercent',
      label: messages.secondDiscount,
      help: messages.secondDiscountHelp,
      default: { mode: 'percent', value: 0 },
      quickPercents: [0, 10, 15, 20, 25],
    },
    province: provinceInput,
    thirdDiscount: { type: 'amountOrPercent', label: messages.thirdDiscount, group: reportMessages.moreOptions },
    quantity: {
      type: 'integer',
      label: everydayMessages.quantity,
      default: 1,
      min: 1,
      max: 999,
      step: 1,
      group: reportMessages.moreOptions,
    },
    taxes: {
      type: 'choice',
      label: messages.tax,
      options: createOptions(['allTaxes', 'gstOnly', 'noTax'], messages),
      default: 'allTaxes',
      group: reportMessages.moreOptions,
    },
  },
  compute(values) {
    const { price, quantity, province } = values;
    const regularPrice = multiplyCents(price, quantity);
    const discountLines: Line[] = [];
    let salePrice = regularPrice;
    for (const key of DISCOUNT_KEYS) {
      const reduction = resolveAmount(values[key], salePrice);
      if (reduction > salePrice) return rejectInput(key, messages.abovePrice({ price: asMoney(salePrice) }));
      discountLines.push(createDiscountLine(key, values[key], salePrice, reduction));
      salePrice = subtractCents(salePrice, reduction);
    }

    const taxRates = { allTaxes: getSalesTaxRates(province), gstOnly: GST_ONLY_RATES, noTax: [] }[values.taxes];
    const purchase = addSalesTax(salePrice, taxRates);
    const savings = subtractCents(regularPrice, salePrice);
    const effectiveRate = asPercent(getRatio(savings, regularPrice), { maxDecimals: 2 });
    const regularLine: Line = { key: 'regularPrice', label: messages.regularPrice, figure: asMoney(regularPrice) };
    const saleLine: Line = { key: 'salePrice', label: messages.salePrice, figure: asMoney(salePrice), role: 'total' };
    const totalLine: Line = { key: 'total', label: messages.total, figure: asMoney(purchase.total), role: 'total' };

    return {
      headline: totalLine,
      summary: messages.summary({ savings: asMoney(savings), rate: effectiveRate }),
      badge: everydayMessages.salesTaxBadge({ year: salesTaxTable.taxYear }),
      sideFigures: [
        saleLine,
        { key: 'tax', label: messages.tax, figure: asMoney(purchase.totalTax) },
        { key: 'savings', label: messages.savings, figure: asMoney(savings) },
      ],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            quantity > 1 ? createWorkedLine(regularLine, [asNumber(quantity), '×', asMoney(price)]) : regularLine,
            ...discountLines,
            saleLine,
            ...createSalesTaxLines(purchase, province),
            totalLine,
          ],
        },
      ],
      assumptions: [messages.orderAssumption, messages.couponAssumption],
      buildCharts: () => [
        {
          type: 'bars',
          title: messages.atCheckout,
          bars: [
            { label: messages.withoutDiscount, figure: asMoney(addSalesTax(regularPrice, taxRates).total) },
            { label: messages.total, figure: asMoney(purchase.total), highlighted: true },
          ],
        },
      ],
    };
  },
});

function createDiscountLine(
  key: (typeof DISCOUNT_KEYS)[number],
  offer: AmountOrPercent,
  base: Cents,
  reduction: Cents,
): Line {
  return {
    key,
    label: messages[key],
    figure: asMoney(reduction),
    role: 'subtract',
    hideWhenZero: true,
    working: offer.mode === 'percent' ? { steps: [createRateStep(offer.value, base, reduction)] } : undefined,
  };
}
