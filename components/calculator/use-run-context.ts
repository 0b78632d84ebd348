import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { RunContext } from '@/calculators/model/run-calculator';
import { getToday } from '@/lib/today';
import { selectFetchedExchangeRates } from '@/state/exchange-rates/stored-rates';
import { useAppSelector } from '@/state/hooks';
import { selectProvince } from '@/state/settings';

import { useFormatter } from '../FormatterProvider';

/** What a calculator takes from the device and from Settings. */
export function useRunContext(): RunContext {
  const { numberFormat } = useFormatter();
  const province = useAppSelector(selectProvince);
  const fetchedExchangeRates = useAppSelector(selectFetchedExchangeRates);
  const [today, setToday] = useState(getToday);

  // An app can stay suspended for days.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setToday(getToday()));
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({ today, province, numberFormat, fetchedExchangeRates }),
    [today, province, numberFormat, fetchedExchangeRates],
  );
}
