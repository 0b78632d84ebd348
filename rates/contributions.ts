export { default as contributionsTable } from './2026/contributions.json';
