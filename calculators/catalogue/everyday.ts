import { defineEntries } from './entry';

export const everydayEntries = defineEntries('everyday', []);
