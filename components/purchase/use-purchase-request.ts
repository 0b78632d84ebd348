import { useState } from 'react';

import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';
import { purchaseFailureMessages } from '@/locales/screens/purchase';
import { useAppDispatch } from '@/state/hooks';
import type { PurchaseOutcome } from '@/state/purchase/purchase-actions';
import type { AppThunk } from '@/state/store';

import { useHaptics } from '../ui/use-haptics';

type RequestName = 'buy' | 'restore' | 'recover';

/** Runs one purchase or restore request at a time, and keeps the message of the last failure. */
export function usePurchaseRequest() {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [failure, setFailure] = useState<Message | null>(null);

  async function runRequest(name: RequestName, request: AppThunk<PurchaseOutcome>) {
    if (activeRequest) return;
    setActiveRequest(name);
    setFailure(null);
    try {
      const outcome = await dispatch(request);
      if (outcome === 'settled') playHaptic('confirmation');
      else if (outcome !== 'cancelled') setFailure(purchaseFailureMessages[outcome]);
    } catch {
      setFailure(frameMessages.writeFailed);
    }
    setActiveRequest(null);
  }

  return { activeRequest, failure, runRequest };
}
