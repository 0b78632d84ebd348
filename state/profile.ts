import { z } from 'zod/v3';

import type { Profile } from '@/calculators/model/profile';

import { createCollection, SINGLETON_ID } from './storage/collection';
import type { RootState } from './store';

const EMPTY_PROFILE: Profile = {};
const optionalIntegerSchema = z.number().int().nonnegative().optional();

export const profileSchema = z.object({
  income: optionalIntegerSchema,
  birthYear: optionalIntegerSchema,
  spouseIncome: optionalIntegerSchema,
  childrenUnder6: optionalIntegerSchema,
  children6To17: optionalIntegerSchema,
});

export const profileCollection = createCollection('profile', profileSchema);

export const selectProfile = (state: RootState): Profile => state.profile.records[SINGLETON_ID] ?? EMPTY_PROFILE;

/** A change to undefined removes that figure. */
export function updateProfile(changes: Profile) {
  return profileCollection.updateRecord(SINGLETON_ID, (current) =>
    Object.fromEntries(Object.entries({ ...current, ...changes }).filter(([, value]) => value !== undefined)),
  );
}
