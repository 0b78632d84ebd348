import type { InputValues, Link } from '@/calculators/model';

import { householdInputs } from './household-inputs';
import { rateTypeInputs } from './loan-inputs';
import { buyerInputs } from './purchase-inputs';
import { localityInputs, transferDetailInputs } from './transfer-inputs';

const OFFER_KEYS = ['downPayment', 'amortizationYears', ...Object.keys(buyerInputs)];
const RATE_KEYS = ['rate', ...Object.keys(rateTypeInputs)];
const HOUSEHOLD_KEYS = ['income', ...Object.keys(householdInputs)];
const TRANSFER_KEYS = [
  'price',
  'province',
  'closingDate',
  'buyer',
  'newBuild',
  ...Object.keys({ ...localityInputs, ...transferDetailInputs }),
];
const EXISTING_LOAN_KEYS = ['balance', 'amortizationYears', 'frequency', ...RATE_KEYS];

/** The inputs of each target that mean the same in every mortgage calculator. */
const CARRIED_KEYS = {
  'mortgage-payment': ['price', ...OFFER_KEYS, ...RATE_KEYS],
  'stress-test': ['price', ...OFFER_KEYS, ...RATE_KEYS, ...HOUSEHOLD_KEYS],
  affordability: ['city', ...OFFER_KEYS, ...RATE_KEYS, ...HOUSEHOLD_KEYS],
  'down-payment': ['price', 'rate'],
  'land-transfer-tax': TRANSFER_KEYS,
  'closing-costs': [...OFFER_KEYS, ...RATE_KEYS, ...TRANSFER_KEYS],
  amortization: EXISTING_LOAN_KEYS,
  'rent-vs-buy': ['price', 'city', 'propertyTax', 'condoFees', ...OFFER_KEYS, ...RATE_KEYS],
  'mortgage-prepayment': EXISTING_LOAN_KEYS,
  'mortgage-renewal': EXISTING_LOAN_KEYS,
  'mortgage-penalty': ['balance', 'rate', 'monthsLeft'],
  refinance: ['balance', 'rate', 'monthsLeft'],
  'new-home-rebate': ['price', 'province', 'buyer'],
};

/** Links to a mortgage calculator with the non-blank `values` that it shares, and then `overrides`. */
export function createLink(
  calculatorId: keyof typeof CARRIED_KEYS,
  values: InputValues,
  overrides?: InputValues,
): Link {
  const carried = Object.entries(values).filter(
    ([key, value]) => value !== null && CARRIED_KEYS[calculatorId].includes(key),
  );
  return { calculatorId, values: { ...Object.fromEntries(carried), ...overrides } };
}
