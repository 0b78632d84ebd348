import { defineCalculator, provinceInput, type Table } from '@/calculators/model';
import { calculateFinancing, calculatePremiumTax, type Financing } from '@/engine/mortgage/financing';
import { asDate, asDuration, asPercent, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/mortgage-insurance';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import {
  createClosingBadge,
  createFinancingLines,
  createMinimumDownLine,
  createPremiumLine,
} from './shared/financing-report';
import { createLink } from './shared/links';
import { amortizationInput } from './shared/loan-inputs';
import { buyerInputs, priceInputs, resolvePurchase, validatePurchase } from './shared/purchase-inputs';

const { insured, uninsured, premium: premiumRules } = mortgageRulesTable;
const { buyer, newBuild, borrowedDownPayment, closingDate } = buyerInputs;

export const mortgageInsurance = defineCalculator({
  id: 'mortgage-insurance',
  inputs: {
    price: priceInputs.price,
    downPayment: { ...priceInputs.downPayment, example: { mode: 'percent', value: 10 } },
    amortizationYears: amortizationInput,
    province: provinceInput,
    buyer,
    newBuild,
    borrowedDownPayment,
    closingDate,
  },
  compute(values, { today }) {
    const purchase = resolvePurchase(values, today);
    const rejection = validatePurchase(purchase);
    if (rejection) return rejection;

    const financing = calculateFinancing(purchase);
    const premiumTax = calculatePremiumTax(financing.premium, purchase.province, purchase.closingDate);
    return {
      headline: createPremiumLine(financing),
      summary: financing.isInsured
        ? messages.summary({ principal: asShortMoney(financing.principal) })
        : messages.uninsuredSummary({ rate: asRate(uninsured.minimumDownPaymentRate) }),
      sideFigures: [
        { key: 'premiumRate', label: messages.premiumRate, figure: asPercent(financing.premiumRate) },
        { key: 'loanToValue', label: purchaseMessages.loanToValue, figure: asPercent(financing.loanToValue) },
        { key: 'premiumTax', label: messages.tax, figure: asShortMoney(premiumTax.amount) },
      ],
      badge: createClosingBadge(purchase.closingDate),
      sections: [
        {
          title: purchaseMessages.financing,
          lines: [...createFinancingLines(purchase, financing, premiumTax), createMinimumDownLine(purchase.price)],
        },
      ],
      links: [createLink('mortgage-payment', values), createLink('closing-costs', values)],
      assumptions: [purchaseMessages.ownerOccupiedAssumption],
      estimatedInputs: { closingDate: asDate(purchase.closingDate) },
      buildTables: () => [createTierTable(financing)],
    };
  },
});

function createTierTable({ tierRate }: Financing): Table {
  const tiers = [{ ltvUpTo: 1 - uninsured.minimumDownPaymentRate, rate: 0 }, ...premiumRules.tiers];
  return {
    title: messages.tiers,
    headings: [purchaseMessages.downPayment, messages.premiumRate],
    rows: tiers.map(({ ltvUpTo, rate }) => ({
      label: messages.orMore({ share: asRate(1 - ltvUpTo) }),
      cells: [asPercent(rate)],
      highlighted: rate === tierRate,
    })),
    note: messages.tiersNote({
      surcharge: asPercent(premiumRules.extendedAmortizationSurcharge),
      years: asDuration(insured.maxAmortizationYears, 'years'),
    }),
  };
}
