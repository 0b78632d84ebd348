import { roundToDecimals } from '@/lib/format-number';
import { healthTable } from '@/rates/health';

import { convertUnits } from './units';

export const WEIGHT_CLASSES = [
  'underweight',
  'normal',
  'overweight',
  'obeseClass1',
  'obeseClass2',
  'obeseClass3',
] as const;

export type WeightClass = (typeof WEIGHT_CLASSES)[number];
export type WeightUnit = 'kilogram' | 'pound';

export interface Body {
  heightCm: number;
  weightKg: number;
}

interface CalorieProfile extends Body {
  sex: 'female' | 'male';
  age: number;
  activity: keyof typeof healthTable.calories.activityFactors;
}

const { classStarts } = healthTable.bmi;

function getWeightClass(bmi: number): WeightClass {
  return WEIGHT_CLASSES.filter((weightClass) => bmi >= classStarts[weightClass]).pop() ?? 'underweight';
}

/** `bmi` has one decimal, and is never rounded up into the next class: 24.96 gives 24.9. */
export function calculateBmi({ heightCm, weightKg }: Body) {
  const exactBmi = roundToDecimals(weightKg / (heightCm / 100) ** 2, 10);
  const weightClass = getWeightClass(exactBmi);
  const nearestTenth = roundToDecimals(exactBmi, 1);
  const bmi = getWeightClass(nearestTenth) === weightClass ? nearestTenth : Math.floor(exactBmi * 10) / 10;
  return { bmi, weightClass };
}

/** The lightest and heaviest weights of the normal class, to a tenth of `unit`. */
export function getNormalWeightRange(heightCm: number, unit: WeightUnit) {
  const countTenthsAt = (bmi: number) =>
    Math.ceil(convertUnits(10 * bmi * (heightCm / 100) ** 2, 'kilogram', unit).value);
  return { min: countTenthsAt(classStarts.normal) / 10, max: (countTenthsAt(classStarts.overweight) - 1) / 10 };
}

/** The Mifflin–St Jeor equation, in kilocalories a day. */
export function calculateCalorieNeeds({ heightCm, weightKg, sex, age, activity }: CalorieProfile) {
  const { perKg, perCm, perYearOfAge, constant, activityFactors } = healthTable.calories;
  const terms = { weight: perKg * weightKg, height: perCm * heightCm, age: perYearOfAge * age, sex: constant[sex] };
  const resting = terms.weight + terms.height + terms.age + terms.sex;
  const activityFactor = activityFactors[activity];
  return { terms, resting, activityFactor, daily: resting * activityFactor };
}

/** Never below the daily minimum, and never a deficit for someone who is underweight. */
export function calculateCalorieTarget(profile: CalorieProfile, poundsPerWeek: number) {
  const { minimumPerDay, dailyCaloriesPerWeeklyPound } = healthTable.calorieGoals;
  const isDeficitRefused = poundsPerWeek < 0 && calculateBmi(profile).weightClass === 'underweight';
  const adjustment = isDeficitRefused ? 0 : poundsPerWeek * dailyCaloriesPerWeeklyPound;
  const requested = Math.round(calculateCalorieNeeds(profile).daily) + adjustment;
  const minimum = minimumPerDay[profile.sex];
  return { target: Math.max(minimum, requested), isDeficitRefused, isRaisedToMinimum: requested < minimum };
}
