import { expect, test } from 'vitest';

import { createSearch } from './search';

const searchItems = createSearch(
  [
    { item: 'landTransfer', titles: ['Land transfer tax'], keywords: ['taxe de bienvenue'], descriptions: [] },
    { item: 'incomeTax', titles: ['Income tax', 'Impôt sur le revenu'], keywords: [], descriptions: [] },
    { item: 'rrsp', titles: ['RRSP'], keywords: [], descriptions: ['Lower your income tax'] },
    { item: 'resp', titles: ['RESP'], keywords: [], descriptions: [] },
  ],
  ['Nova Scotia'],
);

test.each([
  ['ignores accents and case', 'IMPOT', ['incomeTax']],
  ['ignores word order', 'bienvenue taxe', ['landTransfer']],
  ['matches the start of a word', 'transf', ['landTransfer']],
  ['ranks a title above a description', 'income tax', ['incomeTax', 'rrsp']],
  ['forgives a transposition', 'tranfser', ['landTransfer']],
  ['forgives a missing letter', 'bienvnue', ['landTransfer']],
  ['does not forgive two typos', 'binvnue', []],
  ['does not treat a known word as a typo', 'resp', ['resp']],
  ['drops a qualifier that no document has', 'nova scotia resp', ['resp']],
  ['drops a number that no document has', 'resp 2026', ['resp']],
  ['accepts a majority of the words', 'land transfer fee', ['landTransfer']],
  ['does not accept half of the words', 'land survey', []],
  ['finds nothing for punctuation alone', '?!', []],
])('%s', (_description, query, expected) => {
  expect(searchItems(query)).toEqual(expected);
});
