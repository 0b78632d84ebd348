export { default as employmentStandardsTable } from './2026/employment-standards.json';
export type { HolidayPayRule, OvertimeRule } from './schema/employment-standards';
