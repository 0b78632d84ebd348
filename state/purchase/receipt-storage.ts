import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

const RECEIPT_KEY = 'tuque.receipt';
const RECEIPT_FORMAT_VERSION = 1;

const receiptSchema = z.object({
  email: z.string(),
  /** Absent until the store settles, and on a device that restored with a code. */
  transactionId: z.string().optional(),
  /** Absent until the server issues it. */
  restoreCode: z.string().optional(),
});

const storedReceiptSchema = z.object({ version: z.literal(RECEIPT_FORMAT_VERSION), data: receiptSchema });

/** What identifies a purchase to the server. Stored without the entitlement, it is a pending purchase. */
export type Receipt = z.infer<typeof receiptSchema>;

// A browser has no keychain, so the web build uses the site's own storage.
const storage =
  Platform.OS === 'web' ? AsyncStorage : { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };

/** Null when there is no receipt, or an unreadable one. Rejects when storage fails. */
export async function readReceipt(): Promise<Receipt | null> {
  const storedValue = await storage.getItem(RECEIPT_KEY);
  try {
    return storedValue === null ? null : storedReceiptSchema.parse(JSON.parse(storedValue)).data;
  } catch {
    return null;
  }
}

export function writeReceipt(receipt: Receipt): Promise<void> {
  return storage.setItem(RECEIPT_KEY, JSON.stringify({ version: RECEIPT_FORMAT_VERSION, data: receipt }));
}

export function deleteReceipt(): Promise<void> {
  return storage.removeItem(RECEIPT_KEY);
}
