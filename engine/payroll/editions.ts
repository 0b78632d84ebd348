import type { ProvinceCode } from '@/constants/provinces';
import { payrollRulesTable } from '@/rates/payroll-rules';
import { type WithholdingFormula, withholdingTables } from '@/rates/withholding';

import { addCalendarMonths, createIsoDate, getCalendarYear, type IsoDate } from '../dates';
import { MONTHS_PER_YEAR } from '../periods';
import { type ContributionRates, createContributionRates } from './contribution-rates';
import { QUEBEC_FORMULA } from './quebec-withholding';

/** The figures that apply to one province over a range of pay dates. */
export interface Edition {
  taxYear: number;
  firstPayDate: IsoDate;
  lastPayDate: IsoDate;
  isProvisional: boolean;
  federal: WithholdingFormula;
  provincial: WithholdingFormula;
  contributionRates: ContributionRates;
}

/** The year that every province has editions for, from start to end. */
export const PAYROLL_YEAR = payrollRulesTable.taxYear;
export const PAYROLL_YEAR_START = createIsoDate(PAYROLL_YEAR, 1, 1);
export const PAYROLL_YEAR_END = createIsoDate(PAYROLL_YEAR, 12, 31);

/** The same month and day in the payroll year. */
export function toPayrollYear(date: IsoDate): IsoDate {
  return addCalendarMonths(date, (PAYROLL_YEAR - getCalendarYear(date)) * MONTHS_PER_YEAR);
}

const editionsByProvince: Partial<Record<ProvinceCode, Edition[]>> = {};

function createEditions(province: ProvinceCode): Edition[] {
  return withholdingTables
    .filter(({ taxYear }) => province !== 'QC' || taxYear === PAYROLL_YEAR)
    .map((table) => ({
      taxYear: table.taxYear,
      firstPayDate: table.firstPayDate,
      lastPayDate: table.lastPayDate,
      isProvisional: table.isProvisional,
      federal: table.federal,
      provincial: province === 'QC' ? QUEBEC_FORMULA : table.provinces[province],
      contributionRates: createContributionRates(province, 'contributions' in table ? table.contributions : undefined),
    }));
}

function listEditions(province: ProvinceCode): Edition[] {
  return (editionsByProvince[province] ??= createEditions(province));
}

export function findEdition(province: ProvinceCode, payDate: IsoDate): Edition | undefined {
  return listEditions(province).find(
    ({ firstPayDate, lastPayDate }) => firstPayDate <= payDate && payDate <= lastPayDate,
  );
}

export function getEdition(province: ProvinceCode, payDate: IsoDate): Edition {
  const edition = findEdition(province, payDate);
  if (!edition) throw new RangeError(`no withholding edition covers payDate ${payDate} in ${province}`);
  return edition;
}

export function getLastCoveredPayDate(province: ProvinceCode): IsoDate {
  return listEditions(province).reduce((last, { lastPayDate }) => (lastPayDate > last ? lastPayDate : last), '');
}
