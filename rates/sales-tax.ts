export { default as salesTaxTable } from './2026/sales-tax.json';
