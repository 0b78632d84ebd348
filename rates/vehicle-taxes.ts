export { default as vehicleTaxTable } from './2026/vehicle-taxes.json';
