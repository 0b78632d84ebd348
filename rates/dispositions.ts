export { default as dispositionsTable } from './2026/dispositions.json';
