export { default as newHomeRebateTable } from './2026/new-home-rebates.json';
