import type { ProvinceCode } from '@/constants/provinces';

import { ceilToCents, type Cents, floorToCents, multiplyCents, toCents } from '../money';
import { getSalesTaxRates, GST_ONLY_RATES, type SalesTaxRate } from '../sales-tax';

interface ShareGroup {
  personCount: number;
  share: Cents;
  subtotal: Cents;
}

/** British Columbia exempts restaurant food from its provincial sales tax (Bulletin PST 119). */
export function isMealPstExempt(province: ProvinceCode): boolean {
  return province === 'BC';
}

export function getMealTaxRates(province: ProvinceCode): readonly SalesTaxRate[] {
  return isMealPstExempt(province) ? GST_ONLY_RATES : getSalesTaxRates(province);
}

export function getLargestShare(total: Cents, personCount: number): Cents {
  return ceilToCents(total / personCount);
}

/** One or two groups whose shares differ by a cent and add up to `total`, the larger share first. */
export function splitEvenly(total: Cents, personCount: number): ShareGroup[] {
  const remainder = total % personCount;
  return [
    { personCount: remainder, share: getLargestShare(total, personCount) },
    { personCount: personCount - remainder, share: floorToCents(total / personCount) },
  ]
    .filter((group) => group.personCount > 0)
    .map((group) => ({ ...group, subtotal: multiplyCents(group.share, group.personCount) }));
}

/** The smallest amount, from `total` up, that splits into equal whole-dollar shares. */
export function roundUpToWholeShares(total: Cents, personCount: number): Cents {
  const increment = toCents(personCount);
  return multiplyCents(increment, Math.ceil(total / increment));
}
