export { default as oldAgeSecurityTable } from './2026/old-age-security.json';
