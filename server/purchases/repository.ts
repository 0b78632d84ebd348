import type { PurchaseStatus } from '@/services/api-contract';

import type { Database } from '../database';
import { generateRestoreCode, type SaltedHash, saltEmailHash } from './secrets';

const MAX_INSERT_ATTEMPTS = 3;
const SELECT_PURCHASE =
  'SELECT restore_code AS "restoreCode", status, email_salt AS salt, email_hash AS hash FROM purchases';

interface Purchase extends SaltedHash {
  restoreCode: string;
  status: PurchaseStatus;
}

export async function findByTransactionId(database: Database, transactionId: string): Promise<Purchase | undefined> {
  const [purchase] = await database.query<Purchase>(`${SELECT_PURCHASE} WHERE transaction_id = $1`, [transactionId]);
  return purchase;
}

export async function findByRestoreCode(database: Database, restoreCode: string): Promise<Purchase | undefined> {
  const [purchase] = await database.query<Purchase>(`${SELECT_PURCHASE} WHERE restore_code = $1`, [restoreCode]);
  return purchase;
}

/** Returns the transaction's row, which is another request's if that one inserted it first. */
export async function insertPurchase(database: Database, transactionId: string, emailHash: string): Promise<Purchase> {
  const { salt, hash } = saltEmailHash(emailHash);
  // An attempt leaves the transaction without a row only when its restore code is already taken.
  for (let attempt = 0; attempt < MAX_INSERT_ATTEMPTS; attempt += 1) {
    await database.query(
      `INSERT INTO purchases (transaction_id, email_salt, email_hash, restore_code)
       VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
      [transactionId, salt, hash, generateRestoreCode()],
    );
    const purchase = await findByTransactionId(database, transactionId);
    if (purchase) return purchase;
  }
  throw new Error(`No unique restore code after ${MAX_INSERT_ATTEMPTS} attempts`);
}

/** Resolves to false when no purchase has `transactionId`. */
export async function markRefunded(database: Database, transactionId: string): Promise<boolean> {
  const rows = await database.query("UPDATE purchases SET status = 'refunded' WHERE transaction_id = $1 RETURNING id", [
    transactionId,
  ]);
  return rows.length > 0;
}
