import type { InputValues } from '@/calculators/model';
import { convertToCompound, convertUnits, type Unit } from '@/engine/everyday/units';
import { roundToDecimals } from '@/lib/format-number';

export function getTotalInches(feet: number, inches: number): number {
  return convertUnits(feet, 'foot', 'inch').value + inches;
}

/**
 * To a tenth of `to`, or to a whole number if that converts back to `value`, so that 180 lb survives a round trip.
 * A blank or invalid field, which reads as zero or null, gives null.
 */
export function convertMeasurement(value: InputValues[string] | undefined, from: Unit, to: Unit): number | null {
  if (typeof value !== 'number' || value === 0) return null;
  const exact = convertUnits(value, from, to).value;
  const whole = Math.round(exact);
  return roundToDecimals(convertUnits(whole, to, from).value, 1) === value ? whole : roundToDecimals(exact, 1);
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
  const height = inches === null ? null : convertToCompound(inches, 'inch', { major: 'foot', minor: 'inch' });
  return {
    heightFeet: height?.majorAmount ?? null,
    heightInches: height?.minorAmount ?? null,
    weightLb: convertMeasurement(values.weightKg, 'kilogram', 'pound'),
  };
}
