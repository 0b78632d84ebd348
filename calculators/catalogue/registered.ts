import { defineEntries } from './entry';

export const registeredEntries = defineEntries('registered', []);
