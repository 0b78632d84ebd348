// Each record has its own key, so that two tabs, one corrupt value or Android's 2 MB row limit cannot cost the others.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType, ZodTypeDef } from 'zod/v3';

const STORAGE_FORMAT_VERSION = 1;

export interface RecordType<Data> {
  name: string;
  schema: ZodType<Data, ZodTypeDef, unknown>;
}

export interface StoredRecords<Data> {
  records: Record<string, Data>;
  unreadableCount: number;
}

export function getKeyPrefix(typeName: string): string {
  return `tuque:${typeName}:`;
}

function toQuarantineKey(key: string): string {
  return `unreadable:${key}`;
}

/** Null for a value that is corrupt, or that was written in another format version. */
function decodeRecord<Data>({ schema }: RecordType<Data>, storedValue: string): Data | null {
  try {
    const { version, data } = JSON.parse(storedValue) as { version: unknown; data: unknown };
    return version === STORAGE_FORMAT_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}

async function listKeys(prefixes: readonly string[]): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** The entries that exist among `keys`. AsyncStorage's batch calls reject an empty list on Android. */
async function getEntries(keys: readonly string[]): Promise<[key: string, value: string][]> {
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.filter((entry): entry is [string, string] => entry[1] !== null);
}

async function removeKeys(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function readRecords<Data>(type: RecordType<Data>): Promise<StoredRecords<Data>> {
  const prefix = getKeyPrefix(type.name);
  const stored: StoredRecords<Data> = { records: {}, unreadableCount: 0 };
  for (const [key, value] of await getEntries(await listKeys([prefix]))) {
    const data = decodeRecord(type, value);
    if (data === null) stored.unreadableCount += 1;
    else stored.records[key.slice(prefix.length)] = data;
  }
  return stored;
}

/** An unreadable value under one of the keys is first copied to a quarantine key, so that it is never lost. */
export async function writeRecords<Data>(type: RecordType<Data>, records: Record<string, Data>): Promise<void> {
  const entries = Object.entries(records).map(([id, data]): [string, string] => [
    getKeyPrefix(type.name) + id,
    JSON.stringify({ version: STORAGE_FORMAT_VERSION, data: type.schema.parse(data) }),
  ]);
  for (const [key, value] of await getEntries(entries.map(([key]) => key))) {
    if (decodeRecord(type, value) === null) await AsyncStorage.setItem(`${toQuarantineKey(key)}:${Date.now()}`, value);
  }
  if (entries.length > 0) await AsyncStorage.multiSet(entries);
}

export function removeRecords(typeName: string, ids: readonly string[]): Promise<void> {
  return removeKeys(ids.map((id) => getKeyPrefix(typeName) + id));
}

/** Removes every record of a type, unreadable and quarantined ones included. */
export async function eraseRecords(typeName: string): Promise<void> {
  const prefix = getKeyPrefix(typeName);
  await removeKeys(await listKeys([prefix, toQuarantineKey(prefix)]));
}
