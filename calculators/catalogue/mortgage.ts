import { defineEntries } from './entry';

export const mortgageEntries = defineEntries('mortgage', []);
