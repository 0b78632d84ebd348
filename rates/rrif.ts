export { default as rrifTable } from './2026/rrif.json';
