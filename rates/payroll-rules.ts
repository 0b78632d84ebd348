export { default as payrollRulesTable } from './2026/payroll-rules.json';
