import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { toCents } from '@/engine/money';
import type { Billing } from '@/services/billing';

import { TEST_TRANSACTION_PREFIX } from './test-transactions';

const STORE_ACCOUNT_KEY = 'dev-store-account:transaction';

/** Settles at once and charges nothing. Each `buy()` is a new transaction, so a test can detect a second charge. */
export const localBilling: Billing = {
  getPrice: async () => ({ amount: toCents(4.99), currency: 'CAD' }),

  async buy() {
    const transactionId = TEST_TRANSACTION_PREFIX + randomUUID();
    await AsyncStorage.setItem(STORE_ACCOUNT_KEY, transactionId);
    return { status: 'settled', transactionId };
  },

  async restore() {
    const transactionId = await AsyncStorage.getItem(STORE_ACCOUNT_KEY);
    return transactionId ? { status: 'settled', transactionId } : { status: 'cancelled' };
  },
};
