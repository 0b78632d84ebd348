import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary } from '@/test/support/arbitraries';

import { asMoney } from './figure';
import { createFormatter } from './formatter';
import { parseNumber } from './parse-number';

test.each([
  ['80,000', 'money', 'en', 80_000],
  ['80\u202F000', 'money', 'fr', 80_000],
  ['$ 1,234,567.89', 'money', 'fr', 1_234_567.89],
  ['1.234,50 $', 'money', 'en', 1234.5],
  ['CAD 12', 'money', 'en', 12],
  ['12,5', 'money', 'en', 12.5],
  ['82.5K', 'money', 'en', 82_500],
  ['1,2 M$', 'money', 'fr', 1_200_000],
  ['-$50', 'money', 'en', -50],
  ['−40', 'decimal', 'en', -40],
  ['1,599', 'decimal', 'fr', 1.599],
  ['1,599', 'decimal', 'en', 1599],
  ['0,125', 'decimal', 'en', 0.125],
  ['4,125', 'percent', 'en', 4.125],
  ['%5', 'percent', 'en', 5],
] as const)('reads %j as %s in %s format', (text, kind, format, expected) => {
  expect(parseNumber(text, kind, format)).toEqual({ value: expected });
});

test.each([
  ['80,000', 'money', 'fr', 'ambiguousNumber'],
  ['1.234', 'money', 'en', 'ambiguousNumber'],
  ['1e5', 'money', 'en', 'notANumber'],
  ['1$2', 'money', 'en', 'notANumber'],
  ['.', 'money', 'en', 'notANumber'],
  ['5m', 'decimal', 'en', 'notANumber'],
  ['1.2.3', 'money', 'en', 'misplacedSeparator'],
  ['12 34', 'money', 'en', 'misplacedSeparator'],
  ['5%', 'money', 'en', 'unexpectedPercent'],
  ['$5', 'percent', 'en', 'unexpectedDollars'],
] as const)('rejects %j as %s in %s format with %s', (text, kind, format, errorName) => {
  expect(parseNumber(text, kind, format).error?.key).toBe(`inputError.${errorName}`);
});

test('money formatted in either format reads back in both', () => {
  const formatArbitrary = fc.constantFrom('en', 'fr');
  fc.assert(
    fc.property(createCentsArbitrary(1e9), formatArbitrary, formatArbitrary, (cents, writeFormat, readFormat) => {
      const text = createFormatter(writeFormat).formatFigure(asMoney(cents));
      expect(parseNumber(text, 'money', readFormat)).toEqual({ value: cents / 100 });
    }),
  );
});
