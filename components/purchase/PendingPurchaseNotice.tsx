import { purchaseMessages } from '@/locales/screens/purchase';

import { Callout } from '../ui/Callout';
import { useReceipt } from './use-receipt';

/** Tells someone who may have paid, and still sees ads, what to do. The receipt is read on mount. */
export function PendingPurchaseNotice() {
  const receipt = useReceipt();
  return receipt && !receipt.restoreCode ? <Callout tone="warning" message={purchaseMessages.pendingHint} /> : null;
}
