import { defineEntries } from './entry';

export const taxEntries = defineEntries('tax', []);
