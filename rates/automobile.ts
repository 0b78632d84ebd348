export { default as automobileTable } from './2026/automobile.json';
