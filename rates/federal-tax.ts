export { default as federalTaxTable } from './2026/federal-tax.json';
