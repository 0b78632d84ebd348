import type { Cents } from '@/engine/money';

export interface Price {
  amount: Cents;
  /** An ISO 4217 code. */
  currency: string;
}

/** `unknown` means that the store may or may not have charged the user. A rejection is treated the same way. */
export type BillingResult =
  { status: 'settled'; transactionId: string } | { status: 'cancelled' } | { status: 'unknown' };

/** The app store's billing for the one product, Remove Ads. */
export interface Billing {
  getPrice(): Promise<Price>;
  /** Opens the store's purchase sheet. */
  buy(): Promise<BillingResult>;
  /**
   * Finds the store account's purchase without charging. Resolves to `cancelled` when it has none. It runs before each
   * `buy()`, so it should not prompt the user.
   */
  restore(): Promise<BillingResult>;
}
