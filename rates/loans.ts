export { default as loansTable } from './2026/loans.json';
