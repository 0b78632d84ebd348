export { default as familyBenefitsTable } from './2026/family-benefits.json';
