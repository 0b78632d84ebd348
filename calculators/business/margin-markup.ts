import { createOptions, defineCalculator, type Line, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, divideCents, multiplyCents, subtractCents } from '@/engine/money';
import { asMoney, asPercent } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/margin-markup';
import { reportMessages } from '@/locales/report';

export const marginMarkup = defineCalculator({
  id: 'margin-markup',
  inputs: {
    cost: { type: 'money', label: messages.cost, example: 60, min: 0.01 },
    known: {
      type: 'choice',
      label: messages.known,
      options: createOptions(['price', 'margin', 'markup'], messages),
      default: 'price',
    },
    price: { type: 'money', label: messages.sellingPrice, example: 100, min: 0.01, showWhen: { known: 'price' } },
    margin: {
      type: 'percent',
      label: messages.margin,
      example: 40,
      quickValues: [20, 30, 40, 50, 60],
      showWhen: { known: 'margin' },
    },
    // A markup is a share of the cost, so unlike other percentages it often exceeds 100.
    markup: {
      type: 'percent',
      label: messages.markup,
      example: 50,
      max: 10_000,
      quickValues: [25, 50, 100, 200],
      showWhen: { known: 'markup' },
    },
  },
  compute({ cost, known, price, margin, markup }) {
    if (margin === 1) return rejectInput('margin', messages.marginTooHigh);

    const sellingPrice = { price, margin: divideCents(cost, 1 - margin), markup: multiplyCents(cost, 1 + markup) }[
      known
    ];
    const profit = subtractCents(sellingPrice, cost);
    const priceLine = createMoneyLine(messages, 'sellingPrice', sellingPrice);
    const profitLine = createMoneyLine(messages, 'profit', profit, { role: 'total' });
    const marginLine = createRatioLine('margin', profit, sellingPrice);
    const markupLine = createRatioLine('markup', profit, cost);

    return {
      headline: known === 'price' ? marginLine : priceLine,
      summary: messages.summary,
      sideFigures: [profitLine, known === 'markup' ? marginLine : markupLine],
      badge: null,
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            priceLine,
            createMoneyLine(messages, 'cost', cost, { role: 'subtract' }),
            profitLine,
            marginLine,
            markupLine,
          ],
        },
      ],
      links: profit > 0 ? [{ calculatorId: 'break-even', values: { price: sellingPrice, unitCost: cost } }] : [],
    };
  },
});

function createRatioLine(key: 'margin' | 'markup', profit: Cents, base: Cents): Line {
  return {
    key,
    label: messages[key],
    figure: asPercent(profit / base),
    note: reportMessages.quotient({ left: asMoney(profit), right: asMoney(base) }),
  };
}
