import type { StoreVerifier } from '@/server/purchases/store-verifier';

import { TEST_TRANSACTION_PREFIX } from './test-transactions';

export const localStoreVerifier: StoreVerifier = {
  isSettled: async (transactionId) => transactionId.startsWith(TEST_TRANSACTION_PREFIX),
};
