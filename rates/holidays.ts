export { default as holidayTable } from './2026/holidays.json';
