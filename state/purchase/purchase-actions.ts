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

/** A transaction that the store settled stays pending even if the server declines it, since the verifier can lag. */
function redeemTransaction(apiUrl: string, transactionId: string, email: string): AppThunk<ReceiptStatus> {
  return async (dispatch) => {
    const receipt = { email, transactionId };
    await writeReceipt(receipt);
    const status = await dispatch(redeemReceipt(apiUrl, receipt));
    if (status === 'refunded') await deleteReceipt();
    return status;
  };
}

/** Restores without a code or a charge: from the stored receipt, or else from the store account. */
export function recoverPurchase(apiUrl: string, billing: Billing, email: string): AppThunk<ReceiptStatus> {
  return async (dispatch) => {
    const receipt = await readReceipt();
    const status = receipt ? await dispatch(redeemReceipt(apiUrl, receipt)) : 'notFound';
    if (status === 'settled' || isInconclusive(status)) return status;

    const result = await billing.restore().catch(() => UNKNOWN_RESULT);
    if (result.status === 'unknown') return 'unavailable';
    if (result.status === 'settled') return dispatch(redeemTransaction(apiUrl, result.transactionId, email));
    await deleteReceipt();
    return status === 'refunded' ? status : 'notFound';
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
    const status = await dispatch(redeemTransaction(apiUrl, result.transactionId, email));
    return isInconclusive(status) ? 'paymentUnknown' : status;
  };
}

function recoverOrCharge(apiUrl: string, billing: Billing, email: string): AppThunk<PurchaseOutcome> {
  return async (dispatch) => {
    const status = await dispatch(recoverPurchase(apiUrl, billing, email));
    if (status === 'notFound' || status === 'refunded') return dispatch(chargeAndRedeem(apiUrl, billing, email));
    return isInconclusive(status) && (await readReceipt()) ? 'paymentUnknown' : status;
  };
}

// A purchase outlives its sheet, so a reopened sheet joins the one in progress.
let activePurchase: Promise<PurchaseOutcome> | null = null;

/** Never opens the store's sheet while an earlier payment may have gone through. */
export function buyRemoveAds(apiUrl: string, billing: Billing, email: string): AppThunk<PurchaseOutcome> {
  return (dispatch) => {
    activePurchase ??= dispatch(recoverOrCharge(apiUrl, billing, email)).finally(() => {
      activePurchase = null;
    });
    return activePurchase;
  };
}
