import {
  type AmountOrPercent,
  createOptions,
  defineInputs,
  provinceInput,
  type Rejection,
  rejectInput,
  resolveAmount,
} from '@/calculators/model';
import { clampDate, type IsoDate } from '@/engine/dates';
import { type Cents, toCents } from '@/engine/money';
import { BUYER_HISTORIES } from '@/engine/mortgage/buyer';
import { calculateMinimumDownPayment, findFinancingViolation, type Purchase } from '@/engine/mortgage/financing';
import { asDuration, asRate, asShortMoney } from '@/lib/figure';
import { purchaseMessages as messages } from '@/locales/calculators/mortgage/purchase';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

const { closingDates, insured, uninsured } = mortgageRulesTable;

export const priceInputs = defineInputs({
  price: {
    type: 'money',
    label: messages.price,
    example: 500_000,
    min: 1,
    quickValues: [350_000, 500_000, 750_000, 1_000_000],
  },
  downPayment: {
    type: 'amountOrPercent',
    label: messages.downPayment,
    percentOf: 'price',
    example: { mode: 'percent', value: 20 },
    quickPercents: [5, 10, 15, 20, 35],
  },
});

export const buyerInput = {
  type: 'choice',
  control: 'picker',
  label: messages.buyer,
  help: messages.buyerHelp({ years: insured.firstTimeLookbackYears }),
  options: createOptions(BUYER_HISTORIES, messages),
  default: 'repeat',
} as const;

export const newBuildInput = { type: 'switch', label: messages.newBuild } as const;

export const closingDateInput = {
  type: 'date',
  label: messages.closingDate,
  help: messages.closingDateHelp,
  min: closingDates.from,
  max: closingDates.to,
} as const;

const group = messages.buyerGroup;

export const buyerInputs = defineInputs({
  buyer: { ...buyerInput, group },
  newBuild: { ...newBuildInput, group },
  borrowedDownPayment: {
    type: 'switch',
    label: messages.borrowedDownPayment,
    help: messages.borrowedDownPaymentHelp,
    group,
  },
  closingDate: { ...closingDateInput, group },
  province: { ...provinceInput, group },
});

export const propertyTaxInput = {
  type: 'amountOrPercent',
  label: messages.propertyTax,
  help: messages.propertyTaxHelp,
  percentOf: 'price',
  default: { mode: 'percent', value: 1 },
} as const;

export const condoFeesInput = { type: 'money', label: messages.condoFees, suffix: messages.perMonth } as const;

/** A blank date means today, or the nearest date that the tables cover. */
export function resolveClosingDate(closingDate: IsoDate | null, today: IsoDate): IsoDate {
  return closingDate ?? clampDate(today, closingDates.from, closingDates.to);
}

/** `values` with the down payment in cents and the closing date filled in. */
export function resolvePurchase<
  Values extends { price: Cents; downPayment: AmountOrPercent; closingDate: IsoDate | null },
>(values: Values, today: IsoDate) {
  const { downPayment, closingDate, ...otherValues } = values;
  return {
    ...otherValues,
    downPayment: resolveAmount(downPayment, values.price),
    closingDate: resolveClosingDate(closingDate, today),
  };
}

/** The error for a purchase that no lender may finance. */
export function validatePurchase(purchase: Purchase): Rejection | null {
  const violation = findFinancingViolation(purchase);
  if (!violation) return null;

  const { amount } = calculateMinimumDownPayment(purchase.price);
  const minimum = asShortMoney(amount);
  const rate = asRate(uninsured.minimumDownPaymentRate);
  const years = asDuration(insured.maxAmortizationYears, 'years');
  switch (violation) {
    case 'noLoan':
      return rejectInput('downPayment', messages.noLoan);
    case 'uninsurable':
      return rejectInput(
        'downPayment',
        messages.uninsurable({ limit: asShortMoney(toCents(insured.priceLimit)), rate, minimum }),
        {
          label: messages.useValue({ value: rate }),
          value: { mode: 'percent', value: rate.value },
        },
      );
    case 'belowMinimumDown':
      return rejectInput('downPayment', messages.belowMinimumDown({ minimum }), {
        label: messages.useValue({ value: minimum }),
        value: { mode: 'amount', value: amount },
      });
    case 'amortizationTooLong':
      return rejectInput('amortizationYears', messages.amortizationTooLong({ rate, years }), {
        label: messages.useValue({ value: years }),
        value: years.value,
      });
  }
}
