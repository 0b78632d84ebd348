import { defineEntries } from './entry';

export const retirementEntries = defineEntries('retirement', []);
