import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ZodType, ZodTypeDef } from 'zod/v3';

import {
  exchangeRateSetSchema,
  type PurchaseRequest,
  purchaseResponseSchema,
  restoreResponseSchema,
} from './api-contract';

const TIMEOUT_MS = 10_000;

/** `httpStatus` is null after a network failure, a timeout or a malformed response. */
export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; httpStatus: number | null };

async function sendRequest<Data>(
  url: string,
  options: RequestInit,
  responseSchema: ZodType<Data, ZodTypeDef, unknown>,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, credentials: 'omit', signal: controller.signal });
    if (!response.ok) return { ok: false, httpStatus: response.status };
    return { ok: true, data: responseSchema.parse(await response.json()) };
  } catch {
    return { ok: false, httpStatus: null };
  } finally {
    clearTimeout(timer);
  }
}

function joinUrl(apiUrl: string, path: string): string {
  return apiUrl.replace(/\/$/, '') + path;
}

function createPostOptions(body: object): RequestInit {
  return { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

export function postPurchase(apiUrl: string, { transactionId, email }: PurchaseRequest) {
  return sendRequest(
    joinUrl(apiUrl, '/purchases'),
    createPostOptions({ transactionId, email }),
    purchaseResponseSchema,
  );
}

/** `email` must have been normalized by `emailSchema`. Only its hash is sent. */
export async function postRestore(apiUrl: string, { restoreCode, email }: { restoreCode: string; email: string }) {
  const emailHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, email);
  return sendRequest(joinUrl(apiUrl, '/restore'), createPostOptions({ restoreCode, emailHash }), restoreResponseSchema);
}

export function fetchExchangeRates(apiUrl: string) {
  return sendRequest(joinUrl(apiUrl, '/fx'), { cache: 'no-cache' }, exchangeRateSetSchema);
}
