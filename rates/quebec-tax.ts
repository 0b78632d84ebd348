export { default as quebecTaxTable } from './2026/quebec-tax.json';
