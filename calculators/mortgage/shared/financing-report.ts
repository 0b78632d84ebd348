import { createBracketSteps, createRateStep, type Line } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { IsoDate } from '@/engine/dates';
import { type Cents, getRatio } from '@/engine/money';
import {
  calculateMinimumDownPayment,
  type Financing,
  type PremiumTax,
  type Purchase,
} from '@/engine/mortgage/financing';
import { asDate, asDuration, asMoney, asPercent } from '@/lib/figure';
import { purchaseMessages as messages } from '@/locales/calculators/mortgage/purchase';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import type { Message } from '@/locales/message';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

export function createClosingBadge(closingDate: IsoDate): Message {
  return messages.closingBadge({ date: asDate(closingDate, 'short') });
}

export function createDownPaymentLine({ price, downPayment }: Purchase): Line {
  const share = asPercent(getRatio(downPayment, price), { maxDecimals: 2 });
  return {
    key: 'downPayment',
    label: messages.downPayment,
    figure: asMoney(downPayment),
    note: messages.downPaymentShare({ share }),
  };
}

export function createMinimumDownLine(price: Cents): Line {
  const { amount, slices } = calculateMinimumDownPayment(price);
  return {
    key: 'minimumDown',
    label: messages.minimumDown,
    figure: asMoney(amount),
    role: 'info',
    working: { steps: createBracketSteps(slices), rateGroup: 'mortgageRules' },
  };
}

export function createPremiumLine(financing: Financing): Line {
  const { baseLoan, loanToValue, tierRate, surchargeRate, premiumRate, premium } = financing;
  const years = asDuration(mortgageRulesTable.insured.maxAmortizationYears, 'years');
  const steps = [
    { label: messages.tierRate({ share: asPercent(loanToValue) }), figure: asPercent(tierRate) },
    ...(surchargeRate > 0 ? [{ label: messages.surcharge({ years }), figure: asPercent(surchargeRate) }] : []),
    createRateStep(premiumRate, baseLoan, premium),
  ];
  return {
    key: 'premium',
    label: messages.premium,
    figure: asMoney(premium),
    hideWhenZero: true,
    working: { steps, rateGroup: 'mortgageRules' },
  };
}

export function createPremiumTaxLine({ premium }: Financing, { rate, amount }: PremiumTax): Line {
  return {
    key: 'premiumTax',
    label: messages.premiumTax,
    note: messages.premiumTaxNote,
    figure: asMoney(amount),
    hideWhenZero: true,
    working: { steps: [createRateStep(rate, premium, amount)], rateGroup: 'mortgageRules' },
  };
}

/** From the price down to the mortgage amount. */
export function createFinancingLines(purchase: Purchase, financing: Financing, premiumTax?: PremiumTax): Line[] {
  const lines: Line[] = [
    createMoneyLine(messages, 'price', purchase.price),
    { ...createDownPaymentLine(purchase), role: 'subtract' },
    createPremiumLine(financing),
    createMoneyLine(repaymentMessages, 'principal', financing.principal, { role: 'total' }),
  ];
  return premiumTax ? [...lines, { ...createPremiumTaxLine(financing, premiumTax), role: 'info' }] : lines;
}
