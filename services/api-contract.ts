// The request and response rules of our server, shared by the app's forms, its client and the server.
import { z } from 'zod/v3';

export const RESTORE_CODE_LENGTH = 12;
const MAX_EMAIL_LENGTH = 254;
const MAX_CURRENCY_COUNT = 200;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).email();

/** Case, whitespace and dashes of any kind are ignored. */
export const restoreCodeSchema = z
  .string()
  .transform((code) => code.replace(/[\s\u2010-\u2015\u2212-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .length(RESTORE_CODE_LENGTH)
      .regex(/^[A-Z\d]+$/),
  );

/** Printable ASCII, long enough for a Google Play purchase token. */
const transactionIdSchema = z.string().regex(/^[!-~]{1,1024}$/);

/** The SHA-256, in hex, of an email that `emailSchema` has normalized. */
const emailHashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[a-f\d]{64}$/);

const purchaseStatusSchema = z.enum(['settled', 'refunded']);

export const purchaseRequestSchema = z.object({ transactionId: transactionIdSchema, email: emailSchema });

/** `restoreCode` is absent when the transaction was first registered with another email. */
export const purchaseResponseSchema = z.object({
  restoreCode: restoreCodeSchema.optional(),
  status: purchaseStatusSchema,
});

export const restoreRequestSchema = z.object({ restoreCode: restoreCodeSchema }).and(
  z.union([z.object({ emailHash: emailHashSchema }), z.object({ email: emailSchema })], {
    errorMap: () => ({ message: 'email or emailHash is required' }),
  }),
);

export const restoreResponseSchema = z.object({ status: purchaseStatusSchema });

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

/** The bounds are far outside any real currency, and keep every cross rate finite. */
export const ratePerCadSchema = z.number().min(1e-9).max(1e9);

export const exchangeRateSetSchema = z.object({
  asOf: z.string().date(),
  rates: z.record(currencyCodeSchema, ratePerCadSchema).refine((rates) => {
    const currencyCount = Object.keys(rates).length;
    return currencyCount > 0 && currencyCount <= MAX_CURRENCY_COUNT;
  }, `Expected 1 to ${MAX_CURRENCY_COUNT} currencies`),
});

export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;
