import { shiftDecimalPoint } from '@/lib/format-number';
import { energyMessages } from '@/locales/calculators/everyday/energy';
import { unitSymbols } from '@/locales/calculators/everyday/units';
import { energyTable } from '@/rates/energy';

export const consumptionInput = {
  type: 'decimal',
  label: energyMessages.consumption,
  suffix: unitSymbols.litresPer100Km,
  example: 8.5,
  min: 0.1,
  max: 100,
  quickValues: [5, 7, 8.5, 11, 14],
} as const;

// The minimum of each price rejects a price typed in dollars rather than cents.

export const fuelPriceInput = {
  type: 'decimal',
  label: energyMessages.fuelPrice,
  suffix: unitSymbols.centsPerLitre,
  default: shiftDecimalPoint(energyTable.gasoline.dollarsPerLitre, 2),
  min: 20,
  max: 1000,
  quickValues: [140, 155, 170, 185, 200],
} as const;

export const electricityPriceInput = {
  type: 'decimal',
  label: energyMessages.electricityPrice,
  help: energyMessages.electricityPriceHelp,
  suffix: unitSymbols.centsPerKilowattHour,
  nullable: true,
  min: 1,
  max: 200,
} as const;

export const daysPerWeekInput = {
  type: 'integer',
  label: energyMessages.daysPerWeek,
  min: 1,
  max: 7,
  step: 1,
} as const;
