import { describe, expect, test } from 'vitest';

import { PROVINCE_CODES, type ProvinceCode } from '@/constants/provinces';
import { createFormatter } from '@/lib/formatter';
import type { RateGroupId } from '@/rates/rate-groups';
import { findTextDefects } from '@/test/support/report-checks';

import { buildRateGroup, listRateGroupIds } from '.';

const { formatFigure, formatMessage } = createFormatter('en');

function buildRateSheet(province: ProvinceCode) {
  return listRateGroupIds(province).map((id) => buildRateGroup(id, province));
}

/** Each line or table row of a group as English text, with its parts joined by " | ". */
function listRowTexts(province: ProvinceCode, groupId: RateGroupId): string[] {
  return buildRateGroup(groupId, province)
    .cards.flatMap((card) =>
      'lines' in card
        ? card.lines.map(({ label, figure, note }) => [
            formatMessage(label),
            formatFigure(figure),
            ...(note ? [formatMessage(note)] : []),
          ])
        : card.rows.map(({ label, cells }) => [
            'unit' in label ? formatFigure(label) : formatMessage(label),
            ...cells.map(formatFigure),
          ]),
    )
    .map((parts) => parts.join(' | ').replaceAll('\u00A0', ' '));
}

describe.each(PROVINCE_CODES)('%s', (province) => {
  test('lists parental insurance only in Quebec', () => {
    expect(listRateGroupIds(province).includes('parentalInsurance')).toBe(province === 'QC');
  });

  test('formats in both languages', () => {
    expect(findTextDefects(buildRateSheet(province))).toEqual([]);
  });

  test('names a source for every group', () => {
    expect(buildRateSheet(province).filter(({ sources }) => sources.length === 0)).toEqual([]);
  });
});

test.each<[ProvinceCode, RateGroupId, string]>([
  ['ON', 'federalBrackets', 'Up to $58,523 | 14%'],
  ['QC', 'federalBrackets', 'Quebec abatement | 16.5%'],
  ['BC', 'provincialBrackets', 'Up to $50,363 | 5.6%'],
  ['BC', 'payrollWithholding', 'British Columbia: lowest rate | 6.14%'],
  ['ON', 'combinedRates', 'Over $258,482 | 53.53% | 26.76%'],
  ['ON', 'combinedRates', 'Over $258,482 | 39.34% | 47.74%'],
  ['ON', 'pensionPlan', 'Employee maximum | $4,646.45'],
  ['QC', 'employmentInsurance', 'Employee maximum | $895.70'],
  ['QC', 'parentalInsurance', 'Employee maximum | $442.90'],
  ['NS', 'salesTax', 'HST | 14%'],
])('%s %s shows the published row "%s"', (province, groupId, expectedRow) => {
  expect(listRowTexts(province, groupId)).toContain(expectedRow);
});

test('a derived line is marked provisional', () => {
  expect(listRowTexts('ON', 'keyDates')).toContain('Last RRSP contribution | Mar 1, 2027 | Provisional');
});

test('only the derived quarter of OAS is marked provisional', () => {
  const provisionalRows = listRowTexts('ON', 'oldAgeSecurity').filter((text) => text.includes('provisional'));
  expect(provisionalRows).toEqual([expect.stringContaining('Jan 1, 2027')]);
});

test('a group of checked figures is not provisional', () => {
  expect(buildRateGroup('federalBrackets', 'ON').hasProvisionalFigure).toBe(false);
});
