import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import type { Billing } from '@/services/billing';
import purchaseV1 from '@/test/fixtures/purchase-v1.json';
import { memoryStorage, resetStorage, storedValues } from '@/test/support/memory-storage';

import { isVerificationDue, selectEntitlement } from '../entitlement';
import { loadLaunchData } from '../lifecycle';
import { type AppStore, createAppStore } from '../store';
import { buyRemoveAds, recoverPurchase, redeemReceipt } from './purchase-actions';
import { readReceipt } from './receipt-storage';
import { verifyPurchase } from './verification';

const keychain = vi.hoisted(() => new Map<string, string>());

vi.mock('@react-native-async-storage/async-storage', () => ({ default: memoryStorage }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => 'email-hash' }));
vi.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
  deleteItemAsync: async (key: string) => void keychain.delete(key),
}));

const API_URL = 'https://api.example.com';
const HOUR_MS = 3_600_000;
const email = 'marie@example.com';
const restoreCode = 'ACDEFHJKMNPQ';
const transactionId = 'test_1001';

const fetchMock = vi.fn<typeof fetch>();
const billing = { getPrice: vi.fn(), buy: vi.fn<Billing['buy']>(), restore: vi.fn<Billing['restore']>() };
let store: AppStore;

const runPurchase = (buyerEmail = email) => store.dispatch(buyRemoveAds(API_URL, billing, buyerEmail));
const getEntitlement = () => selectEntitlement(store.getState());
const getLastRequestBody = () => JSON.parse(fetchMock.mock.lastCall![1]!.body as string);
const queueResponse = (body: object, status = 200) => fetchMock.mockResolvedValueOnce(Response.json(body, { status }));
const queueNetworkError = () => fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', fetchMock);
  fetchMock.mockReset().mockImplementation(async () => Response.json({ restoreCode, status: 'settled' }));
  billing.buy.mockReset().mockResolvedValue({ status: 'settled', transactionId });
  billing.restore.mockReset().mockResolvedValue({ status: 'cancelled' });
  resetStorage();
  keychain.clear();
  store = createAppStore();
});

afterEach(() => vi.useRealTimers());

describe('records of format version 1', () => {
  test('the entitlement is loaded at launch', async () => {
    resetStorage(purchaseV1.asyncStorage);
    await store.dispatch(loadLaunchData());
    expect(getEntitlement()).toEqual(purchaseV1.asyncStorage['tuque:entitlement:current'].data);
  });

  test.each(Object.entries(purchaseV1.receipts))('the %s receipt is read', async (_name, storedReceipt) => {
    keychain.set('tuque.receipt', JSON.stringify(storedReceipt));
    expect(await readReceipt()).toEqual(storedReceipt.data);
  });
});

describe('buying', () => {
  test('keeps the code and email in the keychain only', async () => {
    await runPurchase();
    expect(await readReceipt()).toEqual({ email, transactionId, restoreCode });
    expect([...storedValues.values()].join()).not.toMatch(new RegExp(`${email}|${restoreCode}`));
  });

  test('cancelling leaves nothing pending', async () => {
    billing.buy.mockResolvedValue({ status: 'cancelled' });
    expect(await runPurchase()).toBe('cancelled');
    expect(await readReceipt()).toBeNull();
  });

  test.each([
    [402, 'declined'],
    [404, 'paymentUnknown'],
    [429, 'paymentUnknown'],
    [503, 'paymentUnknown'],
  ])('HTTP %i gives %s and ads stay', async (status, expected) => {
    queueResponse({}, status);
    expect(await runPurchase()).toBe(expected);
    expect(getEntitlement().removeAds).toBe(false);
  });

  test('the payment status is unknown after a 10-second timeout', async () => {
    fetchMock.mockImplementation(
      (_url, options) => new Promise((_resolve, reject) => options!.signal!.addEventListener('abort', reject)),
    );
    const outcome = runPurchase();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toBe('paymentUnknown');
  });

  test('does not charge when the keychain cannot be written', async () => {
    vi.spyOn(keychain, 'set').mockImplementationOnce(() => {
      throw new Error('keychain is locked');
    });
    await expect(runPurchase()).rejects.toThrow('keychain is locked');
    expect(billing.buy).not.toHaveBeenCalled();
  });

  test('does not charge a store account that has already paid', async () => {
    billing.restore.mockResolvedValue({ status: 'settled', transactionId });
    expect(await runPurchase()).toBe('settled');
    expect(billing.buy).not.toHaveBeenCalled();
  });

  test('does not charge when the store account cannot be checked', async () => {
    billing.restore.mockResolvedValue({ status: 'unknown' });
    expect(await runPurchase()).toBe('unavailable');
    expect(billing.buy).not.toHaveBeenCalled();
  });

  test('two concurrent requests charge once', async () => {
    expect(await Promise.all([runPurchase(), runPurchase()])).toEqual(['settled', 'settled']);
    expect(billing.buy).toHaveBeenCalledOnce();
  });

  test('is possible again after a refund', async () => {
    billing.restore.mockResolvedValue({ status: 'settled', transactionId: 'test_refunded' });
    queueResponse({ restoreCode, status: 'refunded' });
    expect(await runPurchase()).toBe('settled');
    expect(getLastRequestBody()).toEqual({ transactionId, email });
  });
});

