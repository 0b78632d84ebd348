export { default as eiBenefitsTable } from './2026/ei-benefits.json';
