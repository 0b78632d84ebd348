import { describe, expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

describe('fuel-cost', () => {
  const vehicle = { consumption: 8, fuelPrice: 150 };

  test('prices and splits a round trip', () => {
    // 500 km × 8 L/100 km = 40 L; 40 × 1.50 + 15 = 75; 40 × 2.3 = 92 kg
    const values = calculateValues('fuel-cost', { ...vehicle, distance: 250, extras: 15, people: 3 });
    expect(values).toMatchObject({ litres: 40, total: 75, perPerson: 25, co2: 92 });
  });

  test('prices a year of commuting', () => {
    // 240 days × 40 km = 9,600 km, or 768 L; 1,152 + 240 × 5
    const values = calculateValues('fuel-cost', { ...vehicle, mode: 'commute', distance: 20, extras: 5 });
    expect(values).toMatchObject({ total: 2352, monthlyCost: 196, dailyCost: 9.8 });
  });

  test('rejects a pump price typed in dollars', () => {
    expect(calculate('fuel-cost', { fuelPrice: '1.70' }).errors).toHaveProperty('fuelPrice');
  });
});

describe('ev-savings', () => {
  test('sets yearly savings against the extra purchase cost', () => {
    // Gas: 1,700 L × 1.70 = 2,890. Charging: 3,600 kWh × 0.141 + 400 kWh × 0.50 = 707.60.
    // Purchase: 11,000 × 1.13 − 4,000 = 8,430, which is 46.35 months of savings.
    expect(calculateValues('ev-savings')).toMatchObject({
      yearlySavings: 2182.4,
      extraCost: 8430,
      payback: 47,
      netSavings: 9029.2,
    });
  });

  test.each([
    { inputs: { purchaseDate: '2026-02-15' }, expected: 0 },
    { inputs: { purchaseDate: '2026-12-31' }, expected: 5000 },
    { inputs: { purchaseDate: '2027-01-01' }, expected: 4000 },
    { inputs: { purchaseDate: '2031-04-01' }, expected: 0 },
    { inputs: { evPrice: 50_000 }, expected: 4000 },
    { inputs: { evPrice: 50_000.01 }, expected: 0 },
    { inputs: { evPrice: 70_000, origin: 'canada' }, expected: 4000 },
    { inputs: { origin: 'elsewhere' }, expected: 0 },
    { inputs: { origin: 'used' }, expected: 0 },
  ])('the federal incentive for $inputs is $expected', ({ inputs, expected }) => {
    expect(calculateValues('ev-savings', inputs).federalIncentive).toBe(expected);
  });

  test.each([
    { purchaseDate: '2026-12-31', expected: 2000 },
    { purchaseDate: '2027-01-01', expected: 0 },
  ])('the Quebec incentive on $purchaseDate is $expected', ({ purchaseDate, expected }) => {
    expect(calculateValues('ev-savings', { province: 'QC', purchaseDate }).quebecIncentive).toBe(expected);
  });

  test('has no payback when the electric vehicle costs more to run', () => {
    expect(calculateValues('ev-savings', { evUpkeep: 3000 }).payback).toBe('never');
  });

  test('pays back at once when the electric vehicle costs less to buy', () => {
    expect(calculateValues('ev-savings', { evPrice: 36_000 }).payback).toBe('immediate');
  });
});

describe('electricity-cost', () => {
  test('prices a day, a month and a year', () => {
    // 1.5 kW × 4 h × 10¢ × 365
    const values = calculateValues('electricity-cost', { watts: 1500, hoursPerDay: 4, electricityPrice: 10 });
    expect(values).toMatchObject({ dailyCost: 0.6, monthlyCost: 18.25, yearlyCost: 219 });
  });

  test('falls back to the provincial average', () => {
    // 10 kWh × 7.8¢
    expect(calculateValues('electricity-cost', { watts: 1000, hoursPerDay: 10, province: 'QC' }).dailyCost).toBe(0.78);
  });
});