describe('after the server declined a transaction that the store settled', () => {
  beforeEach(async () => {
    queueResponse({}, 402);
    await runPurchase();
  });

  test('buying again finishes it without a second charge', async () => {
    expect(await runPurchase()).toBe('settled');
    expect(billing.buy).toHaveBeenCalledOnce();
  });

  test('buying again does not charge while the store account holds it', async () => {
    fetchMock.mockImplementation(async () => Response.json({}, { status: 402 }));
    billing.restore.mockResolvedValue({ status: 'settled', transactionId });
    expect(await runPurchase()).toBe('declined');
    expect(billing.buy).toHaveBeenCalledOnce();
  });

  test('buying again is possible once the store reports no payment', async () => {
    queueResponse({}, 402);
    expect(await runPurchase()).toBe('settled');
    expect(billing.buy).toHaveBeenCalledTimes(2);
  });
});

describe('with a transaction that the server has not confirmed', () => {
  beforeEach(async () => {
    queueNetworkError();
    await runPurchase();
  });

  test('buying again finishes it, under its first email, without a second charge', async () => {
    expect(await runPurchase('other@example.com')).toBe('settled');
    expect(getLastRequestBody()).toEqual({ transactionId, email });
    expect(billing.buy).toHaveBeenCalledOnce();
  });

  test('buying again while still offline does not charge', async () => {
    queueNetworkError();
    expect(await runPurchase()).toBe('paymentUnknown');
    expect(billing.buy).toHaveBeenCalledOnce();
  });

  test('if it was refunded, Restore finds the store account’s later purchase', async () => {
    queueResponse({ restoreCode, status: 'refunded' });
    billing.restore.mockResolvedValue({ status: 'settled', transactionId: 'test_later' });
    expect(await store.dispatch(recoverPurchase(API_URL, billing, email))).toBe('settled');
  });

  test('a wrong restore code does not discard it', async () => {
    queueResponse({}, 404);
    expect(await store.dispatch(redeemReceipt(API_URL, { email, restoreCode }))).toBe('notFound');
    expect(await readReceipt()).toEqual({ email, transactionId });
  });
});

describe('after the store gave no result', () => {
  beforeEach(async () => {
    billing.buy.mockRejectedValueOnce(new Error('store connection lost'));
    await runPurchase();
  });

  test('Restore finds the payment through the store account', async () => {
    billing.restore.mockResolvedValue({ status: 'settled', transactionId });
    await store.dispatch(recoverPurchase(API_URL, billing, email));
    expect(getEntitlement().removeAds).toBe(true);
  });

  test('buying again is possible once the store reports no payment', async () => {
    expect(await runPurchase()).toBe('settled');
    expect(billing.buy).toHaveBeenCalledTimes(2);
  });
});

describe('verification', () => {
  test.each([
    [23, false],
    [24, true],
    [-48, true],
  ])('%i hours after a purchase, due is %s', async (hours, expected) => {
    await runPurchase();
    vi.setSystemTime(Date.now() + hours * HOUR_MS);
    expect(isVerificationDue(getEntitlement())).toBe(expected);
  });

  test('sends the hash of the email, not the email', async () => {
    await runPurchase();
    await store.dispatch(verifyPurchase(API_URL));
    expect(getLastRequestBody()).toEqual({ restoreCode, emailHash: 'email-hash' });
  });

  test('repeats the purchase request when there is no code', async () => {
    queueResponse({ status: 'settled' });
    await runPurchase();
    await store.dispatch(verifyPurchase(API_URL));
    expect(fetchMock).toHaveBeenNthCalledWith(2, `${API_URL}/purchases`, expect.anything());
  });

  test('replaces a code that the server no longer has', async () => {
    await runPurchase();
    queueResponse({}, 404);
    queueResponse({ restoreCode: 'RTVWXY234567', status: 'settled' });
    await store.dispatch(verifyPurchase(API_URL));
    expect(await readReceipt()).toEqual({ email, transactionId, restoreCode: 'RTVWXY234567' });
  });

  test.each([
    { status: 200, body: { status: 'settled' }, removeAds: true, isDue: false },
    { status: 200, body: { status: 'refunded' }, removeAds: false, isDue: false },
    { status: 200, body: { status: 'other' }, removeAds: true, isDue: true },
    { status: 404, body: {}, removeAds: true, isDue: false },
    { status: 503, body: {}, removeAds: true, isDue: true },
  ])('HTTP $status with $body leaves removeAds $removeAds', async ({ status, body, removeAds, isDue }) => {
    await store.dispatch(redeemReceipt(API_URL, { email, restoreCode }));
    vi.advanceTimersByTime(24 * HOUR_MS);
    queueResponse(body, status);
    await store.dispatch(verifyPurchase(API_URL));
    expect(getEntitlement().removeAds).toBe(removeAds);
    expect(isVerificationDue(getEntitlement())).toBe(isDue);
  });
});
