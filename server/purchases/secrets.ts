import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { RESTORE_CODE_LENGTH } from '@/services/api-contract';

/** Leaves out 0, 1, I, L and O, and B, G, S, U and Z, which resemble 8, 6, 5, V and 2. A code has 56 bits. */
const RESTORE_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
const SALT_BYTES = 16;

export interface SaltedHash {
  salt: Buffer;
  hash: Buffer;
}

export function generateRestoreCode(): string {
  const pickCharacter = () => RESTORE_CODE_ALPHABET.charAt(randomInt(RESTORE_CODE_ALPHABET.length));
  return Array.from({ length: RESTORE_CODE_LENGTH }, pickCharacter).join('');
}

/** The `emailHash` that the app sends for the same normalized `email`. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

export function saltEmailHash(emailHash: string, salt: Buffer = randomBytes(SALT_BYTES)): SaltedHash {
  return { salt, hash: createHmac('sha256', salt).update(emailHash).digest() };
}

export function matchesEmailHash(stored: SaltedHash, emailHash: string): boolean {
  return timingSafeEqual(stored.hash, saltEmailHash(emailHash, stored.salt).hash);
}
