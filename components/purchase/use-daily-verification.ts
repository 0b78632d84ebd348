import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isVerificationDue, selectEntitlement } from '@/state/entitlement';
import { verifyPurchase } from '@/state/purchase/verification';
import type { AppStore } from '@/state/store';

import { useServices } from '../services-context';

/** Checks a purchase for a refund when one is due: at launch, and on each return to the foreground. */
export function useDailyVerification(store: AppStore, isStoreLoaded: boolean): void {
  const { apiUrl } = useServices();

  useEffect(() => {
    if (!apiUrl || !isStoreLoaded) return;
    let isVerifying = false;

    const verifyIfDue = async () => {
      if (isVerifying || !isVerificationDue(selectEntitlement(store.getState()))) return;
      isVerifying = true;
      // After a storage failure the check is still due, so the next one repeats it.
      await store.dispatch(verifyPurchase(apiUrl)).catch(() => undefined);
      isVerifying = false;
    };

    void verifyIfDue();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void verifyIfDue();
    });
    return () => subscription.remove();
  }, [apiUrl, isStoreLoaded, store]);
}
