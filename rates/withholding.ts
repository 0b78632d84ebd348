import january2026 from './2026/withholding.january.json';
import july2026 from './2026/withholding.july.json';
import january2027 from './2027/withholding.january.json';

export type { ContributionFigures, WithholdingFormula } from './schema/withholding';

/** Editions of the CRA's payroll formulas, in ascending order of pay date. */
export const withholdingTables = [
  january2026,
  { ...january2026, ...july2026, provinces: { ...january2026.provinces, ...july2026.provinces } },
  january2027,
] as const;
