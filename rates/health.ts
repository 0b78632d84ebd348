export { default as healthTable } from './2026/health.json';
