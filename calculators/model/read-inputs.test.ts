import { describe, expect, test } from 'vitest';

import { reportMessages } from '@/locales/report';

import { compareFigures } from './comparison';
import { defineInputs } from './inputs';
import { convertToMode } from './number-units';
import { collectEnteredFigures, createOpeningDraft } from './opening-draft';
import { getProfileValues } from './profile';
import { readInputs } from './read-inputs';

const label = reportMessages.total;
const CONTEXT = { today: '2027-01-07', province: 'NS', numberFormat: 'en' } as const;
const INPUTS = defineInputs({
  income: { type: 'money', label, example: 80_000, profile: 'income' },
  rate: { type: 'percent', label, default: 4.79 },
  dues: { type: 'money', label },
  age: { type: 'integer', label, min: 55, nullable: true, profile: 'age' },
  downPayment: { type: 'amountOrPercent', label, default: { mode: 'percent', value: 20 } },
  quebecIncome: { type: 'money', label, example: 500, showWhen: { province: 'QC' } },
  province: { type: 'province', label },
  city: {
    type: 'choice',
    label,
    default: 'other',
    options: [
      { value: 'halifax', label, showWhen: { province: 'NS' } },
      { value: 'other', label },
    ],
  },
  debts: { type: 'list', label, rowLabel: label, addLabel: label, columns: { balance: { type: 'money', label } } },
});

function readDraft(draft) {
  return readInputs(INPUTS, draft, CONTEXT);
}

test('an empty draft reads as the initial values, in cents and fractions', () => {
  expect(readDraft({}).values).toMatchObject({ income: 8_000_000, rate: 0.0479, dues: 0, age: null, province: 'NS' });
});

test.each([
  ['income', '', 'required'],
  ['income', '−50', 'negative'],
  ['income', '10.5051', 'fractionOfCent'],
  ['income', '1,000,000,001', 'aboveMaximum'],
  ['income', '1'.repeat(65), 'tooLong'],
  ['age', '60.5', 'notWholeNumber'],
  ['downPayment', '50000', 'percentAboveMaximum'],
  ['downPayment', '50,000', 'percentAboveMaximum'],
  ['downPayment', '37,250', 'percentAboveMaximum'],
])('%s rejects %j with %s', (key, text, errorName) => {
  expect(readDraft({ [key]: { text } }).errors[key]?.key).toBe(`inputError.${errorName}`);
});

test('a typed dollar sign overrides percent mode', () => {
  const { values } = readDraft({ downPayment: { text: '$50,000', mode: 'percent' } });
  expect(values.downPayment).toEqual({ mode: 'amount', value: 5_000_000 });
});

test('a hidden input is neither validated nor read from its example', () => {
  const { values, errors } = readDraft({ quebecIncome: { text: 'abc' } });
  expect([values.quebecIncome, errors]).toEqual([0, {}]);
});

test('a choice whose option is hidden reads as its default', () => {
  expect(readDraft({ city: 'halifax', province: 'ON' }).values.city).toBe('other');
});

test('an error in a list names its cell', () => {
  const { errors } = readDraft({ debts: [{ balance: 100 }, { balance: { text: 'x' } }] });
  expect(Object.keys(errors)).toEqual(['debts.1.balance']);
});

test('a list over 100 rows is refused', () => {
  expect(readDraft({ debts: Array(101).fill({}) }).errors.debts?.key).toBe('inputError.tooManyRows');
});

test('a scenario still reads after its calculator gains and loses an input', () => {
  const { values, errors } = readDraft({ income: 5_000_000, removedInput: 12 });
  expect([values.income, values.rate, errors]).toEqual([5_000_000, 0.0479, {}]);
});

describe('opening from a link', () => {
  test('asks for a missing personal figure instead of using its example', () => {
    const draft = createOpeningDraft(INPUTS, {}, { values: { dues: 100 }, hasUserFigures: true });
    expect(Object.keys(readDraft(draft).errors)).toEqual(['income']);
  });

  test('reuses a figure that was entered earlier in the chain of links', () => {
    const earlierFigures = collectEnteredFigures(INPUTS, { income: 7_000_000 }, { income: 7_000_000 });
    expect(createOpeningDraft(INPUTS, {}, { values: {}, hasUserFigures: true, earlierFigures }).income).toBe(7_000_000);
  });

  test('does not reuse an earlier figure whose input has another label', () => {
    const otherInputs = { income: { ...INPUTS.income, label: reportMessages.year } };
    const earlierFigures = collectEnteredFigures(otherInputs, { income: 7_000_000 }, { income: 7_000_000 });
    expect(createOpeningDraft(INPUTS, {}, { values: {}, hasUserFigures: true, earlierFigures }).income).toBeNull();
  });

  test('takes a missing personal figure from the profile', () => {
    const draft = createOpeningDraft(INPUTS, { income: 6_000_000 }, { values: {}, hasUserFigures: true });
    expect(readDraft(draft).values.income).toBe(6_000_000);
  });
});

test('a profile value that the input would reject is not used', () => {
  expect(getProfileValues(INPUTS, { income: 100, birthYear: 1990 })).toEqual({ income: 100 });
});

test('converting an amount to a percentage keeps enough decimals to give the same cents', () => {
  // 50,000 is the minimum down payment on 750,000; 6.67% would be 50,025.
  const { value } = convertToMode(5_000_000, 'percent', 75_000_000);
  expect(Math.round(75_000_000 * value)).toBe(5_000_000);
});

test('a comparison subtracts the first scenario from the second', () => {
  const createFigures = (value: number) => [{ key: 'tax', label, figure: { unit: 'money', value } as const }];
  expect(compareFigures(createFigures(500), createFigures(350))[0].difference).toMatchObject({ value: -150 });
});
