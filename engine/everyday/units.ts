import { unitTable } from '@/rates/units';

const { metres, squareMetres, kilograms, litres } = unitTable.canadian;
const kitchenLitres = unitTable.usAndKitchen.litres;

/** Each unit in the base unit of its dimension, which has size 1. */
const UNIT_SIZES = {
  millimetre: 0.001,
  centimetre: 0.01,
  metre: 1,
  kilometre: 1000,
  nauticalMile: 1852,
  ...metres,

  milligram: 0.000001,
  gram: 0.001,
  kilogram: 1,
  tonne: 1000,
  stone: 14 * kilograms.pound,
  ...kilograms,

  celsius: 1,
  fahrenheit: 5 / 9,
  kelvin: 1,

  squareCentimetre: 0.0001,
  squareMetre: 1,
  hectare: 10_000,
  squareKilometre: 1_000_000,
  squareInch: metres.inch ** 2,
  squareFoot: metres.foot ** 2,
  squareYard: metres.yard ** 2,
  squareMile: metres.mile ** 2,
  squareArpent: metres.arpent ** 2,
  ...squareMetres,

  millilitre: 0.001,
  litre: 1,
  cubicMetre: 1000,
  cubicFoot: 1000 * metres.foot ** 3,
  cubicYard: 1000 * metres.yard ** 3,
  ...litres,
  ...kitchenLitres,

  kilometresPerHour: 1,
  milesPerHour: metres.mile / 1000,
  metresPerSecond: 3.6,
  feetPerSecond: 3.6 * metres.foot,
  knot: 1.852,

  kilometresPerLitre: 1,
  litresPer100Km: 100,
  imperialMpg: metres.mile / 1000 / litres.imperialGallon,
  usMpg: metres.mile / 1000 / kitchenLitres.usGallon,
};

export type Unit = keyof typeof UNIT_SIZES;

/** What a scale reads at 0 °C. */
const ZERO_OFFSETS: Partial<Record<Unit, number>> = { fahrenheit: 32, kelvin: 273.15 };

/** The base amount is this unit's size divided by the amount, rather than multiplied by it. */
const RECIPROCAL_UNIT: Unit = 'litresPer100Km';

interface ConversionStep {
  left: number;
  operator: '+' | '−' | '×' | '÷';
  right: number;
  result: number;
}

interface Conversion {
  value: number;
  steps: ConversionStep[];
}

/** Drops the binary representation error of a product, so that 12 inches is exactly 1 foot. */
function roundProduct(value: number): number {
  return Number(value.toPrecision(14));
}

/** A sum's error is absolute rather than relative, so that absolute zero needs a fixed number of decimals. */
function roundSum(value: number): number {
  return Number(value.toFixed(10));
}

/** `from` and `to` must have the same dimension. */
export function convertUnits(amount: number, from: Unit, to: Unit): Conversion {
  if (from !== to && (from === RECIPROCAL_UNIT || to === RECIPROCAL_UNIT)) {
    const constant = UNIT_SIZES[RECIPROCAL_UNIT] / UNIT_SIZES[from === RECIPROCAL_UNIT ? to : from];
    const value = roundProduct(constant / amount);
    return { value, steps: [{ left: constant, operator: '÷', right: amount, result: value }] };
  }

  const fromOffset = ZERO_OFFSETS[from];
  const toOffset = ZERO_OFFSETS[to];
  const factor = UNIT_SIZES[from] / UNIT_SIZES[to];
  const shifted = fromOffset ? roundSum(amount - fromOffset) : amount;
  const scaled = roundProduct(shifted * factor);
  const value = toOffset ? roundSum(scaled + toOffset) : scaled;

  const steps: ConversionStep[] = [];
  if (fromOffset) steps.push({ left: amount, operator: '−', right: fromOffset, result: shifted });
  steps.push({ left: shifted, operator: '×', right: factor, result: scaled });
  if (toOffset) steps.push({ left: scaled, operator: '+', right: toOffset, result: value });
  return { value, steps };
}

/** Two units that are read together, such as feet and inches. */
export interface CompoundUnit {
  major: Unit;
  minor: Unit;
}

/** Rounds to a tenth of the minor unit before splitting, so that the result is never 5 feet 12 inches. */
export function convertToCompound(amount: number, from: Unit, { major, minor }: CompoundUnit) {
  const tenthCount = Math.round(convertUnits(amount, from, minor).value * 10);
  const tenthsPerMajor = convertUnits(10, major, minor).value;
  return { majorAmount: Math.floor(tenthCount / tenthsPerMajor), minorAmount: (tenthCount % tenthsPerMajor) / 10 };
}
