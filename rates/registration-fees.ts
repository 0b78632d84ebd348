export { default as registrationFeeTable } from './2026/registration-fees.json';
