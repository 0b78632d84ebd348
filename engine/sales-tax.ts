import type { ProvinceCode } from '@/constants/provinces';
import { salesTaxTable } from '@/rates/sales-tax';

import { addCents, type Cents, divideCents, multiplyCents, subtractCents, sumAmounts, toCents } from './money';
import { sumBy } from './numbers';

const SALES_TAX_KINDS = ['gst', 'hst', 'pst', 'qst'] as const;

type SalesTaxKind = (typeof SALES_TAX_KINDS)[number];

export interface SalesTaxRate {
  kind: SalesTaxKind;
  rate: number;
}

export interface TaxedPurchase {
  subtotal: Cents;
  taxes: (SalesTaxRate & { amount: Cents })[];
  totalTax: Cents;
  total: Cents;
}

/** For goods that are exempt from the provincial tax, or from the provincial part of HST. */
export const GST_ONLY_RATES: readonly SalesTaxRate[] = [{ kind: 'gst', rate: salesTaxTable.rates.federal }];

export function getSalesTaxRates(province: ProvinceCode): SalesTaxRate[] {
  const rates = salesTaxTable.rates.provinces[province];
  return SALES_TAX_KINDS.map((kind) => ({ kind, rate: rates[kind] })).filter(({ rate }) => rate > 0);
}

export function getCombinedRate(rates: readonly SalesTaxRate[]): number {
  return sumBy(rates, ({ rate }) => rate);
}

/** Each tax applies to the price before any tax, and is rounded on its own. */
export function addSalesTax(subtotal: Cents, rates: readonly SalesTaxRate[]): TaxedPurchase {
  const taxes = rates.map((tax) => ({ ...tax, amount: multiplyCents(subtotal, tax.rate) }));
  const totalTax = sumAmounts(taxes);
  return { subtotal, taxes, totalTax, total: addCents(subtotal, totalTax) };
}

/** Inverts `addSalesTax`. Some totals come from no price; their last tax absorbs the odd cent. */
export function removeSalesTax(total: Cents, rates: readonly SalesTaxRate[]): TaxedPurchase {
  const estimate = divideCents(total, 1 + getCombinedRate(rates));
  const oneCent = toCents(0.01);
  const exactPurchase = [estimate, subtractCents(estimate, oneCent), addCents(estimate, oneCent)]
    .map((subtotal) => addSalesTax(subtotal, rates))
    .find((purchase) => purchase.total === total);
  if (exactPurchase) return exactPurchase;

  const nearestPurchase = addSalesTax(estimate, rates);
  const residual = subtractCents(total, nearestPurchase.total);
  const taxes = nearestPurchase.taxes.map((tax, index) =>
    index === rates.length - 1 ? { ...tax, amount: addCents(tax.amount, residual) } : tax,
  );
  return { subtotal: estimate, taxes, totalTax: subtractCents(total, estimate), total };
}

export function roundForCash(amount: Cents): Cents {
  const smallestCoin = toCents(salesTaxTable.cashRounding.nearest);
  return multiplyCents(smallestCoin, Math.round(amount / smallestCoin));
}
