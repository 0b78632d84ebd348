export { default as registeredAccountsTable } from './2026/registered-accounts.json';
