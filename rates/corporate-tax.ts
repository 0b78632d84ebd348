export { default as corporateTaxTable } from './2026/corporate-tax.json';
