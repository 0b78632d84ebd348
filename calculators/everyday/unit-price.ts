import {
  createOptions,
  defineCalculator,
  defineInputs,
  getCellKey,
  type Line,
  rejectInput,
  type ValuesOf,
} from '@/calculators/model';
import { type PackagePricing, pricePackage, PRICING_BASES } from '@/engine/everyday/unit-price';
import { toCents } from '@/engine/money';
import { asMoney, asNumber, asPercent, asText, asUnitPrice, type NumericFigure } from '@/lib/figure';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { basisSuffixes, messages } from '@/locales/calculators/everyday/unit-price';
import { unitSymbols } from '@/locales/calculators/everyday/units';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { asMeasure } from './shared/figures';
import { createWorkedLine } from './shared/working';

const columns = defineInputs({
  name: { type: 'text', label: messages.name, placeholder: messages.optional },
  price: { type: 'money', label: everydayMessages.price, example: 5, min: 0.01, max: 1_000_000, halfWidth: true },
  packCount: { type: 'integer', label: messages.packCount, default: 1, min: 1, max: 1000, halfWidth: true },
  size: { type: 'decimal', label: messages.size, example: 500, min: 0.01, max: 100_000, halfWidth: true },
  unit: {
    type: 'choice',
    label: messages.unit,
    options: createOptions(
      ['gram', 'kilogram', 'ounce', 'pound', 'millilitre', 'litre', 'imperialFluidOunce', 'usFluidOunce', 'item'],
      { ...unitSymbols, item: messages.items },
    ),
    default: 'gram',
    halfWidth: true,
  },
});

interface Offer extends PackagePricing, Pick<ValuesOf<typeof columns>, 'price'> {
  rowIndex: number;
  label: Message;
  figure: NumericFigure;
}

export const unitPrice = defineCalculator({
  id: 'unit-price',
  inputs: {
    packages: {
      type: 'list',
      label: messages.packages,
      help: messages.packagesHelp,
      rowLabel: messages.product,
      addLabel: messages.addProduct,
      columns,
      example: [
        { price: 6.49, size: 400, unit: 'gram' },
        { price: 13.99, size: 2, unit: 'pound' },
      ],
      minRows: 2,
      maxRows: 12,
    },
  },
  compute({ packages }) {
    const offers = packages.map(createOffer);
    const mismatch = offers.find(({ dimension }) => dimension !== offers[0]?.dimension);
    if (mismatch) return rejectInput(getCellKey('packages', mismatch.rowIndex, 'unit'), messages.mixedDimensions);

    const ranking = offers.sort((a, b) => a.unitPrice - b.unitPrice);
    const [best, runnerUp] = ranking;
    if (!best || !runnerUp) throw new RangeError(`packages has ${packages.length} rows; minRows is 2`);

    const savingsRate = asPercent(1 - best.unitPrice / runnerUp.unitPrice, { maxDecimals: 1 });
    const savings = toCents((runnerUp.unitPrice - best.unitPrice) * best.basisCount);
    const isTie = best.unitPrice === runnerUp.unitPrice;
    const names = { best: best.label, runnerUp: runnerUp.label };

    return {
      headline: {
        key: 'bestBuy',
        label: messages.bestBuy,
        figure: isTie ? asText('tie', messages.tie) : asText(String(best.rowIndex + 1), best.label),
      },
      summary: isTie ? messages.tieSummary(names) : messages.summary({ ...names, rate: savingsRate }),
      badge: null,
      sideFigures: [
        { key: 'bestUnitPrice', label: messages.unitPrice, figure: best.figure },
        { key: 'savings', label: messages.savings, figure: asMoney(savings) },
      ],
      sections: [{ title: reportMessages.breakdown, lines: ranking.map((offer) => createOfferLine(offer, best)) }],
      assumptions: [messages.savingsAssumption],
      buildCharts: () => [
        {
          type: 'bars',
          title: messages.ranking,
          bars: ranking.map((offer) => ({
            label: offer.label,
            figure: offer.figure,
            highlighted: offer.unitPrice === best.unitPrice,
          })),
        },
      ],
    };
  },
});

function createOffer({ name, price, size, packCount, unit }: ValuesOf<typeof columns>, rowIndex: number): Offer {
  const pricing = pricePackage(price, size * packCount, unit);
  return {
    ...pricing,
    price,
    rowIndex,
    label: name ? reportMessages.verbatim({ value: name }) : messages.numberedProduct({ number: rowIndex + 1 }),
    figure: asUnitPrice(pricing.unitPrice, { suffix: basisSuffixes[pricing.dimension] }),
  };
}

function createOfferLine(offer: Offer, best: Offer): Line {
  const basis = PRICING_BASES[offer.dimension];
  const asQuantity = (value: number) => (basis.unit === 'item' ? asNumber(value) : asMeasure(value, basis.unit));
  const premium = offer.unitPrice / best.unitPrice - 1;
  return createWorkedLine(
    {
      key: `unitPrice${offer.rowIndex + 1}`,
      label: offer.label,
      figure: offer.figure,
      note: premium > 0 ? messages.premium({ rate: asPercent(premium, { maxDecimals: 1 }) }) : messages.bestBuy,
    },
    [[asMoney(offer.price), '÷', asQuantity(offer.quantity)], '×', asQuantity(basis.quantity)],
  );
}
