import fc from 'fast-check';

import type { ProvinceCode } from '@/constants/provinces';
import {
  type AmountKey,
  calculateReturn,
  getLineAmount,
  type Household,
  type LineId,
  type ReturnPart,
  type Taxpayer,
} from '@/engine/income-tax';
import { toDollars } from '@/engine/money';

import { createCentsArbitrary, provinceArbitrary } from './arbitraries';

export function calculateSingleReturn(province: ProvinceCode, person: Taxpayer, family?: Partial<Household>) {
  return calculateReturn({ province, person, ...family }).person;
}

export function getLineDollars(part: ReturnPart, id: LineId) {
  return toDollars(getLineAmount(part, id));
}

const MAX_DOLLARS_BY_KEY: Partial<Record<AmountKey, number>> = {
  employmentIncome: 300_000,
  interestIncome: 20_000,
  eligibleDividends: 100_000,
  nonEligibleDividends: 100_000,
  capitalGains: 900_000,
  otherIncome: 60_000,
  pensionIncome: 80_000,
  rrifIncome: 60_000,
  oasPension: 9000,
  gisBenefits: 12_000,
  eiRegularBenefits: 20_000,
  rrspDeduction: 40_000,
  pensionSplit: 30_000,
  unionDues: 2000,
  capitalLosses: 100_000,
  exemptCapitalGains: 900_000,
  northernDeduction: 8000,
  tuition: 20_000,
  tuitionCarriedForward: 40_000,
  medicalExpenses: 30_000,
  donations: 50_000,
  instalments: 30_000,
};

/** Most figures are absent, so that low incomes and their credits are generated too. */
function createSparseArbitrary<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
}

const taxpayerArbitrary: fc.Arbitrary<Taxpayer> = fc.record({
  ...Object.fromEntries(
    Object.entries(MAX_DOLLARS_BY_KEY).map(([key, max]) => [key, createSparseArbitrary(createCentsArbitrary(max))]),
  ),
  selfEmploymentIncome: createSparseArbitrary(createCentsArbitrary(150_000, -30_000)),
  age: fc.integer({ min: 16, max: 90 }),
  hasDisability: createSparseArbitrary(fc.boolean()),
  drugPlanMonths: fc.nat(12),
});

export const householdArbitrary: fc.Arbitrary<Household> = fc.record({
  province: provinceArbitrary,
  person: taxpayerArbitrary,
  spouse: fc.option(taxpayerArbitrary, { freq: 2 }),
  children: fc.array(fc.record({ age: fc.nat(20), hasDisability: createSparseArbitrary(fc.boolean()) }), {
    maxLength: 3,
  }),
  childCareExpenses: createSparseArbitrary(createCentsArbitrary(20_000)),
  livesAlone: fc.boolean(),
});
