import { createRateStep, type Line } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import type { TaxedPurchase } from '@/engine/sales-tax';
import { asMoney, asRate } from '@/lib/figure';
import { salesTaxNames } from '@/locales/calculators/sales-tax-names';

/** One line per tax, keyed `gst`, `hst`, `pst` or `qst`. */
export function createSalesTaxLines({ subtotal, taxes }: TaxedPurchase, province: ProvinceCode): Line[] {
  return taxes.map(({ kind, rate, amount }) => ({
    key: kind,
    // Manitoba calls its provincial tax the retail sales tax.
    label: salesTaxNames[kind === 'pst' && province === 'MB' ? 'rst' : kind]({ rate: asRate(rate) }),
    figure: asMoney(amount),
    working: { steps: [createRateStep(rate, subtotal, amount)], rateGroup: 'salesTax' },
  }));
}
