import { useState } from 'react';

import type { Tone } from '@/calculators/model';
import { rateRefreshMessages } from '@/locales/screens/exchange-rates';
import { refreshExchangeRates, type RefreshOutcome } from '@/state/exchange-rates/refresh-rates';
import { useAppDispatch } from '@/state/hooks';

import { useServices } from '../services-context';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { showToast } from '../ui/toast';
import { useIsOffline } from './use-is-offline';

const TOAST_TONES = { updated: 'success', unchanged: 'info' } satisfies Record<string, Tone>;

/** The refresh button, when the app has a server. Only a press makes a request. */
export function RateRefresh() {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<RefreshOutcome | 'idle' | 'refreshing'>('idle');

  async function refreshRates(serverUrl: string) {
    setStatus('refreshing');
    const outcome = await dispatch(refreshExchangeRates(serverUrl)).catch(() => 'failed' as const);
    setStatus(outcome);
    if (outcome !== 'failed') showToast({ tone: TOAST_TONES[outcome], message: rateRefreshMessages[outcome] });
  }

  if (!apiUrl) return null;
  return (
    <>
      <Button
        icon="cloud-download-outline"
        label={rateRefreshMessages.refresh}
        disabled={isOffline}
        busy={status === 'refreshing'}
        onPress={() => refreshRates(apiUrl)}
      />
      {status === 'failed' && !isOffline && <Callout tone="danger" message={rateRefreshMessages.failed} />}
    </>
  );
}
