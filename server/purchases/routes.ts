import type { FastifyInstance } from 'fastify';

import { purchaseRequestSchema, type PurchaseResponse, restoreRequestSchema } from '@/services/api-contract';

import type { Database } from '../database';
import { HttpError } from '../errors';
import { findByRestoreCode, findByTransactionId, insertPurchase } from './repository';
import { hashEmail, matchesEmailHash } from './secrets';
import { assertSettled, type StoreVerifier } from './store-verifier';

export function addPurchaseRoutes(app: FastifyInstance, database: Database, verifier?: StoreVerifier): void {
  app.post('/purchases', async (request): Promise<PurchaseResponse> => {
    const { transactionId, email } = purchaseRequestSchema.parse(request.body);
    const emailHash = hashEmail(email);

    let purchase = await findByTransactionId(database, transactionId);
    if (!purchase) {
      await assertSettled(verifier, transactionId);
      purchase = await insertPurchase(database, transactionId, emailHash);
    }
    const { restoreCode, status } = purchase;
    return matchesEmailHash(purchase, emailHash) ? { restoreCode, status } : { status };
  });

  app.post('/restore', async (request) => {
    const body = restoreRequestSchema.parse(request.body);
    const emailHash = 'emailHash' in body ? body.emailHash : hashEmail(body.email);

    const purchase = await findByRestoreCode(database, body.restoreCode);
    if (!purchase || !matchesEmailHash(purchase, emailHash)) throw new HttpError(404, 'No purchase found');
    return { status: purchase.status };
  });
}
