// These thunks report the answers of the store and the server as outcomes, and reject when device storage fails.
import type { Billing, BillingResult } from '@/services/billing';

import { recordVerification } from '../entitlement';
import type { AppThunk } from '../store';
import { deleteReceipt, readReceipt, type Receipt, writeReceipt } from './receipt-storage';
import { checkReceipt, isInconclusive, type ReceiptStatus } from './verification';

export type PurchaseOutcome = ReceiptStatus | 'cancelled' | 'paymentUnknown';

const UNKNOWN_RESULT: BillingResult = { status: 'unknown' };

/** Turns ads off if the server says that the receipt's purchase has settled, and otherwise changes nothing. */
export function redeemReceipt(apiUrl: string, receipt: Receipt): AppThunk<ReceiptStatus> {
  return async (dispatch) => {
    const { status, restoreCode } = await checkReceipt(apiUrl, receipt);
    if (status === 'settled') {
      await writeReceipt({ ...receipt, restoreCode });
      await dispatch(recordVerification({ removeAds: true }));
    }
    return status;
  };
}

/** Also deletes the stored receipt once the server has ruled it out, so that it is no longer pending. */
function redeemStoredReceipt(apiUrl: string, receipt: Receipt): AppThunk<ReceiptStatus> {
  return async (dispatch) => {
    const status = await dispatch(redeemReceipt(apiUrl, receipt));
    if (status !== 'settled' && !isInconclusive(status)) await deleteReceipt();
    return status;
  };
}

/** Restores without a code or a charge: from the pending transaction, or else from the store account. */
export function recoverPurchase(apiUrl: string, billing: Billing, email: string): AppThunk<ReceiptStatus> {
  return async (dispatch) => {
    const pending = await readReceipt();
    if (pending?.transactionId || pending?.restoreCode) return dispatch(redeemStoredReceipt(apiUrl, pending));

    const result = await billing.restore().catch(() => UNKNOWN_RESULT);
    if (result.status === 'unknown') return 'unavailable';
    if (result.status === 'cancelled') {
      await deleteReceipt();
      return 'notFound';
    }
    const receipt = { email, transactionId: result.transactionId };
    await writeReceipt(receipt);
    return dispatch(redeemStoredReceipt(apiUrl, receipt));
  };
}

function chargeAndRedeem(apiUrl: string, billing: Billing, email: string): AppThunk<PurchaseOutcome> {
  return async (dispatch) => {
    // Written first, so that the purchase is pending if the app is closed during payment.
    await writeReceipt({ email });
    const result = await billing.buy().catch(() => UNKNOWN_RESULT);
    if (result.status === 'unknown') return 'paymentUnknown';
    if (result.status === 'cancelled') {
      await deleteReceipt();
      return 'cancelled';
    }
    const receipt = { email, transactionId: result.transactionId };
    await writeReceipt(receipt);
    const status = await dispatch(redeemStoredReceipt(apiUrl, receipt));
    return isInconclusive(status) ? 'paymentUnknown' : status;
  };
}

/** Never opens the store's sheet while an earlier payment may have gone through. */
export function buyRemoveAds(apiUrl: string, billing: Billing, email: string): AppThunk<PurchaseOutcome> {
  return async (dispatch) => {
    if (await readReceipt()) {
      const status = await dispatch(recoverPurchase(apiUrl, billing, email));
      if (status === 'settled') return status;
      if (isInconclusive(status)) return 'paymentUnknown';
    }
    return dispatch(chargeAndRedeem(apiUrl, billing, email));
  };
}
