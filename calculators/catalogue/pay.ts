import { defineEntries } from './entry';

export const payEntries = defineEntries('pay', []);
