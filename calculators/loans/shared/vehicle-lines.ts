import type { Line } from '@/calculators/model';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import type { ProvinceCode } from '@/constants/provinces';
import type { VehicleSalesTax } from '@/engine/loans/vehicle-tax';
import { type Cents, toCents } from '@/engine/money';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { loanMessages } from '@/locales/calculators/loans/shared';
import { vehicleTaxTable } from '@/rates/vehicle-taxes';

export const vehicleTaxBadge = loanMessages.vehicleBadge({ year: vehicleTaxTable.taxYear });

export function createLuxuryTaxLine(luxuryTax: Cents): Line {
  const { threshold, rateOnPrice, rateOnExcess } = vehicleTaxTable.luxuryTax;
  return {
    key: 'luxuryTax',
    label: loanMessages.luxuryTax,
    figure: asMoney(luxuryTax),
    note: loanMessages.luxuryTaxNote({
      rateOnPrice: asRate(rateOnPrice),
      rateOnExcess: asRate(rateOnExcess),
      threshold: asShortMoney(toCents(threshold)),
    }),
    hideWhenZero: true,
  };
}

export function createVehicleTaxLines({ taxedAmounts }: VehicleSalesTax, province: ProvinceCode): Line[] {
  return taxedAmounts.flatMap((taxedAmount) => createSalesTaxLines(taxedAmount, province));
}
