import type { Cents } from '../money';
import type { ReturnTotals } from './tax-return';

/** Builds every total with `getAmount`, as for the sum or the difference of two returns. */
export function mapTotals(getAmount: (key: keyof ReturnTotals) => Cents): ReturnTotals {
  return {
    cashIncome: getAmount('cashIncome'),
    totalIncome: getAmount('totalIncome'),
    netIncome: getAmount('netIncome'),
    taxableIncome: getAmount('taxableIncome'),
    provincialNetIncome: getAmount('provincialNetIncome'),
    federalTax: getAmount('federalTax'),
    provincialTax: getAmount('provincialTax'),
    totalTax: getAmount('totalTax'),
    cpp: getAmount('cpp'),
    ei: getAmount('ei'),
    qpip: getAmount('qpip'),
    oasRepayment: getAmount('oasRepayment'),
    eiRepayment: getAmount('eiRepayment'),
    healthFund: getAmount('healthFund'),
    drugPremium: getAmount('drugPremium'),
    refundableCredits: getAmount('refundableCredits'),
    netCharges: getAmount('netCharges'),
    afterTaxIncome: getAmount('afterTaxIncome'),
    balanceOwing: getAmount('balanceOwing'),
  };
}
