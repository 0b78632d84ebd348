import type { Line, Notice, WorkingStep } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import {
  calculateEmissions,
  type DrivingEnergy,
  type Fuel,
  getAverageElectricityPrice,
} from '@/engine/everyday/energy';
import { asDate, asMoney, asNumber } from '@/lib/figure';
import { energyMessages } from '@/locales/calculators/everyday/energy';
import type { Message } from '@/locales/message';
import { inProvince } from '@/locales/province-phrases';
import { energyTable } from '@/rates/energy';

import { asMeasure } from './figures';
import { createStep, createWorkedLine } from './working';

const UNITS_BY_SOURCE = {
  fuel: { quantity: 'litre', consumption: 'litresPer100Km', price: 'centsPerLitre' },
  electricity: { quantity: 'kilowattHour', consumption: 'kilowattHoursPer100Km', price: 'centsPerKilowattHour' },
} as const;

export function createDrivingCostLine(
  key: string,
  label: Message,
  energy: DrivingEnergy,
  source: keyof typeof UNITS_BY_SOURCE,
): Line {
  const units = UNITS_BY_SOURCE[source];
  const quantity = asMeasure(energy.quantity, units.quantity, 3);
  const figure = asMoney(energy.cost);
  const steps: WorkingStep[] = [
    createStep(
      [asMeasure(energy.distance, 'kilometre'), '×', asMeasure(energy.consumptionPer100Km, units.consumption)],
      quantity,
    ),
    createStep([quantity, '×', asMeasure(energy.centsPerUnit, units.price, 3)], figure),
  ];
  return { key, label, figure, working: { steps } };
}

export function createEmissionLine(label: Message, litres: number, fuel: Fuel): Line {
  const { kgPerLitre, kilograms } = calculateEmissions(litres, fuel);
  const figure = asMeasure(kilograms, 'kilogram', kilograms < 100 ? 1 : 0);
  return createWorkedLine({ key: 'co2', label, figure }, [asMeasure(litres, 'litre'), '×', asNumber(kgPerLitre)]);
}

/** The user's price in cents per kWh, or else the provincial average with a notice that says so. */
export function resolveElectricityPrice(enteredPrice: number | null, province: ProvinceCode) {
  const price = enteredPrice ?? getAverageElectricityPrice(province);
  const figure = asMeasure(price, 'centsPerKilowattHour', 3);
  const message = energyMessages.averagePriceNotice({
    price: figure,
    inProvince: inProvince[province],
    date: asDate(energyTable.electricity.asOf, 'monthYear'),
  });
  const notices: Notice[] = enteredPrice === null ? [{ tone: 'info', message }] : [];
  return { price, figure, notices };
}
