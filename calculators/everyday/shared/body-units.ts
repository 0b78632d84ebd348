import type { InputValues } from '@/calculators/model';
import { convertUnits, type Unit } from '@/engine/everyday/units';
import { roundToDecimals } from '@/lib/format-number';

/** With fewer decimals, rounding would often move the BMI by a tenth. */
export const MEASUREMENT_DECIMALS = 2;

const INCHES_PER_FOOT = convertUnits(1, 'foot', 'inch').value;

export function getTotalInches(feet: number, inches: number): number {
  // Drops the representation error of the sum, which convertMeasurement compares for equality.
  return roundToDecimals(feet * INCHES_PER_FOOT + inches, 10);
}

/**
 * Prefers a whole number that converts back to `value`, so that 180 lb survives a round trip.
 * A blank or invalid field, which reads as zero or null, gives null.
 */
export function convertMeasurement(value: InputValues[string] | undefined, from: Unit, to: Unit): number | null {
  if (typeof value !== 'number' || value === 0) return null;
  const exact = convertUnits(value, from, to).value;
  const whole = Math.round(exact);
  const isReversible = roundToDecimals(convertUnits(whole, to, from).value, MEASUREMENT_DECIMALS) === value;
  return isReversible ? whole : roundToDecimals(exact, MEASUREMENT_DECIMALS);
}

/** The height and weight of `values`, as the inputs of the other unit system. */
export function convertBodyValues(values: InputValues): InputValues {
  if (values.units === 'imperial') {
    const inches = getTotalInches(Number(values.heightFeet), Number(values.heightInches));
    return {
      heightCm: convertMeasurement(inches, 'inch', 'centimetre'),
      weightKg: convertMeasurement(values.weightLb, 'pound', 'kilogram'),
    };
  }
  const inches = convertMeasurement(values.heightCm, 'centimetre', 'inch');
  return {
    heightFeet: inches === null ? null : Math.floor(inches / INCHES_PER_FOOT),
    heightInches: inches === null ? null : roundToDecimals(inches % INCHES_PER_FOOT, MEASUREMENT_DECIMALS),
    weightLb: convertMeasurement(values.weightKg, 'kilogram', 'pound'),
  };
}
