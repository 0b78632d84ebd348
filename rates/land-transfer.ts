export { default as landTransferTable } from './2026/land-transfer.json';
