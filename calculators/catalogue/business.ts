import { defineEntries } from './entry';

export const businessEntries = defineEntries('business', []);
