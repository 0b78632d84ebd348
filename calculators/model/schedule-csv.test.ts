import { expect, test } from 'vitest';

import { toCents } from '@/engine/money';
import { createFormatter } from '@/lib/formatter';

import { buildScheduleCsv } from './schedule-csv';

function createRow(interest: number, principal: number, balance: number) {
  return {
    payment: toCents(interest + principal),
    interest: toCents(interest),
    principal: toCents(principal),
    balance: toCents(balance),
  };
}

const SCHEDULE = {
  periodsPerYear: 2,
  rows: [createRow(30, 1000.5, 2000), createRow(20, 1000, 1000), createRow(10, 1000, 0)],
};

test('the English format separates ungrouped numbers with commas', () => {
  expect(buildScheduleCsv(SCHEDULE, createFormatter('en')).split('\r\n')).toEqual([
    '\uFEFFNo.,Year,Payment,Interest,Principal,Balance',
    '1,1,1030.50,30.00,1000.50,2000.00',
    '2,1,1020.00,20.00,1000.00,1000.00',
    '3,2,1010.00,10.00,1000.00,0.00',
    '',
  ]);
});

test('the French format uses semicolons and decimal commas', () => {
  expect(buildScheduleCsv(SCHEDULE, createFormatter('fr')).split('\r\n', 2)).toEqual([
    '\uFEFFNº;Année;Versement;Intérêts;Capital;Solde',
    '1;1;1030,50;30,00;1000,50;2000,00',
  ]);
});

test('the delimiter follows the number format rather than the language', () => {
  expect(buildScheduleCsv(SCHEDULE, createFormatter('fr', 'en'))).toContain('Capital,Solde\r\n1,1,1030.50,');
});

test('dated rows add a column of ISO dates', () => {
  const schedule = { periodsPerYear: 12, rows: [{ ...createRow(10, 1000, 0), date: '2027-02-28' }] };
  expect(buildScheduleCsv(schedule, createFormatter('en')).split('\r\n', 2)).toEqual([
    '\uFEFFNo.,Year,Date,Payment,Interest,Principal,Balance',
    '1,1,2027-02-28,1010.00,10.00,1000.00,0.00',
  ]);
});
