import type { ProvinceCode } from '@/constants/provinces';
import { quickMethodTable } from '@/rates/quick-method';
import { salesTaxTable } from '@/rates/sales-tax';

import { addCents, type Cents, minCents, subtractCents, sumCents, toCents } from '../money';
import { sumAmounts } from '../money';
import { createRatedAmount, type RatedAmount } from '../rated-amount';

/** Amounts are for the year, before tax. */
interface Registrant {
  province: ProvinceCode;
  business: 'services' | 'resale';
  sales: readonly { province: ProvinceCode; amount: Cents }[];
  /** Operating expenses that carry the home province's tax. */
  expenses: Cents;
}

interface RatedSale {
  amount: Cents;
  taxRate: number;
  remittanceRate: number;
}

export interface MethodComparison {
  tax: 'gstHst' | 'qst';
  collected: RatedAmount[];
  inputCredits: RatedAmount;
  regularRemittance: Cents;
  quickCharges: RatedAmount[];
  quickCredit: RatedAmount;
  quickRemittance: Cents;
  exceedsSalesLimit: boolean;
}

function getFederalTaxRate(province: ProvinceCode): number {
  const { gst, hst } = salesTaxTable.rates.provinces[province];
  return gst + hst;
}

function getFederalRemittanceRate({ province, business }: Registrant, saleProvince: ProvinceCode): number {
  const { federal } = quickMethodTable;
  const getIndex = (code: ProvinceCode) => federal.taxRates.indexOf(getFederalTaxRate(code));
  const rate = federal[business][getIndex(province)]?.[getIndex(saleProvince)];
  if (rate === undefined) throw new RangeError(`no quick method rate for a sale from ${province} to ${saleProvince}`);
  return rate;
}

function compareForTax(
  tax: MethodComparison['tax'],
  sales: readonly RatedSale[],
  inputCredits: RatedAmount,
): MethodComparison {
  const { salesLimit, creditRate, creditCeiling } = tax === 'qst' ? quickMethodTable.quebec : quickMethodTable.federal;
  const taxedSales = sales.map(({ amount, taxRate, remittanceRate }) => {
    const taxCollected = createRatedAmount(taxRate, amount);
    return { taxCollected, quickCharge: createRatedAmount(remittanceRate, addCents(amount, taxCollected.amount)) };
  });
  const collected = taxedSales.map((sale) => sale.taxCollected);
  const quickCharges = taxedSales.map((sale) => sale.quickCharge);
  const salesWithTax = sumCents(quickCharges.map(({ base }) => base));
  const quickCredit = createRatedAmount(creditRate, minCents(salesWithTax, toCents(creditCeiling)));

  return {
    tax,
    collected,
    inputCredits,
    regularRemittance: subtractCents(sumAmounts(collected), inputCredits.amount),
    quickCharges,
    quickCredit,
    quickRemittance: subtractCents(sumAmounts(quickCharges), quickCredit.amount),
    exceedsSalesLimit: salesWithTax > toCents(salesLimit),
  };
}

/** The quick and regular methods for GST/HST, and separately for a Quebec business's QST. */
export function compareRemittanceMethods(registrant: Registrant): MethodComparison[] {
  const { province, business, sales, expenses } = registrant;
  const federalSales = sales.map((sale) => ({
    amount: sale.amount,
    taxRate: getFederalTaxRate(sale.province),
    remittanceRate: getFederalRemittanceRate(registrant, sale.province),
  }));
  const federal = compareForTax('gstHst', federalSales, createRatedAmount(getFederalTaxRate(province), expenses));
  if (province !== 'QC') return [federal];

  const taxRate = salesTaxTable.rates.provinces.QC.qst;
  const quebecSales = sales
    .filter((sale) => sale.province === 'QC')
    .map(({ amount }) => ({ amount, taxRate, remittanceRate: quickMethodTable.quebec[business] }));
  return [federal, compareForTax('qst', quebecSales, createRatedAmount(taxRate, expenses))];
}
