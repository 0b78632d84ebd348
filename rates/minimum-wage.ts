export { default as minimumWageTable } from './2026/minimum-wage.json';
