import { createOptions, defineCalculator, provinceInput, type Section } from '@/calculators/model';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { compareRemittanceMethods, type MethodComparison } from '@/engine/business/quick-method';
import { getMagnitude, subtractCents, sumCents, toCents } from '@/engine/money';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/quick-method';
import { quickMethodTable } from '@/rates/quick-method';

import { createRatedLine } from './shared/lines';

const { salesLimit, resaleCostShare } = quickMethodTable.federal;

export const quickMethod = defineCalculator({
  id: 'quick-method',
  inputs: {
    sales: {
      type: 'money',
      label: messages.sales,
      help: messages.salesHelp,
      example: 100_000,
      quickValues: [50_000, 100_000, 200_000, 300_000],
    },
    expenses: { type: 'money', label: messages.expenses, help: messages.expensesHelp, example: 10_000 },
    business: {
      type: 'choice',
      label: messages.business,
      help: messages.businessHelp({ share: asRate(resaleCostShare) }),
      options: createOptions(['services', 'resale'], messages),
      default: 'services',
    },
    province: provinceInput,
    otherSales: {
      type: 'list',
      label: messages.otherSales,
      group: messages.otherSalesGroup,
      rowLabel: messages.destination,
      addLabel: messages.addDestination,
      maxRows: 12,
      columns: { province: provinceInput, amount: { type: 'money', label: messages.sales } },
    },
  },
  compute({ sales, otherSales, ...registrant }) {
    const comparisons = compareRemittanceMethods({
      ...registrant,
      sales: [{ province: registrant.province, amount: sales }, ...otherSales],
    });
    const quickRemittance = sumCents(comparisons.map((comparison) => comparison.quickRemittance));
    const regularRemittance = sumCents(comparisons.map((comparison) => comparison.regularRemittance));
    const savings = subtractCents(regularRemittance, quickRemittance);
    const difference = asMoney(getMagnitude(savings));
    const exceedsSalesLimit = comparisons.some((comparison) => comparison.exceedsSalesLimit);

    return {
      headline: createMoneyLine(messages, 'quickRemittance', quickRemittance),
      summary: savings >= 0 ? messages.quickSaves({ difference }) : messages.regularSaves({ difference }),
      sideFigures: [
        createMoneyLine(messages, 'regularRemittance', regularRemittance),
        createMoneyLine(messages, 'savings', savings),
      ],
      notices: exceedsSalesLimit
        ? [{ tone: 'danger', message: messages.salesLimitNotice({ limit: asShortMoney(toCents(salesLimit)) }) }]
        : [],
      sections: comparisons.flatMap(createMethodSections),
      assumptions: [messages.creditAssumption, messages.incomeAssumption],
    };
  },
});

function createMethodSections(comparison: MethodComparison): Section[] {
  const tax = messages[comparison.tax];
  return [
    {
      title: messages.quickSection({ tax }),
      lines: prefixKeys(`${comparison.tax}Quick`, [
        createRatedLine(messages, 'shareOfSales', comparison.quickCharges),
        createRatedLine(messages, 'credit', [comparison.quickCredit], { role: 'subtract' }),
        createMoneyLine(messages, 'remittance', comparison.quickRemittance, { role: 'total' }),
      ]),
      note: comparison.tax === 'gstHst' ? messages.excludedBusinesses : undefined,
    },
    {
      title: messages.regularSection({ tax }),
      lines: prefixKeys(`${comparison.tax}Regular`, [
        createRatedLine(messages, 'collected', comparison.collected),
        createRatedLine(messages, 'inputCredits', [comparison.inputCredits], { role: 'subtract' }),
        createMoneyLine(messages, 'remittance', comparison.regularRemittance, { role: 'total' }),
      ]),
    },
  ];
}
