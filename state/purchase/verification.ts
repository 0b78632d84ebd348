import { type ApiResult, postPurchase, postRestore } from '@/services/api-client';
import type { PurchaseResponse, PurchaseStatus } from '@/services/api-contract';

import { recordVerification } from '../entitlement';
import type { AppThunk } from '../store';
import { deleteReceipt, readReceipt, type Receipt, writeReceipt } from './receipt-storage';

export type ReceiptStatus = PurchaseStatus | 'declined' | 'notFound' | 'rateLimited' | 'unavailable';

interface ReceiptCheck {
  status: ReceiptStatus;
  restoreCode?: string;
}

type StatusByHttpStatus = Partial<Record<number, ReceiptStatus>>;

const RESTORE_REFUSALS: StatusByHttpStatus = { 404: 'notFound', 429: 'rateLimited' };
const PURCHASE_REFUSALS: StatusByHttpStatus = { 402: 'declined', 429: 'rateLimited' };

function toReceiptCheck(result: ApiResult<PurchaseResponse>, refusals: StatusByHttpStatus): ReceiptCheck {
  if (result.ok) return result.data;
  const refusal = result.httpStatus === null ? undefined : refusals[result.httpStatus];
  return { status: refusal ?? 'unavailable' };
}

/** True when the server gave no verdict, so the same request is worth repeating. */
export function isInconclusive(status: ReceiptStatus): boolean {
  return status === 'unavailable' || status === 'rateLimited';
}

/**
 * Asks the server about a receipt by its code, or else by registering its transaction. Registering also replaces a code
 * that the server has lost, as after its database was restored from a backup.
 */
export async function checkReceipt(apiUrl: string, receipt: Receipt): Promise<ReceiptCheck> {
  const { email, restoreCode, transactionId } = receipt;
  if (restoreCode) {
    const { status } = toReceiptCheck(await postRestore(apiUrl, { restoreCode, email }), RESTORE_REFUSALS);
    if (status !== 'notFound') return { status, restoreCode };
  }
  if (transactionId) return toReceiptCheck(await postPurchase(apiUrl, { transactionId, email }), PURCHASE_REFUSALS);
  return { status: 'notFound' };
}

/** Only "refunded" removes the entitlement. */
export function verifyPurchase(apiUrl: string): AppThunk {
  return async (dispatch) => {
    const receipt = await readReceipt();
    if (!receipt) return;
    const { status, restoreCode } = await checkReceipt(apiUrl, receipt);
    if (status === 'refunded') {
      await dispatch(recordVerification({ removeAds: false }));
      await deleteReceipt();
    } else if (!isInconclusive(status)) {
      if (restoreCode && restoreCode !== receipt.restoreCode) await writeReceipt({ ...receipt, restoreCode });
      await dispatch(recordVerification());
    }
  };
}
