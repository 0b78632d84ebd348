export { default as employerTaxTable } from './2026/employer-taxes.json';
