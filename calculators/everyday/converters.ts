import { convertUnits } from '@/engine/everyday/units';
import { roundToDecimals } from '@/lib/format-number';
import { messages } from '@/locales/calculators/everyday/converters';

import { defineConverter } from './shared/define-converter';
import { consumptionInput } from './shared/energy-inputs';
import { asMeasure } from './shared/figures';

export const length = defineConverter({
  id: 'length',
  units: ['millimetre', 'centimetre', 'metre', 'kilometre', 'inch', 'foot', 'yard', 'mile', 'nauticalMile', 'arpent'],
  from: 'centimetre',
  to: 'inch',
  amount: { label: messages.length, example: 175, quickValues: [1, 5, 10, 50, 100] },
  compound: { major: 'foot', minor: 'inch', label: messages.feetAndInches, minorLabel: messages.plusInches },
  reference: { title: messages.commonLengths, units: ['foot', 'inch', 'centimetre'], amounts: [1, 2, 4, 6, 8, 10] },
});

export const weight = defineConverter({
  id: 'weight',
  units: ['milligram', 'gram', 'kilogram', 'tonne', 'ounce', 'pound', 'stone', 'shortTon', 'troyOunce'],
  from: 'kilogram',
  to: 'pound',
  amount: { label: messages.weight, example: 70, quickValues: [1, 5, 10, 50, 100] },
  compound: { major: 'pound', minor: 'ounce', label: messages.poundsAndOunces, minorLabel: messages.plusOunces },
  reference: { title: messages.groceryWeights, units: ['pound', 'ounce', 'gram'], amounts: [0.25, 0.5, 1, 2, 5, 10] },
});

export const temperature = defineConverter({
  id: 'temperature',
  units: ['celsius', 'fahrenheit', 'kelvin'],
  from: 'celsius',
  to: 'fahrenheit',
  // The true minimum depends on the unit, so findAmountError enforces it.
  amount: { label: messages.temperature, example: 20, min: -1_000_000, quickValues: [-20, 0, 20, 100, 350] },
  maxDecimals: 2,
  reference: {
    title: messages.ovenTemperatures,
    units: ['fahrenheit', 'celsius'],
    amounts: [300, 325, 350, 375, 400, 425, 450],
  },
  findAmountError(amount, unit) {
    const absoluteZero = convertUnits(0, 'kelvin', unit).value;
    return amount < absoluteZero ? messages.belowAbsoluteZero({ min: asMeasure(absoluteZero, unit) }) : null;
  },
});

export const area = defineConverter({
  id: 'area',
  units: [
    'squareCentimetre',
    'squareMetre',
    'hectare',
    'squareKilometre',
    'squareInch',
    'squareFoot',
    'squareYard',
    'acre',
    'squareMile',
    'squareArpent',
  ],
  from: 'squareFoot',
  to: 'squareMetre',
  amount: { label: messages.area, example: 1200, quickValues: [1, 10, 100, 1000, 5000] },
  reference: {
    title: messages.homeSizes,
    units: ['squareFoot', 'squareMetre'],
    amounts: [500, 750, 1000, 1500, 2000, 3000],
  },
});

export const volume = defineConverter({
  id: 'volume',
  units: [
    'millilitre',
    'litre',
    'teaspoon',
    'tablespoon',
    'cup',
    'usCup',
    'imperialGallon',
    'usGallon',
    'imperialFluidOunce',
    'imperialCup',
    'imperialPint',
    'imperialQuart',
    'usTeaspoon',
    'usTablespoon',
    'usFluidOunce',
    'usPint',
    'usQuart',
    'cubicMetre',
    'cubicFoot',
    'cubicYard',
  ],
  from: 'usGallon',
  to: 'litre',
  amount: { label: messages.volume, example: 1, quickValues: [0.25, 0.5, 1, 2, 10] },
  reference: {
    title: messages.kitchenMeasures,
    units: ['cup', 'tablespoon', 'millilitre'],
    amounts: [0.25, 0.5, 0.75, 1, 2, 4],
  },
  assumptions: [
    messages.gallonAssumption({
      imperial: asMeasure(convertUnits(1, 'imperialGallon', 'litre').value, 'litre'),
      us: asMeasure(convertUnits(1, 'usGallon', 'litre').value, 'litre'),
    }),
    messages.cupAssumption({
      canadian: asMeasure(convertUnits(1, 'cup', 'millilitre').value, 'millilitre'),
      us: asMeasure(convertUnits(1, 'usCup', 'millilitre').value, 'millilitre', 1),
    }),
  ],
});

export const speed = defineConverter({
  id: 'speed',
  units: ['kilometresPerHour', 'milesPerHour', 'metresPerSecond', 'feetPerSecond', 'knot'],
  from: 'kilometresPerHour',
  to: 'milesPerHour',
  amount: { label: messages.speed, example: 100, quickValues: [30, 50, 65, 80, 100] },
  maxDecimals: 2,
  reference: {
    title: messages.usSpeedLimits,
    units: ['milesPerHour', 'kilometresPerHour'],
    amounts: [25, 35, 45, 55, 65, 75],
  },
});

export const fuelEconomy = defineConverter({
  id: 'fuel-economy',
  units: ['litresPer100Km', 'usMpg', 'imperialMpg', 'kilometresPerLitre'],
  from: 'usMpg',
  to: 'litresPer100Km',
  amount: { label: messages.fuelEconomy, example: 30, min: 0.1, max: 1000, quickValues: [6, 8, 10, 30, 40] },
  maxDecimals: 2,
  reference: {
    title: messages.commonRatings,
    units: ['litresPer100Km', 'usMpg', 'imperialMpg'],
    amounts: [4, 6, 8, 10, 12, 15],
  },
  assumptions: [messages.mpgAssumption],
  createLinks(amount, unit) {
    const consumption = roundToDecimals(convertUnits(amount, unit, 'litresPer100Km').value, 2);
    return consumption <= consumptionInput.max ? [{ calculatorId: 'fuel-cost', values: { consumption } }] : [];
  },
});
