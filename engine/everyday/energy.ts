// Energy prices are in fractional cents per litre or kilowatt-hour, as pumps and bills show them.
import type { ProvinceCode } from '@/constants/provinces';
import { shiftDecimalPoint } from '@/lib/format-number';
import { energyTable } from '@/rates/energy';

import { type Cents, roundToCents } from '../money';
import { DAYS_PER_WEEK, DAYS_PER_YEAR } from '../periods';

export type Fuel = keyof typeof energyTable.emissions;

const EXACT_WEEKS_PER_YEAR = DAYS_PER_YEAR / DAYS_PER_WEEK;

export interface DrivingEnergy {
  distance: number;
  consumptionPer100Km: number;
  /** Litres or kilowatt-hours. */
  quantity: number;
  centsPerUnit: number;
  cost: Cents;
}

export function getAverageElectricityPrice(province: ProvinceCode): number {
  return shiftDecimalPoint(energyTable.electricity.dollarsPerKwh[province], 2);
}

export function calculateDrivingEnergy(
  distance: number,
  consumptionPer100Km: number,
  centsPerUnit: number,
): DrivingEnergy {
  const quantity = (distance * consumptionPer100Km) / 100;
  return { distance, consumptionPer100Km, quantity, centsPerUnit, cost: roundToCents(quantity * centsPerUnit) };
}

export function calculateEmissions(litres: number, fuel: Fuel) {
  const { kgPerLitre } = energyTable.emissions[fuel];
  return { kgPerLitre, kilograms: litres * kgPerLitre };
}

export function calculateApplianceEnergy(watts: number, hoursPerDay: number, daysPerWeek: number) {
  const kilowatts = watts / 1000;
  const dailyKwh = kilowatts * hoursPerDay;
  const daysPerYear = daysPerWeek * EXACT_WEEKS_PER_YEAR;
  return { kilowatts, dailyKwh, daysPerYear, yearlyKwh: dailyKwh * daysPerYear };
}
