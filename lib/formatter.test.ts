import { expect, test } from 'vitest';

import { toCents } from '@/engine/money';

import { asDate, asDuration, asMoney, asNumber, asPercent, asRate, asYearsAndMonths } from './figure';
import { createFormatter } from './formatter';

test.each([
  [asMoney(toCents(1234.5)), '$1,234.50', '1 234,50 $'],
  [asMoney(toCents(-927)), '−$927.00', '−927,00 $'],
  [asMoney(toCents(2.5), { decimals: 0, signed: true }), '+$3', '+3 $'],
  [asPercent(0.176598), '17.66%', '17,66 %'],
  [asPercent(-0.00001), '0.00%', '0,00 %'],
  [asRate(0.09975), '9.975%', '9,975 %'],
  [asNumber(1.005), '1.01', '1,01'],
  [asDuration(1.5, 'years'), '1.5 years', '1,5 an'],
  [asYearsAndMonths(25), '2 years 1 month', '2 ans 1 mois'],
  [asDate('2026-01-01'), 'January 1, 2026', '1er janvier 2026'],
  [asDate('2026-03-15', 'weekday'), 'Sunday, March 15, 2026', 'dimanche 15 mars 2026'],
])('formats %j in both languages', (figure, english, french) => {
  const texts = (['en', 'fr'] as const).map((language) => createFormatter(language).formatFigure(figure));
  expect(texts.map((text) => text.replaceAll('\u00A0', ' '))).toEqual([english, french]);
});

test('the number format can differ from the language', () => {
  expect(createFormatter('en', 'fr').formatFigure(asDuration(2.5, 'years'))).toBe('2,5\u00A0years');
});
