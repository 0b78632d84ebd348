import type { ProvinceCode } from '@/constants/provinces';
import { vehicleTaxTable } from '@/rates/vehicle-taxes';

import { addCents, type Cents, getExcess, minCents, multiplyCents, sumCents, toCents, ZERO_CENTS } from '../money';
import { addSalesTax, getSalesTaxRates, GST_ONLY_RATES, type TaxedPurchase } from '../sales-tax';

const BC_BANDS = {
  passenger: vehicleTaxTable.bcPassenger,
  zeroEmission: vehicleTaxTable.bcZeroEmission,
  nonPassenger: vehicleTaxTable.bcNonPassenger,
};

export interface VehicleSale {
  province: ProvinceCode;
  /** Before tax and before any trade-in. */
  price: Cents;
  saleType: 'new' | 'used' | 'private';
  /** Matters in British Columbia only. */
  vehicleType: keyof typeof BC_BANDS;
}

export interface VehicleSalesTax {
  /** One entry per tax base, since British Columbia's two taxes can have different bases. */
  taxedAmounts: TaxedPurchase[];
  totalTax: Cents;
}

export function calculateLuxuryTax({ price, saleType }: VehicleSale): Cents {
  if (saleType !== 'new') return ZERO_CENTS;
  const { threshold, rateOnPrice, rateOnExcess } = vehicleTaxTable.luxuryTax;
  return minCents(multiplyCents(price, rateOnPrice), multiplyCents(getExcess(price, toCents(threshold)), rateOnExcess));
}

/** Sales tax on `amount` (the price net of a trade-in, or a lease payment) and on any `luxuryTax` billed with it. */
export function calculateVehicleSalesTax(sale: VehicleSale, amount: Cents, luxuryTax = ZERO_CENTS): VehicleSalesTax {
  const taxedAmounts = sale.saleType === 'private' ? taxPrivateSale(sale) : taxDealerSale(sale, amount, luxuryTax);
  return { taxedAmounts, totalTax: sumCents(taxedAmounts.map(({ totalTax }) => totalTax)) };
}

function taxDealerSale(sale: VehicleSale, amount: Cents, luxuryTax: Cents): TaxedPurchase[] {
  if (sale.province !== 'BC') return [addSalesTax(addCents(amount, luxuryTax), getSalesTaxRates(sale.province))];

  // British Columbia leaves the federal luxury tax out of its PST base.
  const pstRate = getBcRate(sale);
  const pst = addSalesTax(amount, [{ kind: 'pst', rate: pstRate }]);
  const gstBase = addCents(pstRate >= vehicleTaxTable.gstOnPst.fromPstRate ? pst.total : amount, luxuryTax);
  return [addSalesTax(gstBase, GST_ONLY_RATES), pst];
}

function taxPrivateSale(sale: VehicleSale): TaxedPurchase[] {
  const { province, price } = sale;
  const { rates, saskatchewanExemptUpTo } = vehicleTaxTable.privateSale;
  const rate = province === 'BC' ? getBcRate(sale) : rates[province];
  const isExempt = rate === 0 || (province === 'SK' && price <= toCents(saskatchewanExemptUpTo));
  return isExempt ? [] : [addSalesTax(price, [{ kind: province === 'QC' ? 'qst' : 'pst', rate }])];
}

function getBcRate({ price, saleType, vehicleType }: VehicleSale): number {
  const bands = BC_BANDS[vehicleType][saleType === 'private' ? 'private' : 'dealer'];
  return Math.max(...bands.filter(({ from }) => price >= toCents(from)).map(({ rate }) => rate));
}
