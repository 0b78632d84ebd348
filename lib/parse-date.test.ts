import { expect, test } from 'vitest';

import { parseDate } from './parse-date';

test.each([
  ['2026-03-15', '2026-03-15'],
  ['2026.3.5', '2026-03-05'],
  ['20260315', '2026-03-15'],
  ['15/03/2026', '2026-03-15'],
  ['03/15/2026', '2026-03-15'],
  ['4/4/2026', '2026-04-04'],
  ['Sunday, March 15th, 2026', '2026-03-15'],
  ['15-MAR-2026', '2026-03-15'],
  ['le 1er août 2026', '2026-08-01'],
  ['mardi 29 févr. 2028', '2028-02-29'],
])('reads %j', (text, expected) => {
  expect(parseDate(text)).toEqual({ value: expected });
});

test.each([
  ['03/04/2026', 'ambiguousDate'],
  ['2026-02-29', 'nonexistentDate'],
  ['31/31/2026', 'nonexistentDate'],
  ['15/03/26', 'notADate'],
  ['5 jui 2026', 'notADate'],
  ['March 2026', 'notADate'],
])('rejects %j with %s', (text, errorName) => {
  expect(parseDate(text).error?.key).toBe(`inputError.${errorName}`);
});
