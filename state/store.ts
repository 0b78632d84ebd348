import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { entitlementCollection } from './entitlement';
import { exchangeRatesCollection } from './exchange-rates/stored-rates';
import { favouritesCollection } from './favourites';
import { profileCollection } from './profile';
import { recentsCollection } from './recents';
import { scenariosCollection } from './scenarios';
import { settingsCollection } from './settings';
import { transfersSlice } from './transfers';

const rootReducer = combineReducers({
  settings: settingsCollection.reducer,
  profile: profileCollection.reducer,
  favourites: favouritesCollection.reducer,
  recents: recentsCollection.reducer,
  scenarios: scenariosCollection.reducer,
  entitlement: entitlementCollection.reducer,
  exchangeRates: exchangeRatesCollection.reducer,
  transfers: transfersSlice.reducer,
});

export function createAppStore() {
  // DevTools would expose the user's figures to browser extensions.
  return configureStore({ reducer: rootReducer, devTools: false });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, undefined, UnknownAction>;
