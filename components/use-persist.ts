import { frameMessages } from '@/locales/screens/frame';
import { useAppDispatch } from '@/state/hooks';
import type { AppThunk } from '@/state/store';

import { showErrorToast } from './ui/toast';

/** Returns a function that dispatches a storage write, reports a failure to the user, and resolves to its success. */
export function usePersist(): (write: AppThunk) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return async (write) => {
    try {
      await dispatch(write);
      return true;
    } catch {
      showErrorToast(frameMessages.writeFailed);
      return false;
    }
  };
}
