export { default as qpipBenefitsTable } from './2026/qpip-benefits.json';
