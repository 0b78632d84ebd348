import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary } from '@/test/support/arbitraries';

import { sumCents, toCents, ZERO_CENTS } from '../money';
import { getPlannedAnnualContribution, limitToRoom, projectAccount } from './account-growth';
import { limitToFhsaRoom } from './fhsa';
import { listHbpRepayments } from './home-buyers-plan';
import { calculateRespYears } from './resp';

const respPlanArbitrary = fc.record({
  childAge: fc.integer({ min: 0, max: 17 }),
  plannedAnnualContribution: createCentsArbitrary(15_000),
  familyIncome: fc.option(createCentsArbitrary(150_000)),
  pastContributions: createCentsArbitrary(50_000),
  pastContributionYears: fc.nat(5),
  cesg: fc.record({ received: createCentsArbitrary(7200), unusedRoom: createCentsArbitrary(8000) }),
  qesi: fc.record({ received: createCentsArbitrary(3600), unusedRoom: createCentsArbitrary(4000) }),
});

const GRANT_LIMITS = [
  { kind: 'cesg', annualRoom: 500, lifetimeMax: 7200 },
  { kind: 'qesi', annualRoom: 250, lifetimeMax: 3600 },
] as const;

test.each(GRANT_LIMITS)('$kind never exceeds $lifetimeMax in all', ({ kind, lifetimeMax }) => {
  fc.assert(
    fc.property(respPlanArbitrary, (plan) => {
      const amounts = calculateRespYears(plan)[kind].flatMap((grant) => [grant.basic, grant.additional]);
      expect(plan[kind].received + sumCents(amounts)).toBeLessThanOrEqual(toCents(lifetimeMax));
    }),
  );
});

test.each(GRANT_LIMITS)(
  'basic $kind exceeds $annualRoom a year only by unused room, and at most doubles',
  ({ kind, annualRoom }) => {
    fc.assert(
      fc.property(respPlanArbitrary, (plan) => {
        const annualMax = toCents(annualRoom) + Math.min(plan[kind].unusedRoom, toCents(annualRoom));
        for (const grant of calculateRespYears(plan)[kind]) expect(grant.basic).toBeLessThanOrEqual(annualMax);
      }),
    );
  },
);

test('RESP contributions never exceed 50,000 in all', () => {
  fc.assert(
    fc.property(respPlanArbitrary, (plan) => {
      const contributions = calculateRespYears(plan).accountYears.map((year) => year.contribution);
      expect(plan.pastContributions + sumCents(contributions)).toBeLessThanOrEqual(toCents(50_000));
    }),
  );
});

test('FHSA contributions never exceed 16,000 a year or 40,000 in all', () => {
  const historyArbitrary = fc.record({
    pastContributions: createCentsArbitrary(40_000),
    unusedRoom: createCentsArbitrary(40_000),
  });
  fc.assert(
    fc.property(createCentsArbitrary(50_000), historyArbitrary, (planned, history) => {
      const contributions = limitToFhsaRoom(planned, 16, history).map((year) => year.contribution);
      expect(Math.max(...contributions)).toBeLessThanOrEqual(toCents(16_000));
      expect(history.pastContributions + sumCents(contributions)).toBeLessThanOrEqual(toCents(40_000));
    }),
  );
});

test('a projection deposits exactly what each year allows, at any frequency', () => {
  fc.assert(
    fc.property(
      createCentsArbitrary(2000),
      fc.constantFrom(1, 12, 26, 52),
      createCentsArbitrary(30_000),
      (contribution, periodsPerYear, firstYearRoom) => {
        const plan = { openingBalance: ZERO_CENTS, contribution, periodsPerYear, annualRate: 0.05 };
        const years = limitToRoom(getPlannedAnnualContribution(plan), 5, { firstYearRoom, annualRoom: toCents(7000) });
        expect(projectAccount(plan, years).years.map((year) => year.deposits)).toEqual(
          years.map((year) => year.contribution),
        );
      },
    ),
  );
});

test('every dollar of a Home Buyers’ Plan withdrawal is either repaid or taxed', () => {
  fc.assert(
    fc.property(createCentsArbitrary(60_000), fc.option(createCentsArbitrary(10_000)), (withdrawal, planned) => {
      const amounts = listHbpRepayments(withdrawal, planned).flatMap(({ repaid, shortfall }) => [repaid, shortfall]);
      expect(sumCents(amounts)).toBe(withdrawal);
    }),
  );
});
