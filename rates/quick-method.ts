export { default as quickMethodTable } from './2026/quick-method.json';
