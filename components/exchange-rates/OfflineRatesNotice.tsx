import { rateRefreshMessages } from '@/locales/screens/exchange-rates';

import { Callout } from '../ui/Callout';
import { useIsOffline } from './use-is-offline';

export function OfflineRatesNotice() {
  return useIsOffline() ? <Callout tone="info" message={rateRefreshMessages.offline} /> : null;
}
