import { defineEntries } from './entry';

export const loanEntries = defineEntries('loans', []);
