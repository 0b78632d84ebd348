export { default as unitTable } from './2026/units.json';
