import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { RequestInputs } from '@/dev/calc/request-inputs';
import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';
import { calculateValues } from '@/test/support/calculate';

interface Topic {
  id: string;
  /** The same amount as the topic's inputs and as those of the full calculator. */
  createInputs: (amount: number) => [topicInputs: RequestInputs, returnInputs: RequestInputs];
}

const createDollarsArbitrary = (maxDollars: number) => createCentsArbitrary(maxDollars).map((cents) => cents / 100);

const earnerArbitrary = fc.record({
  province: provinceArbitrary,
  employmentIncome: createDollarsArbitrary(250_000),
  selfEmploymentIncome: createDollarsArbitrary(20_000),
  otherIncome: createDollarsArbitrary(20_000),
  rrspDeduction: createDollarsArbitrary(10_000),
  age: fc.integer({ min: 19, max: 80 }),
});

const INCOME_TOPICS: Topic[] = [
  { id: 'capital-gains', createInputs: (amount) => [{ proceeds: amount, cost: 0 }, { capitalGains: amount }] },
  {
    id: 'home-sale',
    createInputs: (amount) => [{ proceeds: amount, purchasePrice: 0, yearsDesignated: 0 }, { capitalGains: amount }],
  },
  { id: 'dividend-tax', createInputs: (amount) => [{ eligibleDividends: amount }, { eligibleDividends: amount }] },
  {
    id: 'rental-income',
    createInputs: (amount) => [{ rent: amount, mortgageInterest: 0, propertyTax: 0 }, { rentalIncome: amount }],
  },
];

const CREDIT_TOPICS: Topic[] = [
  { id: 'donation-credit', createInputs: (amount) => [{ donations: amount }, { donations: amount }] },
  { id: 'medical-expenses', createInputs: (amount) => [{ expenses: amount }, { medicalExpenses: amount }] },
];

function getChange(
  calculatorId: string,
  figureKey: string,
  baseline: RequestInputs,
  addedInputs: RequestInputs,
): number {
  const getFigure = (inputs: RequestInputs) => calculateValues(calculatorId, inputs)[figureKey];
  return getFigure({ ...baseline, ...addedInputs }) - getFigure(baseline);
}

describe('agreement with income-tax', () => {
  test.each(INCOME_TOPICS)('$id leaves the same income after tax', ({ id, createInputs }) => {
    fc.assert(
      fc.property(earnerArbitrary, createDollarsArbitrary(900_000), (earner, amount) => {
        const [topicInputs, returnInputs] = createInputs(amount);
        const { tax } = calculateValues(id, { ...earner, ...topicInputs });
        expect(amount - tax).toBeCloseTo(getChange('income-tax', 'afterTaxIncome', earner, returnInputs), 2);
      }),
    );
  });

  test.each(CREDIT_TOPICS)('$id gives the same saving', ({ id, createInputs }) => {
    fc.assert(
      fc.property(earnerArbitrary, createDollarsArbitrary(50_000), (earner, amount) => {
        const [topicInputs, returnInputs] = createInputs(amount);
        const { saving } = calculateValues(id, { ...earner, ...topicInputs });
        expect(saving).toBeCloseTo(getChange('income-tax', 'afterTaxIncome', earner, returnInputs), 2);
      }),
    );
  });
});

describe('agreement with tax-return', () => {
  test('child-care-deduction saves the same federal tax', () => {
    fc.assert(
      fc.property(earnerArbitrary, createDollarsArbitrary(20_000), (earner, expenses) => {
        const parent = { ...earner, children: [{ age: 3 }] };
        const { federalTax } = calculateValues('child-care-deduction', { ...parent, expenses });
        expect(-federalTax).toBeCloseTo(
          getChange('tax-return', 'federalTax', parent, { childCareExpenses: expenses }),
          2,
        );
      }),
      { numRuns: 40 },
    );
  });

  test('tuition-credit saves the same provincial tax', () => {
    fc.assert(
      fc.property(
        provinceArbitrary,
        createDollarsArbitrary(60_000),
        createDollarsArbitrary(20_000),
        (province, employmentIncome, tuition) => {
          const student = { province, employmentIncome };
          const { provincialTax } = calculateValues('tuition-credit', { ...student, tuition });
          expect(-provincialTax).toBeCloseTo(getChange('tax-return', 'provincialTax', student, { tuition }), 2);
        },
      ),
      { numRuns: 40 },
    );
  });

  test('workers-benefit gives the same benefit', () => {
    fc.assert(
      fc.property(provinceArbitrary, createDollarsArbitrary(40_000), (province, employmentIncome) => {
        const { workersBenefit = 0 } = calculateValues('tax-return', { province, employmentIncome });
        expect(calculateValues('workers-benefit', { province, employmentIncome }).yearly).toBe(workersBenefit);
      }),
      { numRuns: 40 },
    );
  });
});
