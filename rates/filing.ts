export { default as filingTable } from './2026/filing.json';
