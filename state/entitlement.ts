import { z } from 'zod/v3';

import { getTimestamp, timestampSchema } from './record-fields';
import { createCollection, SINGLETON_ID } from './storage/collection';
import type { RootState } from './store';

export const REWARD_HOURS = 6;
const HOUR_MS = 3_600_000;
const VERIFICATION_INTERVAL_MS = 24 * HOUR_MS;

/** The restore code and the purchase email are kept apart, in purchase/receipt-storage.ts. */
const entitlementSchema = z.object({
  removeAds: z.boolean(),
  rewardedUntil: timestampSchema.nullable(),
  lastVerifiedAt: timestampSchema.nullable(),
});

type Entitlement = z.infer<typeof entitlementSchema>;

const NO_ENTITLEMENT: Entitlement = { removeAds: false, rewardedUntil: null, lastVerifiedAt: null };

export const entitlementCollection = createCollection('entitlement', entitlementSchema);

export const selectEntitlement = (state: RootState) => state.entitlement.records[SINGLETON_ID] ?? NO_ENTITLEMENT;

export function getRewardMsLeft(rewardedUntil: string | null): number {
  return rewardedUntil === null ? 0 : Math.max(0, Date.parse(rewardedUntil) - Date.now());
}

/** Adds one reward period, from the end of the current one if it is still running. */
export function grantReward() {
  return entitlementCollection.updateRecord(SINGLETON_ID, (current = NO_ENTITLEMENT) => {
    const startTime = Math.max(Date.now(), current.rewardedUntil ? Date.parse(current.rewardedUntil) : 0);
    return { ...current, rewardedUntil: new Date(startTime + REWARD_HOURS * HOUR_MS).toISOString() };
  });
}

export function recordVerification(changes: { removeAds?: boolean } = {}) {
  return entitlementCollection.updateRecord(SINGLETON_ID, (current = NO_ENTITLEMENT) => ({
    ...current,
    ...changes,
    lastVerifiedAt: getTimestamp(),
  }));
}

export function isVerificationDue({ removeAds, lastVerifiedAt }: Entitlement): boolean {
  if (!removeAds) return false;
  // The absolute value covers a timestamp that was written while the clock was ahead.
  return lastVerifiedAt === null || Math.abs(Date.now() - Date.parse(lastVerifiedAt)) >= VERIFICATION_INTERVAL_MS;
}
