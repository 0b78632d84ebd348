import { entitlementCollection } from './entitlement';
import { exchangeRatesCollection } from './exchange-rates/stored-rates';
import { favouritesCollection } from './favourites';
import { profileCollection } from './profile';
import { recentsCollection } from './recents';
import { scenariosCollection } from './scenarios';
import { settingsCollection } from './settings';
import { getKeyPrefix } from './storage/record-storage';
import type { AppThunk } from './store';
import { clearTransfers } from './transfers';

interface Collection {
  name: string;
  loadRecords: () => AppThunk;
  eraseRecords: () => AppThunk;
}

// Scenarios load when a screen needs them, so that their number does not slow the launch.
const LAUNCH_COLLECTIONS: Collection[] = [
  settingsCollection,
  profileCollection,
  favouritesCollection,
  recentsCollection,
  entitlementCollection,
  exchangeRatesCollection,
];
const ALL_COLLECTIONS: Collection[] = [...LAUNCH_COLLECTIONS, scenariosCollection];
// Erasing keeps what the user has paid for or earned.
const ERASABLE_COLLECTIONS = ALL_COLLECTIONS.filter((collection) => collection !== entitlementCollection);

function loadCollections(collections: readonly Collection[]): AppThunk {
  return async (dispatch) => {
    await Promise.all(collections.map((collection) => dispatch(collection.loadRecords())));
  };
}

export function loadLaunchData(): AppThunk {
  return loadCollections(LAUNCH_COLLECTIONS);
}

/** Reloads the collections that hold any of the storage keys that another browser tab changed. */
export function reloadChangedKeys(storageKeys: readonly string[]): AppThunk {
  return loadCollections(
    ALL_COLLECTIONS.filter(({ name }) => storageKeys.some((key) => key.startsWith(getKeyPrefix(name)))),
  );
}

export function eraseUserData(): AppThunk {
  return async (dispatch) => {
    dispatch(clearTransfers());
    await Promise.all(ERASABLE_COLLECTIONS.map((collection) => dispatch(collection.eraseRecords())));
  };
}
