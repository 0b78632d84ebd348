export { default as capitalCostAllowanceTable } from './2026/capital-cost-allowance.json';
