import { dequal } from 'dequal';

import { addCalendarDays } from '@/engine/dates';
import { BUNDLED_EXCHANGE_RATES } from '@/engine/exchange-rates';
import { getToday } from '@/lib/today';
import { fetchExchangeRates } from '@/services/api-client';

import type { AppThunk } from '../store';
import { saveFetchedExchangeRates, selectFetchedExchangeRates } from './stored-rates';

export type RefreshOutcome = 'updated' | 'unchanged' | 'failed';

/** Rejects when device storage fails. */
export function refreshExchangeRates(apiUrl: string): AppThunk<RefreshOutcome> {
  return async (dispatch, getState) => {
    const result = await fetchExchangeRates(apiUrl);
    // A future date would block every later refresh. One day allows for time zones.
    if (!result.ok || result.data.asOf > addCalendarDays(getToday(), 1)) return 'failed';

    const stored = selectFetchedExchangeRates(getState());
    const current = stored && stored.asOf >= BUNDLED_EXCHANGE_RATES.asOf ? stored : BUNDLED_EXCHANGE_RATES;
    if (result.data.asOf < current.asOf || dequal(result.data, current)) return 'unchanged';

    await dispatch(saveFetchedExchangeRates(result.data));
    return 'updated';
  };
}
