import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';

import {
  eraseRecords,
  readRecords,
  type RecordType,
  removeRecords,
  type StoredRecords,
  writeRecords,
} from './record-storage';

/** The id of the only record in a collection that holds one, such as the settings. */
export const SINGLETON_ID = 'current';

interface CollectionState<Data> extends StoredRecords<Data> {
  isLoaded: boolean;
}

/**
 * A Redux slice that mirrors stored records. Its thunks reject when storage fails, and change the state only after
 * storage has accepted the change.
 */
export function createCollection<Name extends string, Data>(name: Name, schema: RecordType<Data>['schema']) {
  type State = CollectionState<Data>;
  type GetState = () => Record<Name, State>;

  const recordType = { name, schema };
  const initialState: State = { isLoaded: false, records: {}, unreadableCount: 0 };
  const slice = createSlice({
    name,
    initialState,
    reducers: {
      mergeState(state, { payload }: PayloadAction<Partial<State>>) {
        Object.assign(state, payload);
      },
    },
  });
  const { mergeState } = slice.actions;

  // Operations run one at a time, so that a slow read cannot undo a later write.
  let lastOperation: Promise<unknown> = Promise.resolve();
  function createThunk(operation: (dispatch: Dispatch, getState: GetState) => Promise<void>) {
    return (dispatch: Dispatch, getState: GetState): Promise<void> => {
      const result = lastOperation.then(() => operation(dispatch, getState));
      lastOperation = result.catch(() => undefined);
      return result;
    };
  }

  async function loadIntoState(dispatch: Dispatch): Promise<void> {
    dispatch(mergeState({ ...(await readRecords(recordType)), isLoaded: true }));
  }

  return {
    name,
    reducer: slice.reducer,
    loadRecords: () => createThunk(loadIntoState),

    saveRecords: (records: Record<string, Data>) =>
      createThunk(async (dispatch, getState) => {
        if (!getState()[name].isLoaded) await loadIntoState(dispatch);
        await writeRecords(recordType, records);
        dispatch(mergeState({ records: { ...getState()[name].records, ...records } }));
      }),

    /** Reads, changes and writes one record, so that fields changed by another tab survive. */
    updateRecord: (id: string, applyChange: (current: Data | undefined) => Data) =>
      createThunk(async (dispatch) => {
        const stored = await readRecords(recordType);
        const updated = { [id]: applyChange(stored.records[id]) };
        await writeRecords(recordType, updated);
        dispatch(mergeState({ ...stored, records: { ...stored.records, ...updated }, isLoaded: true }));
      }),

    removeRecords: (ids: readonly string[]) =>
      createThunk(async (dispatch, getState) => {
        await removeRecords(name, ids);
        const remaining = Object.entries(getState()[name].records).filter(([id]) => !ids.includes(id));
        dispatch(mergeState({ records: Object.fromEntries(remaining) }));
      }),

    eraseRecords: () =>
      createThunk(async (dispatch) => {
        await eraseRecords(name);
        dispatch(mergeState({ ...initialState, isLoaded: true }));
      }),
  };
}
