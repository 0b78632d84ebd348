export { default as consumerPriceTable } from './2026/consumer-prices.json';
