import { useEffect } from 'react';
import { Platform } from 'react-native';

import { frameMessages } from '@/locales/screens/frame';
import { reloadChangedKeys } from '@/state/lifecycle';
import type { AppStore } from '@/state/store';

import { showErrorToast } from './ui/toast';

/** A restore in another tab fires one event per record; they are handled as one batch. */
const BATCH_DELAY_MS = 50;

/** Keeps the store current with what other browser tabs write. */
export function useTabSync(store: AppStore): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const changedKeys: string[] = [];
    let timer: ReturnType<typeof setTimeout>;

    function reloadBatch() {
      store.dispatch(reloadChangedKeys(changedKeys.splice(0))).catch(() => showErrorToast(frameMessages.readFailed));
    }

    function handleStorageEvent({ key }: StorageEvent) {
      changedKeys.push(key ?? '');
      clearTimeout(timer);
      timer = setTimeout(reloadBatch, BATCH_DELAY_MS);
    }

    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  }, [store]);
}
