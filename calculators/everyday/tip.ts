import {
  type AmountOrPercent,
  createOptions,
  createRateStep,
  defineCalculator,
  defineInputs,
  type Line,
  provinceInput,
  rejectInput,
  resolveAmount,
  type Table,
  type ValuesOf,
} from '@/calculators/model';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import { getMealTaxRates, isMealPstExempt, roundUpToWholeShares } from '@/engine/everyday/bill';
import { addCents, type Cents, getRatio, multiplyCents, subtractCents } from '@/engine/money';
import { addSalesTax, removeSalesTax } from '@/engine/sales-tax';
import { asMoney, asPercent, asRate } from '@/lib/figure';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { messages } from '@/locales/calculators/everyday/tip';
import { reportMessages } from '@/locales/report';
import { salesTaxTable } from '@/rates/sales-tax';

import { createShareFigure, createSplitSections, peopleInput } from './shared/split';

const PRESET_RATES = { good: 0.15, great: 0.18, outstanding: 0.2 };
const COMPARED_RATES = [0.1, 0.15, 0.18, 0.2, 0.25];

interface Bill {
  subtotal: Cents;
  total: Cents;
  taxLines: Line[];
}

const inputs = defineInputs({
  bill: {
    type: 'money',
    label: messages.subtotal,
    variants: [{ when: { includesTax: true }, label: messages.billTotal }],
    example: 85,
  },
  includesTax: { type: 'switch', label: messages.includesTax },
  service: {
    type: 'choice',
    label: messages.tip,
    control: 'tiles',
    options: [
      { ...createPresetOption('good'), icon: 'thumbs-up-outline' },
      { ...createPresetOption('great'), icon: 'happy-outline' },
      { ...createPresetOption('outstanding'), icon: 'sparkles-outline' },
      { value: 'custom', label: messages.custom, description: messages.customDescription, icon: 'create-outline' },
    ],
    default: 'great',
  },
  customTip: {
    type: 'amountOrPercent',
    label: messages.customTip,
    default: { mode: 'percent', value: 10 },
    quickPercents: [0, 5, 10, 12, 25],
    showWhen: { service: 'custom' },
  },
  people: peopleInput,
  tipBase: {
    type: 'choice',
    label: messages.tipBase,
    options: createOptions(['beforeTax', 'afterTax'], messages),
    default: 'beforeTax',
  },
  roundUp: { type: 'switch', label: messages.roundUp, help: messages.roundUpHelp },
  province: { ...provinceInput, group: messages.tax },
  billTax: { type: 'money', label: messages.billTax, help: messages.billTaxHelp, nullable: true, group: messages.tax },
});

export const tip = defineCalculator({
  id: 'tip',
  inputs,
  compute(values) {
    const { service, people } = values;
    const bill = readBill(values);
    if (bill.subtotal < 0) return rejectInput('billTax', messages.taxAboveBill);

    const chosenTip: AmountOrPercent =
      service === 'custom' ? values.customTip : { mode: 'percent', value: PRESET_RATES[service] };
    const chosenRate = chosenTip.mode === 'percent' ? chosenTip.value : null;
    const base = values.tipBase === 'beforeTax' ? bill.subtotal : bill.total;
    const baseTip = resolveAmount(chosenTip, base);
    const exactTotal = addCents(bill.total, baseTip);
    const total = values.roundUp ? roundUpToWholeShares(exactTotal, people) : exactTotal;
    const totalTip = subtractCents(total, bill.total);

    const billLine: Line = { key: 'billTotal', label: messages.billTotal, figure: asMoney(bill.total), role: 'total' };
    const totalLine: Line = { key: 'total', label: messages.total, figure: asMoney(total), role: 'total' };

    return {
      headline: people > 1 ? createShareFigure(total, people) : totalLine,
      summary: messages.summary({
        tip: asMoney(totalTip),
        rate: asPercent(getRatio(totalTip, bill.subtotal), { maxDecimals: 1 }),
      }),
      badge: everydayMessages.salesTaxBadge({ year: salesTaxTable.taxYear }),
      sideFigures: [
        { key: 'tip', label: messages.tip, figure: asMoney(totalTip) },
        { ...billLine, label: messages.bill },
        ...(people > 1 ? [{ ...totalLine, label: reportMessages.total }] : []),
      ],
      sections: [
        ...createSplitSections(total, people),
        {
          title: reportMessages.breakdown,
          lines: [
            { key: 'subtotal', label: messages.subtotal, figure: asMoney(bill.subtotal) },
            ...bill.taxLines,
            billLine,
            {
              key: 'baseTip',
              label: messages.tip,
              figure: asMoney(baseTip),
              working: chosenRate === null ? undefined : { steps: [createRateStep(chosenRate, base, baseTip)] },
            },
            {
              key: 'rounding',
              label: messages.rounding,
              figure: asMoney(subtractCents(total, exactTotal)),
              hideWhenZero: true,
            },
            totalLine,
          ],
        },
      ],
      estimatedInputs: { billTax: asMoney(subtractCents(bill.total, bill.subtotal)) },
      assumptions:
        values.billTax === null
          ? [isMealPstExempt(values.province) ? messages.foodOnlyAssumption : messages.generalRateAssumption]
          : [],
      buildTables: () => [createRateTable(bill, chosenRate)],
    };
  },
});

function createPresetOption<Preset extends keyof typeof PRESET_RATES>(value: Preset) {
  return {
    value,
    label: reportMessages.verbatim({ value: asRate(PRESET_RATES[value]) }),
    description: messages[value],
  };
}

function readBill({ bill, includesTax, billTax, province }: ValuesOf<typeof inputs>): Bill {
  if (billTax === null) {
    const rates = getMealTaxRates(province);
    const purchase = includesTax ? removeSalesTax(bill, rates) : addSalesTax(bill, rates);
    return { subtotal: purchase.subtotal, total: purchase.total, taxLines: createSalesTaxLines(purchase, province) };
  }
  const subtotal = includesTax ? subtractCents(bill, billTax) : bill;
  const taxLines = [{ key: 'tax', label: messages.tax, figure: asMoney(billTax) }];
  return { subtotal, total: addCents(subtotal, billTax), taxLines };
}

function createRateTable({ subtotal, total }: Bill, chosenRate: number | null): Table {
  return {
    title: messages.otherRates,
    headings: [messages.tip, messages.beforeTax, messages.afterTax],
    rows: COMPARED_RATES.map((rate) => ({
      label: asRate(rate),
      cells: [asMoney(multiplyCents(subtotal, rate)), asMoney(multiplyCents(total, rate))],
      highlighted: rate === chosenRate,
    })),
  };
}
