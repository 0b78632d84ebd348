export { default as energyTable } from './2026/energy.json';
