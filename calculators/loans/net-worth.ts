import { defineCalculator, MAX_DOLLARS } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getMagnitude, subtractCents, sumAmounts } from '@/engine/money';
import { asMoney, asPercent } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/net-worth';

const ASSET_KEYS = ['cash', 'registeredSavings', 'investments', 'realEstate', 'otherAssets'] as const;
const LIABILITY_KEYS = ['mortgage', 'loans', 'creditCards', 'otherDebts'] as const;

// Statements show a debt with or without a minus sign, and both mean money owed.
const liabilityInput = { type: 'money', min: -MAX_DOLLARS } as const;

export const netWorth = defineCalculator({
  id: 'net-worth',
  inputs: {
    cash: { type: 'money', label: messages.cash, example: 12_000 },
    registeredSavings: { type: 'money', label: messages.registeredSavings, example: 60_000 },
    investments: { type: 'money', label: messages.investments },
    realEstate: { type: 'money', label: messages.realEstate },
    otherAssets: { type: 'money', label: messages.otherAssets },
    mortgage: { ...liabilityInput, label: messages.mortgage, help: messages.liabilityHelp },
    loans: { ...liabilityInput, label: messages.loans, example: 15_000 },
    creditCards: { ...liabilityInput, label: messages.creditCards },
    otherDebts: { ...liabilityInput, label: messages.otherDebts },
  },
  compute(values) {
    const assets = ASSET_KEYS.map((key) => ({ key, amount: values[key] }));
    const liabilities = LIABILITY_KEYS.map((key) => ({ key, amount: getMagnitude(values[key]) }));
    const totalAssets = sumAmounts(assets);
    const totalLiabilities = sumAmounts(liabilities);
    const groups = [
      {
        title: messages.owned,
        items: assets,
        totalLine: createMoneyLine(messages, 'totalAssets', totalAssets, { role: 'total' }),
      },
      {
        title: messages.owed,
        items: liabilities,
        totalLine: createMoneyLine(messages, 'totalLiabilities', totalLiabilities, { role: 'total' }),
      },
    ];

    return {
      headline: createMoneyLine(messages, 'netWorth', subtractCents(totalAssets, totalLiabilities)),
      summary:
        totalAssets === 0
          ? messages.noAssets
          : messages.summary({ ratio: asPercent(totalLiabilities / totalAssets, { decimals: 0 }) }),
      sideFigures: groups.map(({ totalLine }) => totalLine),
      badge: null,
      sections: groups.map(({ title, items, totalLine }) => ({
        title,
        lines: [
          ...items.map(({ key, amount }) => createMoneyLine(messages, key, amount, { hideWhenZero: true })),
          totalLine,
        ],
      })),
      assumptions: [messages.beforeTaxAssumption],
      buildCharts: () => [
        {
          type: 'donut',
          title: messages.assetMix,
          slices: assets.map(({ key, amount }) => ({ label: messages[key], figure: asMoney(amount) })),
        },
      ],
    };
  },
});
