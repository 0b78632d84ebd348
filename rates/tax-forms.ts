export { default as taxFormsTable } from './2026/tax-forms.json';
