import { defineCalculator, type LineChart, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, multiplyCents, subtractCents } from '@/engine/money';
import { asMoney, asNumber, asPercent } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/break-even';
import { reportMessages } from '@/locales/report';

export const breakEven = defineCalculator({
  id: 'break-even',
  inputs: {
    fixedCosts: { type: 'money', label: messages.fixedCosts, help: messages.fixedCostsHelp, example: 6000 },
    price: { type: 'money', label: messages.price, example: 50 },
    unitCost: { type: 'money', label: messages.unitCost, help: messages.unitCostHelp, example: 20 },
    targetProfit: { type: 'money', label: messages.targetProfit },
  },
  compute({ fixedCosts, price, unitCost, targetProfit }) {
    if (price <= unitCost) return rejectInput('price', messages.priceTooLow({ cost: asMoney(unitCost) }));

    const unitMargin = subtractCents(price, unitCost);
    const unitCount = Math.ceil((fixedCosts + targetProfit) / unitMargin);
    const revenue = multiplyCents(price, unitCount);
    const variableCosts = multiplyCents(unitCost, unitCount);
    const describeProduct = (unitAmount: Cents) =>
      reportMessages.product({ left: asNumber(unitCount), right: asMoney(unitAmount) });
    const revenueLine = createMoneyLine(messages, 'revenue', revenue, { note: describeProduct(price) });

    return {
      headline: { key: 'units', label: messages.unitsToSell, figure: asNumber(unitCount) },
      summary: messages.summary({ margin: asMoney(unitMargin) }),
      sideFigures: [
        revenueLine,
        { key: 'contributionMargin', label: messages.contributionMargin, figure: asPercent(unitMargin / price) },
      ],
      badge: null,
      sections: [
        {
          title: messages.atThatVolume,
          lines: [
            revenueLine,
            createMoneyLine(messages, 'variableCosts', variableCosts, {
              role: 'subtract',
              note: describeProduct(unitCost),
            }),
            createMoneyLine(messages, 'fixedCosts', fixedCosts, { role: 'subtract' }),
            createMoneyLine(messages, 'profit', subtractCents(revenue, variableCosts, fixedCosts), { role: 'total' }),
          ],
        },
      ],
      assumptions: [messages.beforeTaxAssumption],
      buildCharts: () => [createVolumeChart({ fixedCosts, price, unitCost }, unitCount)],
    };
  },
});

/** Ten equal steps, to about twice `unitCount`. */
function createVolumeChart(
  { fixedCosts, price, unitCost }: Record<'fixedCosts' | 'price' | 'unitCost', Cents>,
  unitCount: number,
): LineChart {
  const stepSize = Math.max(1, Math.ceil(unitCount / 5));
  const volumes = Array.from({ length: 11 }, (_, index) => index * stepSize);
  return {
    type: 'line',
    title: messages.chartTitle,
    xAxis: { unit: 'number', label: messages.units },
    yUnit: 'money',
    xValues: volumes,
    series: [
      { label: messages.revenue, values: volumes.map((volume) => multiplyCents(price, volume)) },
      { label: messages.totalCosts, values: volumes.map((volume) => fixedCosts + multiplyCents(unitCost, volume)) },
    ],
    marker: { x: unitCount, label: messages.target },
  };
}
