import { once } from 'node:events';

import { HttpError } from '../errors';

/** Leaves time for the database within the app's 10-second timeout. */
const TIMEOUT_MS = 5000;

export interface StoreVerifier {
  /** Asks the app store whether `transactionId` is a paid, unrefunded Remove Ads purchase. Rejects if it cannot tell. */
  isSettled(transactionId: string, signal: AbortSignal): Promise<boolean>;
}

/** Rejects with a 402 HttpError when the store denies the transaction, and a 503 when it cannot be asked. */
export async function assertSettled(verifier: StoreVerifier | undefined, transactionId: string): Promise<void> {
  if (!verifier) throw new HttpError(503, 'No store verifier is configured');
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const isSettled = await Promise.race([
    verifier.isSettled(transactionId, signal),
    once(signal, 'abort').then(() => Promise.reject(signal.reason)),
  ]).catch((cause: unknown) => {
    throw new HttpError(503, 'The store is unavailable', { cause });
  });
  if (!isSettled) throw new HttpError(402, 'The store has not settled this transaction');
}
