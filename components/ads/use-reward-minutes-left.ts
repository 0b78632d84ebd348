import { useCallback, useSyncExternalStore } from 'react';

import { getRewardMsLeft, selectEntitlement } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

const MINUTE_MS = 60_000;
/** The clock is polled, because one long timeout fires late after the device sleeps or its clock is changed. */
const POLL_INTERVAL_MS = 1000;

/** The minutes left in the ad-free period, rounded up. Re-renders only when that number changes. */
export function useRewardMinutesLeft(): number {
  const { rewardedUntil } = useAppSelector(selectEntitlement);

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (getRewardMsLeft(rewardedUntil) === 0) clearInterval(timer);
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [rewardedUntil],
  );

  return useSyncExternalStore(subscribeToClock, () => Math.ceil(getRewardMsLeft(rewardedUntil) / MINUTE_MS));
}
