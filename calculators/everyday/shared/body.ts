import {
  createOptions,
  defineInputs,
  type InputValues,
  type Rejection,
  rejectInput,
  type ValuesOf,
} from '@/calculators/model';
import type { Body, WeightUnit } from '@/engine/everyday/health';
import { convertUnits } from '@/engine/everyday/units';
import { bodyMessages } from '@/locales/calculators/everyday/body';
import { unitSymbols } from '@/locales/calculators/everyday/units';

import { convertBodyValues, getTotalInches } from './body-units';
import { asMeasure } from './figures';

const HEIGHT_RANGE_CM = { min: 50, max: 272 };

const metricInput = { type: 'decimal', halfWidth: true, showWhen: { units: 'metric' } } as const;
const imperialInput = { type: 'decimal', halfWidth: true, showWhen: { units: 'imperial' } } as const;

export const bodyInputs = defineInputs({
  units: {
    type: 'choice',
    label: bodyMessages.units,
    options: createOptions(['metric', 'imperial'], bodyMessages),
    default: 'metric',
    convertValues: convertBodyValues,
  },
  heightCm: {
    ...metricInput,
    ...HEIGHT_RANGE_CM,
    label: bodyMessages.height,
    suffix: unitSymbols.centimetre,
    example: 173,
  },
  weightKg: {
    ...metricInput,
    label: bodyMessages.weight,
    suffix: unitSymbols.kilogram,
    example: 70,
    min: 10,
    max: 650,
  },
  // An integer, so that 5.9 is never read as 5 feet 9 inches or the reverse.
  heightFeet: {
    ...imperialInput,
    type: 'integer',
    label: bodyMessages.heightFeet,
    suffix: unitSymbols.foot,
    example: 6,
    max: 8,
  },
  heightInches: { ...imperialInput, label: bodyMessages.heightInches, suffix: unitSymbols.inch, max: 107 },
  weightLb: {
    ...imperialInput,
    halfWidth: false,
    label: bodyMessages.weight,
    suffix: unitSymbols.pound,
    example: 170,
    min: 22,
    max: 1430,
  },
});

export const sexInput = {
  type: 'choice',
  label: bodyMessages.sex,
  options: createOptions(['female', 'male'], bodyMessages),
  default: 'female',
} as const;

type BodyValues = ValuesOf<typeof bodyInputs>;

export function getWeightUnit({ units }: BodyValues): WeightUnit {
  return units === 'metric' ? 'kilogram' : 'pound';
}

export function readBody(values: BodyValues): Body | Rejection {
  if (values.units === 'metric') return { heightCm: values.heightCm, weightKg: values.weightKg };

  const inches = getTotalInches(values.heightFeet, values.heightInches);
  const heightCm = convertUnits(inches, 'inch', 'centimetre').value;
  const { min, max } = HEIGHT_RANGE_CM;
  if (heightCm < min || heightCm > max) {
    const asHeight = (value: number) => asMeasure(value, 'centimetre');
    return rejectInput(
      'heightFeet',
      bodyMessages.heightOutOfRange({ height: asHeight(heightCm), min: asHeight(min), max: asHeight(max) }),
    );
  }
  return { heightCm, weightKg: convertUnits(values.weightLb, 'pound', 'kilogram').value };
}

export function getBodyLinkValues({
  units,
  heightCm,
  weightKg,
  heightFeet,
  heightInches,
  weightLb,
}: BodyValues): InputValues {
  return units === 'metric' ? { units, heightCm, weightKg } : { units, heightFeet, heightInches, weightLb };
}
