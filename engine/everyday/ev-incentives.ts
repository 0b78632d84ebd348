import type { ProvinceCode } from '@/constants/provinces';
import { energyTable } from '@/rates/energy';

import { getCalendarYear, type IsoDate } from '../dates';
import { type Cents, toCents, ZERO_CENTS } from '../money';

interface EvPurchase {
  /** Before tax. */
  evPrice: Cents;
  origin: 'freeTrade' | 'canada' | 'elsewhere' | 'used';
  purchaseDate: IsoDate;
  province: ProvinceCode;
}

export interface FederalIncentive {
  status: 'eligible' | 'outsideProgram' | 'ineligibleVehicle' | 'abovePriceLimit';
  amount: Cents;
}

/** Each table lists every year of its program, so a later year pays nothing. */
function getAmountForDate(amountByYear: Readonly<Record<string, number>>, date: IsoDate): Cents {
  return toCents(amountByYear[getCalendarYear(date)] ?? 0);
}

function getFederalStatus({ evPrice, origin, purchaseDate }: EvPurchase): FederalIncentive['status'] {
  const { from, until, maxPrice } = energyTable.federalEvIncentive;
  if (purchaseDate < from || purchaseDate > until) return 'outsideProgram';
  if (origin === 'used' || origin === 'elsewhere') return 'ineligibleVehicle';
  return origin !== 'canada' && evPrice > toCents(maxPrice) ? 'abovePriceLimit' : 'eligible';
}

export function getFederalIncentive(purchase: EvPurchase): FederalIncentive {
  const status = getFederalStatus(purchase);
  const fullAmount = getAmountForDate(energyTable.federalEvIncentive.amountByYear, purchase.purchaseDate);
  return { status, amount: status === 'eligible' ? fullAmount : ZERO_CENTS };
}

/** Covers new vehicles only. */
export function getQuebecIncentive({ evPrice, origin, purchaseDate, province }: EvPurchase): Cents {
  const { amountByYear, maxPrice } = energyTable.quebecEvIncentive;
  const isEligible = province === 'QC' && origin !== 'used' && evPrice <= toCents(maxPrice);
  return isEligible ? getAmountForDate(amountByYear, purchaseDate) : ZERO_CENTS;
}
