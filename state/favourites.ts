import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { getTimestamp, idSchema, timestampSchema } from './record-fields';
import { createCollection } from './storage/collection';
import type { RootState } from './store';

export const favouriteSchema = z.object({ calculatorId: idSchema, addedAt: timestampSchema });
export const favouritesCollection = createCollection('favourites', favouriteSchema);

export type Favourite = z.infer<typeof favouriteSchema>;

/** Oldest first. */
export const selectFavourites = createSelector(
  (state: RootState) => state.favourites.records,
  (records) => Object.values(records).sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt)),
);

export function setFavourite(calculatorId: string, isFavourite: boolean) {
  return isFavourite
    ? favouritesCollection.saveRecords({ [calculatorId]: { calculatorId, addedAt: getTimestamp() } })
    : favouritesCollection.removeRecords([calculatorId]);
}
