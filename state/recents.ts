import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { getTimestamp, idSchema, timestampSchema } from './record-fields';
import { createCollection } from './storage/collection';
import type { AppThunk, RootState } from './store';

const MAX_RECENT_COUNT = 20;

export const recentsCollection = createCollection(
  'recents',
  z.object({ calculatorId: idSchema, usedAt: timestampSchema }),
);

/** Newest first. */
export const selectRecents = createSelector(
  (state: RootState) => state.recents.records,
  (records) => Object.values(records).sort((a, b) => Date.parse(b.usedAt) - Date.parse(a.usedAt)),
);

export function recordRecentUse(calculatorId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(recentsCollection.saveRecords({ [calculatorId]: { calculatorId, usedAt: getTimestamp() } }));
    const evicted = selectRecents(getState()).slice(MAX_RECENT_COUNT);
    if (evicted.length > 0)
      await dispatch(recentsCollection.removeRecords(evicted.map((recent) => recent.calculatorId)));
  };
}
