import { type Cents, toDollars } from '../money';
import { convertUnits } from './units';

const PACKAGE_DIMENSIONS = {
  gram: 'weight',
  kilogram: 'weight',
  ounce: 'weight',
  pound: 'weight',
  millilitre: 'volume',
  litre: 'volume',
  imperialFluidOunce: 'volume',
  usFluidOunce: 'volume',
  item: 'count',
} as const;

/** The quantities that shelf labels are priced by. */
export const PRICING_BASES = {
  weight: { quantity: 100, unit: 'gram' },
  volume: { quantity: 100, unit: 'millilitre' },
  count: { quantity: 1, unit: 'item' },
} as const;

export interface PackagePricing {
  dimension: keyof typeof PRICING_BASES;
  /** The contents, in the unit of the pricing basis. */
  quantity: number;
  /** The contents, as a multiple of the pricing basis. */
  basisCount: number;
  /** Dollars per pricing basis. */
  unitPrice: number;
}

export function pricePackage(price: Cents, size: number, unit: keyof typeof PACKAGE_DIMENSIONS): PackagePricing {
  const dimension = PACKAGE_DIMENSIONS[unit];
  const quantity =
    unit === 'item' ? size : convertUnits(size, unit, PRICING_BASES[PACKAGE_DIMENSIONS[unit]].unit).value;
  const basisCount = quantity / PRICING_BASES[dimension].quantity;
  // Rounded so that representation error never breaks a tie.
  const unitPrice = Number((toDollars(price) / basisCount).toPrecision(12));
  return { dimension, quantity, basisCount, unitPrice };
}
