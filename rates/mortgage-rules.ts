export { default as mortgageRulesTable } from './2026/mortgage-rules.json';
