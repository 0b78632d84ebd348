export { default as exchangeRateTable } from './2026/exchange-rates.json';
