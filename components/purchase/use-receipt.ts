import { useEffect, useState } from 'react';

import { frameMessages } from '@/locales/screens/frame';
import { readReceipt, type Receipt } from '@/state/purchase/receipt-storage';

import { showErrorToast } from '../ui/toast';

/** The stored receipt. It is read on mount, and again whenever `reloadKey` changes. */
export function useReceipt(reloadKey?: unknown): Receipt | null {
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  useEffect(() => {
    readReceipt().then(setReceipt, () => showErrorToast(frameMessages.readFailed));
  }, [reloadKey]);
  return receipt;
}
