import { vi } from 'vitest';

export const storedValues = new Map<string, string>();

/** The part of AsyncStorage that the app uses, over `storedValues`. Each method is a mock that a test can make fail. */
export const memoryStorage = {
  getAllKeys: vi.fn(async () => [...storedValues.keys()]),
  multiGet: vi.fn(async (keys: string[]) => keys.map((key) => [key, storedValues.get(key) ?? null])),
  setItem: vi.fn(async (key: string, value: string) => void storedValues.set(key, value)),
  multiSet: vi.fn(async (entries: [string, string][]) =>
    entries.forEach(([key, value]) => storedValues.set(key, value)),
  ),
  multiRemove: vi.fn(async (keys: string[]) => keys.forEach((key) => storedValues.delete(key))),
};

export function resetStorage(valuesByKey: Record<string, unknown> = {}) {
  Object.values(memoryStorage).forEach((method) => method.mockReset());
  storedValues.clear();
  for (const [key, value] of Object.entries(valuesByKey)) storedValues.set(key, JSON.stringify(value));
}
