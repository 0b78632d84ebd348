import { createOptions, defineInputs, provinceInput } from '@/calculators/model';
import { messages } from '@/locales/calculators/everyday/ev-savings';
import { unitSymbols } from '@/locales/calculators/everyday/units';
import { energyTable } from '@/rates/energy';

import { consumptionInput, electricityPriceInput, fuelPriceInput } from './shared/energy-inputs';

const vehiclePriceInput = { type: 'money', max: 1_000_000 } as const;
const extraAmountInput = { type: 'money', max: 100_000 } as const;

export const inputs = defineInputs({
  yearlyDistance: {
    type: 'integer',
    label: messages.yearlyDistance,
    suffix: unitSymbols.kilometre,
    default: 20_000,
    max: 500_000,
    quickValues: [10_000, 15_000, 20_000, 30_000, 40_000],
  },
  evPrice: { ...vehiclePriceInput, label: messages.evPrice, help: messages.priceHelp, example: 46_000, min: 5000 },
  gasVehiclePrice: { ...vehiclePriceInput, label: messages.gasVehiclePrice, example: 35_000 },
  yearsKept: { type: 'integer', unit: 'years', label: messages.yearsKept, default: 8, min: 1, max: 25, step: 1 },
  province: provinceInput,

  consumption: { ...consumptionInput, group: messages.fuelGroup },
  fuelPrice: { ...fuelPriceInput, group: messages.fuelGroup },

  evConsumption: {
    type: 'decimal',
    label: messages.evConsumption,
    help: messages.evConsumptionHelp,
    suffix: unitSymbols.kilowattHoursPer100Km,
    default: 20,
    min: 5,
    max: 100,
    quickValues: [16, 18, 20, 24, 32],
    group: messages.chargingGroup,
  },
  electricityPrice: { ...electricityPriceInput, group: messages.chargingGroup },
  publicShare: {
    type: 'percent',
    label: messages.publicShare,
    default: 10,
    quickValues: [0, 10, 25, 50, 100],
    group: messages.chargingGroup,
  },
  publicPrice: {
    type: 'decimal',
    label: messages.publicPrice,
    suffix: unitSymbols.centsPerKilowattHour,
    default: 50,
    max: 200,
    group: messages.chargingGroup,
  },
  chargerCost: { ...extraAmountInput, label: messages.chargerCost, group: messages.chargingGroup },

  gasUpkeep: {
    ...extraAmountInput,
    label: messages.gasVehicle,
    help: messages.upkeepHelp,
    group: messages.upkeepGroup,
  },
  evUpkeep: { ...extraAmountInput, label: messages.electricVehicle, group: messages.upkeepGroup },

  origin: {
    type: 'choice',
    label: messages.origin,
    help: messages.originHelp,
    options: createOptions(['freeTrade', 'canada', 'elsewhere', 'used'], messages),
    default: 'freeTrade',
    group: messages.incentiveGroup,
  },
  purchaseDate: {
    type: 'date',
    label: messages.purchaseDate,
    default: { daysFromToday: 0 },
    min: `${energyTable.taxYear}-01-01`,
    group: messages.incentiveGroup,
  },
  otherIncentives: {
    ...extraAmountInput,
    label: messages.otherIncentives,
    help: messages.otherIncentivesHelp,
    group: messages.incentiveGroup,
  },
});
