import { registrationFeeTable } from '@/rates/registration-fees';

import { addCents, type Cents, subtractCents, sumAmounts, sumCents, toCents } from '../money';
import { calculateFinancing, calculatePremiumTax, type Financing, type PremiumTax, type Purchase } from './financing';
import { calculateRegistrationFees, type Registration, type RegistrationFee } from './registration-fees';
import { calculateTransferTaxes, type Transfer, type TransferTaxes } from './transfer-tax';

export interface TransferCosts extends TransferTaxes {
  fees: readonly RegistrationFee[];
  totalTax: Cents;
  totalRebates: Cents;
  totalNonResidentTax: Cents;
  totalFees: Cents;
  total: Cents;
}

export interface Closing {
  financing: Financing;
  transferCosts: TransferCosts;
  premiumTax: PremiumTax;
  serviceFees: Cents;
  closingCosts: Cents;
  /** The down payment plus the closing costs. */
  cashNeeded: Cents;
}

function getMidpoint({ low, high }: { low: number; high: number }): Cents {
  return toCents((low + high) / 2);
}

const { typicalServiceFees } = registrationFeeTable;

export const ESTIMATED_SERVICE_FEES = {
  legalFees: getMidpoint(typicalServiceFees.legal),
  titleInsurance: getMidpoint(typicalServiceFees.titleInsurance),
  inspection: getMidpoint(typicalServiceFees.inspection),
};

export function calculateTransferCosts(transfer: Transfer & Registration): TransferCosts {
  const transferTaxes = calculateTransferTaxes(transfer);
  const fees = calculateRegistrationFees(transfer);
  const totalTax = sumAmounts(transferTaxes.taxes);
  const totalRebates = sumAmounts(transferTaxes.rebates);
  const totalNonResidentTax = sumAmounts(transferTaxes.nonResidentTaxes);
  const totalFees = sumAmounts(fees);
  const total = subtractCents(addCents(totalTax, totalNonResidentTax, totalFees), totalRebates);
  return { ...transferTaxes, fees, totalTax, totalRebates, totalNonResidentTax, totalFees, total };
}

/** `otherCosts` are those that no government sets. */
export function calculateClosing(
  purchase: Purchase & Transfer & Omit<Registration, 'mortgageAmount'>,
  otherCosts: readonly Cents[] = Object.values(ESTIMATED_SERVICE_FEES),
): Closing {
  const financing = calculateFinancing(purchase);
  const transferCosts = calculateTransferCosts({ ...purchase, mortgageAmount: financing.principal });
  const premiumTax = calculatePremiumTax(financing.premium, purchase.province, purchase.closingDate);
  const serviceFees = sumCents(otherCosts);
  const closingCosts = addCents(transferCosts.total, premiumTax.amount, serviceFees);
  return {
    financing,
    transferCosts,
    premiumTax,
    serviceFees,
    closingCosts,
    cashNeeded: addCents(purchase.downPayment, closingCosts),
  };
}
