import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { RunContext } from '@/calculators/model/run-calculator';
import { getToday } from '@/lib/today';
import { useAppSelector } from '@/state/hooks';
import { selectProvince } from '@/state/settings';

import { useFormatter } from '../FormatterProvider';

/** What a calculator takes from the device and from Settings. */
export function useRunContext(): RunContext {
  const { numberFormat } = useFormatter();
  const province = useAppSelector(selectProvince);
  const [today, setToday] = useState(getToday);

  // An app can stay suspended for days.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setToday(getToday()));
    return () => subscription.remove();
  }, []);

  return useMemo(() => ({ today, province, numberFormat }), [today, province, numberFormat]);
}
