export { default as publicPensionsTable } from './2026/public-pensions.json';
