import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

// Apia skipped December 30, 2011, and St. John's is offset by half an hour.
describe.each([
  { timeZone: 'America/Vancouver', januaryOffset: 480 },
  { timeZone: 'America/St_Johns', januaryOffset: 210 },
  { timeZone: 'Pacific/Apia', januaryOffset: -780 },
])('in $timeZone', ({ timeZone, januaryOffset }) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2026-01-15').getTimezoneOffset()).toBe(januaryOffset);
  });

  afterAll(() => {
    vi.unstubAllEnvs();
  });

  test.each([
    { startDate: '2026-03-07', endDate: '2026-03-09', days: 2, businessDays: 1 },
    { startDate: '2026-10-31', endDate: '2026-11-02', days: 2, businessDays: 1 },
    { startDate: '2028-02-28', endDate: '2028-03-01', days: 2, businessDays: 2 },
    { startDate: '2011-12-29', endDate: '2011-12-31', days: 2, businessDays: 1 },
  ])('$startDate to $endDate is $days days', ({ startDate, endDate, ...expected }) => {
    expect(calculateValues('date-difference', { startDate, endDate })).toMatchObject(expected);
  });

  test.each([
    { startDate: '2026-01-31', amount: 1, unit: 'months', expected: '2026-02-28' },
    { startDate: '2028-01-31', amount: 1, unit: 'months', expected: '2028-02-29' },
    { startDate: '2028-02-29', amount: 1, unit: 'years', expected: '2029-02-28' },
    { startDate: '2026-03-02', amount: 1, unit: 'weeks', expected: '2026-03-09' },
    { startDate: '2011-12-29', amount: 1, unit: 'days', expected: '2011-12-30' },
    // Christmas is a Friday, and Ontario's Boxing Day is taken on Monday.
    { startDate: '2026-12-24', amount: 1, unit: 'businessDays', expected: '2026-12-29' },
    // April 3 is Good Friday.
    { startDate: '2026-04-06', operation: 'subtract', amount: 1, unit: 'businessDays', expected: '2026-04-02' },
  ])('$startDate moved by $amount $unit is $expected', ({ expected, ...inputs }) => {
    expect(calculateValues('date-add', inputs).date).toBe(expected);
  });

  test.each([
    { onDate: '2026-02-27', age: 17, nextBirthday: '2026-02-28' },
    { onDate: '2026-02-28', age: 18, nextBirthday: '2027-02-28' },
    { onDate: '2028-02-28', age: 19, nextBirthday: '2028-02-29' },
  ])('someone born on February 29, 2008 is $age on $onDate', ({ onDate, ...expected }) => {
    expect(calculateValues('age', { birthDate: '2008-02-29', onDate })).toMatchObject(expected);
  });

  test.each([
    { province: 'ON', today: '2027-01-07', expected: '2027-02-15' },
    { province: 'QC', today: '2027-01-07', expected: '2027-03-26' },
    { province: 'QC', today: '2026-06-24', expected: '2026-06-24' },
    { province: 'QC', today: '2026-12-26', expected: '2027-01-01' },
  ])('the next holiday in $province on $today is $expected', ({ province, today, expected }) => {
    expect(calculateValues('holidays', { province }, { today }).nextHoliday).toBe(expected);
  });
});

describe('date-difference', () => {
  // 2026 has 261 weekdays.
  test.each([
    { inputs: { province: 'ON' }, expected: 252 },
    { inputs: { province: 'BC' }, expected: 250 },
    { inputs: { holidayCalendar: 'federal' }, expected: 251 },
    { inputs: { holidayCalendar: 'none' }, expected: 261 },
  ])('2026 has $expected business days for $inputs', ({ inputs, expected }) => {
    const year = { startDate: '2026-01-01', endDate: '2026-12-31', includeBothDays: true };
    expect(calculateValues('date-difference', { ...year, ...inputs }).businessDays).toBe(expected);
  });

  test('gives years, months and days', () => {
    const { text } = calculate('date-difference', { startDate: '2024-01-31', endDate: '2026-03-01' });
    expect(text).toMatch(/2\syears 1\smonth 1\sday/);
  });

  test('counts reversed dates from the earlier one', () => {
    expect(calculateValues('date-difference', { startDate: '2026-02-01', endDate: '2026-01-01' }).days).toBe(31);
  });
});

test.each(['add', 'subtract'])('date-add rejects a result out of range: %s', (operation) => {
  expect(calculate('date-add', { operation, amount: 18_000, unit: 'years' }).errors).toHaveProperty('amount');
});

test('age rejects a birth date in the future', () => {
  expect(calculate('age', { birthDate: '2030-01-01' }).errors).toHaveProperty('birthDate');
});

describe('holidays', () => {
  test('names the day off when the next holiday is on a weekend', () => {
    const { text } = calculate('holidays', { province: 'ON' }, { today: '2027-12-01' });
    expect(text).toMatch(/day off is usually Monday, December\s27/);
  });

  test.each([
    { year: 2027, noticeCount: 0 },
    { year: 2028, noticeCount: 1 },
  ])('$year has $noticeCount notices about the projected list', ({ year, noticeCount }) => {
    expect(calculateReport('holidays', { year }).notices).toHaveLength(noticeCount);
  });
});

test.each([
  { birthDate: '1990-12-31', expected: 'age.tfsaLaunchMilestone' },
  { birthDate: '1991-01-01', expected: 'age.tfsaMilestone' },
])('age implies no TFSA room before 2009 for a birth on $birthDate', ({ birthDate, expected }) => {
  const [timeline] = calculateReport('age', { birthDate }).buildCharts!();
  expect(timeline).toHaveProperty('events.1.detail.key', expected);
});
