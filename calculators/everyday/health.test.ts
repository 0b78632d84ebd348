import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

describe('bmi', () => {
  // At 200 cm, the index is a quarter of the weight.
  test.each([
    { weightKg: 73.9, bmi: 18.4, weightClass: 'underweight' },
    { weightKg: 74, bmi: 18.5, weightClass: 'normal' },
    { weightKg: 99.8, bmi: 24.9, weightClass: 'normal' },
    { weightKg: 100, bmi: 25, weightClass: 'overweight' },
    { weightKg: 120, bmi: 30, weightClass: 'obeseClass1' },
    { weightKg: 160, bmi: 40, weightClass: 'obeseClass3' },
  ])('$weightKg kg at 200 cm is $bmi, $weightClass', ({ weightKg, ...expected }) => {
    expect(calculateValues('bmi', { heightCm: 200, weightKg })).toMatchObject(expected);
  });

  test('reads feet, inches and pounds', () => {
    // 703 × 180 / 70² = 25.8
    expect(calculateValues('bmi', { units: 'imperial', heightFeet: 5, heightInches: 10, weightLb: 180 }).bmi).toBe(
      25.8,
    );
  });

  test.each([
    { inputs: { heightCm: 49.9 }, key: 'heightCm' },
    { inputs: { heightCm: 272.1 }, key: 'heightCm' },
    { inputs: { units: 'imperial', heightFeet: 1, heightInches: 7 }, key: 'heightFeet' },
    { inputs: { units: 'imperial', heightFeet: 8, heightInches: 11.5 }, key: 'heightFeet' },
  ])('rejects the height in $inputs', ({ inputs, key }) => {
    expect(calculate('bmi', inputs).errors[key]).toMatch(/from 50\scm to 272\scm/);
  });

  test('both ends of the normal range are in the normal class', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 272 }), (heightCm) => {
        const { normalWeightMin, normalWeightMax } = calculateValues('bmi', { heightCm });
        for (const weightKg of [normalWeightMin, normalWeightMax]) {
          expect(calculateValues('bmi', { heightCm, weightKg }).weightClass).toBe('normal');
        }
      }),
      { numRuns: 40 },
    );
  });

  test.each([
    { sex: 'female', tone: 'warning' },
    { sex: 'male', tone: 'success' },
  ])('a $sex waist of 88 cm gets a $tone notice', ({ sex, tone }) => {
    expect(calculateReport('bmi', { waistCm: 88, sex }).notices).toMatchObject([{ tone }]);
  });
});

describe('calories', () => {
  const man = { sex: 'male', weightKg: 80, heightCm: 180, age: 30, activity: 'moderate' };

  test('follows the Mifflin–St Jeor equation', () => {
    // 800 + 1,125 − 150 + 5 = 1,780; × 1.55
    expect(calculateValues('calories', man)).toMatchObject({ resting: 1780, daily: 2759, target: 2759 });
  });

  test('takes off 500 a day to lose a pound a week', () => {
    expect(calculateValues('calories', { ...man, goal: 'lose' }).target).toBe(2259);
  });

  test.each([
    { sex: 'female', minimum: 1200 },
    { sex: 'male', minimum: 1500 },
  ])('holds a $sex target at $minimum', ({ sex, minimum }) => {
    const inputs = { sex, weightKg: 55, heightCm: 155, age: 70, activity: 'sedentary', goal: 'lose' };
    expect(calculateValues('calories', inputs).target).toBe(minimum);
  });

  test.each([
    { goal: 'lose', expected: /500\sCal less than the 2,759\sCal/ },
    { goal: 'gain', expected: /500\sCal more than the 2,759\sCal/ },
  ])('the summary relates the target to the daily need: $goal', ({ goal, expected }) => {
    expect(calculate('calories', { ...man, goal }).text).toMatch(expected);
  });

  test('sets no deficit for someone who is underweight', () => {
    const { target, daily } = calculateValues('calories', { ...man, weightKg: 58, goal: 'lose' });
    expect(target).toBe(daily);
  });
});

describe('due-date', () => {
  test.each([
    { inputs: { lastPeriod: '2026-03-15' }, expected: '2026-12-20' },
    { inputs: { lastPeriod: '2026-03-15', cycleDays: 32 }, expected: '2026-12-24' },
    { inputs: { method: 'conception', conception: '2026-03-29' }, expected: '2026-12-20' },
    { inputs: { lastPeriod: '2027-05-25' }, expected: '2028-02-29' },
  ])('$inputs is due on $expected', ({ inputs, expected }) => {
    expect(calculateValues('due-date', inputs).dueDate).toBe(expected);
  });

  // March 15 + 98 days = June 21
  test.each([
    { today: '2026-06-20', completedWeeks: 13, trimester: 1 },
    { today: '2026-06-21', completedWeeks: 14, trimester: 2 },
  ])('$today is in trimester $trimester', ({ today, ...expected }) => {
    expect(calculateValues('due-date', { lastPeriod: '2026-03-15' }, { today })).toMatchObject(expected);
  });

  test('keeps counting weeks just after the due date', () => {
    // December 28 is 288 days after March 15.
    const values = calculateValues('due-date', { lastPeriod: '2026-03-15' }, { today: '2026-12-28' });
    expect(values).toMatchObject({ completedWeeks: 41, daysOverdue: 8 });
  });

  test('rejects an impossible date', () => {
    expect(calculate('due-date', { lastPeriod: '2026-02-29' }).errors).toHaveProperty('lastPeriod');
  });
});
