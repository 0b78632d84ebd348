import { defineCalculator, type Line, type Notice, type Table } from '@/calculators/model';
import { getEvenShare } from '@/engine/even-shares';
import {
  calculateGroceriesBenefit,
  type GroceriesBenefit,
  type GroceriesBenefitFamily,
} from '@/engine/family-benefits';
import { asDate, asMoney } from '@/lib/figure';
import { benefitMessages } from '@/locales/calculators/tax/benefits';
import { messages } from '@/locales/calculators/tax/groceries-benefit';
import { reportMessages } from '@/locales/report';
import { familyBenefitsTable } from '@/rates/family-benefits';

import {
  benefitInputs,
  childCountInput,
  createBenefitCurve,
  createIncomeTestWorking,
  createPerPersonWorking,
  createReductionLine,
  createSharedCustodyLine,
  filingAssumption,
  paymentPeriodBadge,
} from './shared/benefit-report';

const CURVE_MAX_DOLLARS = 100_000;
const { childUnderAge, perAdult, perChild } = familyBenefitsTable.groceriesBenefit;

export const groceriesBenefit = defineCalculator({
  id: 'groceries-benefit',
  inputs: {
    familyNetIncome: {
      ...benefitInputs.familyNetIncome,
      example: 35_000,
      quickValues: [15_000, 25_000, 35_000, 50_000, 65_000],
    },
    hasSpouse: benefitInputs.hasSpouse,
    children: { ...childCountInput, label: messages.children({ age: childUnderAge }), profile: 'childCount' },
    sharedCustody: { ...benefitInputs.sharedCustody, showWhen: { children: { atLeast: 1 } } },
  },
  compute({ children, ...values }) {
    const family = { ...values, childCount: children };
    const benefit = calculateGroceriesBenefit(family);
    const yearlyLine: Line = {
      key: 'yearly',
      label: benefitMessages.yearlyBenefit,
      figure: asMoney(benefit.yearly),
      role: 'total',
    };

    return {
      headline: yearlyLine,
      summary: benefit.yearly > 0 ? messages.summary : benefitMessages.incomeTooHigh,
      sideFigures: [{ key: 'quarterly', label: messages.quarterly, figure: asMoney(benefit.quarterly) }],
      badge: paymentPeriodBadge,
      notices: benefit.yearly > 0 ? [createSupplementNotice(benefit)] : [],
      sections: [{ title: reportMessages.breakdown, lines: [...createAmountLines(family, benefit), yearlyLine] }],
      assumptions: [filingAssumption, messages.scopeAssumption({ age: childUnderAge })],
      buildCharts: () => [
        createBenefitCurve(family.familyNetIncome, CURVE_MAX_DOLLARS, [
          {
            label: benefitMessages.yearlyBenefit,
            getYearlyAmount: (familyNetIncome) => calculateGroceriesBenefit({ ...family, familyNetIncome }).yearly,
          },
        ]),
      ],
      buildTables: () => (benefit.yearly > 0 ? [createPaymentTable(benefit)] : []),
    };
  },
});

function createAmountLines({ hasSpouse, childCount }: GroceriesBenefitFamily, benefit: GroceriesBenefit): Line[] {
  return [
    {
      key: 'adultAmount',
      label: hasSpouse ? messages.coupleAmount : messages.adultAmount,
      figure: asMoney(benefit.adultAmount),
      working: createPerPersonWorking(hasSpouse ? 2 : 1, perAdult, benefit.adultAmount),
    },
    {
      key: 'childAmount',
      label: messages.childAmount,
      figure: asMoney(benefit.childAmount),
      hideWhenZero: true,
      ...(hasSpouse
        ? { working: createPerPersonWorking(childCount, perChild, benefit.childAmount) }
        : { note: messages.firstChildNote }),
    },
    {
      key: 'singleSupplement',
      label: messages.singleSupplement,
      figure: asMoney(benefit.singleSupplement),
      hideWhenZero: true,
      working: benefit.supplementPhaseIn ? createIncomeTestWorking(benefit.supplementPhaseIn) : undefined,
    },
    createReductionLine('reduction', benefit.reduction),
    createSharedCustodyLine('sharedCustodyReduction', benefit.sharedCustodyReduction),
  ];
}

function createSupplementNotice({ proposedSupplement }: GroceriesBenefit): Notice {
  const year = familyBenefitsTable.proposedGroceriesSupplement.paymentYear;
  return { tone: 'info', message: messages.proposedSupplement({ year, amount: asMoney(proposedSupplement) }) };
}

function createPaymentTable({ yearly, isLumpSum }: GroceriesBenefit): Table {
  const { months } = familyBenefitsTable.groceriesBenefitPayments;
  const paymentMonths = isLumpSum ? months.slice(0, 1) : months;
  return {
    title: messages.payments,
    headings: [messages.month, messages.amount],
    rows: paymentMonths.map((month, index) => ({
      label: asDate(month, 'monthYear'),
      cells: [asMoney(getEvenShare(yearly, paymentMonths.length, index))],
    })),
    note: isLumpSum ? benefitMessages.lumpSum : undefined,
  };
}
