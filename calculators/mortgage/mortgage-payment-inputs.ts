import { createOptions, defineInputs } from '@/calculators/model';
import { messages } from '@/locales/calculators/mortgage/mortgage-payment';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';

import {
  amortizationInput,
  balanceInput,
  frequencyInput,
  rateInput,
  rateTypeInputs,
  termInput,
} from './shared/loan-inputs';
import { buyerInputs, closingDateInput, priceInputs } from './shared/purchase-inputs';

const purchaseOnly = { showWhen: { basis: 'price' } } as const;
const prepaymentInput = { type: 'money', group: repaymentMessages.prepayments } as const;

export const mortgagePaymentInputs = defineInputs({
  basis: {
    type: 'choice',
    label: messages.basis,
    options: createOptions(['price', 'loan'], messages),
    default: 'price',
  },
  price: { ...priceInputs.price, ...purchaseOnly },
  downPayment: { ...priceInputs.downPayment, ...purchaseOnly },
  loanAmount: { ...balanceInput, label: repaymentMessages.principal, showWhen: { basis: 'loan' } },
  rate: rateInput,
  amortizationYears: amortizationInput,
  frequency: { ...frequencyInput, group: repaymentMessages.termsGroup },
  termYears: termInput,
  ...rateTypeInputs,
  closingDate: {
    ...closingDateInput,
    variants: [{ when: { basis: 'loan' }, label: repaymentMessages.startDate, help: repaymentMessages.startDateHelp }],
    group: repaymentMessages.termsGroup,
  },
  buyer: { ...buyerInputs.buyer, ...purchaseOnly },
  newBuild: { ...buyerInputs.newBuild, ...purchaseOnly },
  borrowedDownPayment: { ...buyerInputs.borrowedDownPayment, ...purchaseOnly },
  province: { ...buyerInputs.province, ...purchaseOnly },
  extraPerPayment: { ...prepaymentInput, label: repaymentMessages.extraPerPayment },
  annualLumpSum: { ...prepaymentInput, label: repaymentMessages.annualLumpSum },
  lumpSum: { ...prepaymentInput, label: repaymentMessages.lumpSum },
  lumpSumYear: {
    type: 'integer',
    label: messages.lumpSumYear,
    unit: 'years',
    max: amortizationInput.max,
    default: 1,
    step: 1,
    showWhen: { lumpSum: { atLeast: 1 } },
    group: repaymentMessages.prepayments,
  },
});
