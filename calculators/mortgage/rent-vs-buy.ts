import {
  defineCalculator,
  defineInputs,
  type Line,
  type LineChart,
  resolveAmount,
  type Section,
} from '@/calculators/model';
import { annualReturnInput, inflationInput } from '@/calculators/shared/growth-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addCents, type Cents, divideCents, getMagnitude } from '@/engine/money';
import { calculateClosing } from '@/engine/mortgage/closing';
import { compareTenures, type TenureComparison } from '@/engine/mortgage/rent-vs-buy';
import { amortizeMortgage } from '@/engine/mortgage/repayment';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration, asMoney, asNumber } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { messages } from '@/locales/calculators/mortgage/rent-vs-buy';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import { reportMessages } from '@/locales/report';

import { createLink } from './shared/links';
import { amortizationInput, getCompounding, rateInput, standaloneRateTypeInputs } from './shared/loan-inputs';
import {
  buyerInputs,
  condoFeesInput,
  priceInputs,
  propertyTaxInput,
  resolvePurchase,
  validatePurchase,
} from './shared/purchase-inputs';
import { cityInput } from './shared/transfer-inputs';

const growthInput = {
  type: 'percent',
  suffix: purchaseMessages.perYear,
  min: -20,
  max: 20,
  group: reportMessages.assumptions,
} as const;
const group = messages.ownerCostsGroup;

const inputs = defineInputs({
  rent: {
    type: 'money',
    label: messages.rent,
    suffix: purchaseMessages.perMonth,
    example: 2500,
    quickValues: [1500, 2000, 2500, 3000],
  },
  ...priceInputs,
  rate: rateInput,
  amortizationYears: amortizationInput,
  years: {
    type: 'integer',
    label: messages.years,
    unit: 'years',
    min: 1,
    max: 50,
    default: 10,
    quickValues: [5, 10, 15, 25],
  },
  homeGrowth: { ...growthInput, label: messages.homeGrowth, default: 3 },
  rentGrowth: { ...growthInput, label: messages.rentGrowth, default: 3 },
  annualReturn: { ...annualReturnInput, group: reportMessages.assumptions },
  inflation: { ...inflationInput, group: reportMessages.assumptions },
  propertyTax: { ...propertyTaxInput, group },
  upkeep: {
    type: 'amountOrPercent',
    label: messages.upkeep,
    percentOf: 'price',
    default: { mode: 'percent', value: 1.25 },
    group,
  },
  condoFees: { ...condoFeesInput, group },
  sellingCostRate: { type: 'percent', label: messages.sellingCosts, default: 5, group },
  ...buyerInputs,
  city: { ...cityInput, group: purchaseMessages.buyerGroup },
  ...standaloneRateTypeInputs,
});

export const rentVsBuy = defineCalculator({
  id: 'rent-vs-buy',
  inputs,
  compute(values, { today }) {
    const purchase = resolvePurchase(values, today);
    const rejection = validatePurchase(purchase);
    if (rejection) return rejection;

    const { financing, cashNeeded } = calculateClosing(purchase);
    const annualOwnerCosts = addCents(
      resolveAmount(values.propertyTax, values.price),
      resolveAmount(values.upkeep, values.price),
    );
    const comparison = compareTenures({
      ...values,
      cashNeeded,
      mortgage: amortizeMortgage({ ...values, principal: financing.principal, compounding: getCompounding(values) }),
      monthlyRent: values.rent,
      monthlyOwnerCosts: addCents(divideCents(annualOwnerCosts, MONTHS_PER_YEAR), values.condoFees),
      yearCount: values.years,
    });
    const { lastYear, breakEvenYear } = comparison;
    const years = asDuration(values.years, 'years');
    const advantage = asMoney(getMagnitude(lastYear.ownerNetWorth - lastYear.renterNetWorth), {
      decimals: 0,
    });
    const headlineKey = breakEvenYear === null ? 'rentingAhead' : 'buyingAhead';

    return {
      headline: { key: headlineKey, label: messages[headlineKey], figure: advantage },
      summary:
        breakEvenYear === null
          ? messages.rentingSummary({ years })
          : messages.buyingSummary({ years, year: breakEvenYear }),
      sideFigures: [
        { key: 'ownerNetWorth', label: messages.buying, figure: asMoney(lastYear.ownerNetWorth, { decimals: 0 }) },
        { key: 'renterNetWorth', label: messages.renting, figure: asMoney(lastYear.renterNetWorth, { decimals: 0 }) },
      ],
      badge: null,
      sections: [createOwnerSection(comparison), createRenterSection(comparison, cashNeeded)],
      links: [
        createLink('mortgage-payment', values),
        createLink('stress-test', values),
        createLink('closing-costs', values),
      ],
      assumptions: [messages.assumption, growthMessages.futureDollarsAssumption],
      estimatedInputs: { closingDate: asDate(purchase.closingDate) },
      buildCharts: () => (values.years > 1 ? [createNetWorthChart(comparison)] : []),
    };
  },
});

function createOwnerSection({ lastYear, breakEvenYear }: TenureComparison): Section {
  const lines: Line[] = [
    createMoneyLine(purchaseMessages, 'homeValue', lastYear.homeValue),
    createMoneyLine(messages, 'sellingCosts', lastYear.sellingCosts, { role: 'subtract' }),
    {
      key: 'mortgageBalance',
      label: repaymentMessages.balance,
      figure: asMoney(lastYear.mortgageBalance),
      role: 'subtract',
    },
    {
      key: 'ownerInvestments',
      label: messages.investments,
      figure: asMoney(lastYear.ownerInvestments),
      hideWhenZero: true,
    },
    { key: 'ownerNetWorth', label: messages.netWorth, figure: asMoney(lastYear.ownerNetWorth), role: 'total' },
    ...(breakEvenYear === null
      ? []
      : [{ key: 'breakEvenYear', label: messages.breakEvenYear, figure: asNumber(breakEvenYear) }]),
  ];
  return { title: messages.buying, lines };
}

function createRenterSection(
  { lastYear, renterDeposits, renterGrowth }: TenureComparison,
  cashInvested: Cents,
): Section {
  return {
    title: messages.renting,
    lines: [
      createMoneyLine(messages, 'cashInvested', cashInvested),
      createMoneyLine(messages, 'savingsInvested', renterDeposits),
      { key: 'renterGrowth', label: growthMessages.growth, figure: asMoney(renterGrowth) },
      { key: 'renterNetWorth', label: messages.netWorth, figure: asMoney(lastYear.renterNetWorth), role: 'total' },
    ],
  };
}

function createNetWorthChart({ years, breakEvenYear }: TenureComparison): LineChart {
  return {
    type: 'line',
    title: messages.netWorthByYear,
    xAxis: { unit: 'number', label: reportMessages.year },
    yUnit: 'money',
    xValues: years.map((_, index) => index + 1),
    series: [
      { label: messages.buying, values: years.map((year) => year.ownerNetWorth) },
      { label: messages.renting, values: years.map((year) => year.renterNetWorth) },
    ],
    marker: breakEvenYear === null ? undefined : { x: breakEvenYear, label: messages.breakEvenYear },
  };
}
