import { beforeEach, describe, expect, test, vi } from 'vitest';

import storageV1 from '@/test/fixtures/storage-v1.json';
import { memoryStorage, resetStorage, storedValues } from '@/test/support/memory-storage';
import { createScenario } from '@/test/support/scenarios';

import { favouritesCollection } from '../favourites';
import { eraseUserData } from '../lifecycle';
import { profileCollection } from '../profile';
import { recentsCollection, recordRecentUse, selectRecents } from '../recents';
import { putScenario, scenariosCollection, selectScenarios } from '../scenarios';
import { selectSettings, settingsCollection, updateSettings } from '../settings';
import { createAppStore } from '../store';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: memoryStorage }));

const COLLECTIONS = [
  settingsCollection,
  profileCollection,
  favouritesCollection,
  recentsCollection,
  scenariosCollection,
];
const SETTINGS_KEY = 'tuque:settings:current';

async function launchStore() {
  const store = createAppStore();
  for (const collection of COLLECTIONS) await store.dispatch(collection.loadRecords());
  return store;
}

beforeEach(() => resetStorage());

test('every record of format version 1 opens whole', async () => {
  resetStorage(storageV1);
  const state = (await launchStore()).getState();
  for (const [key, { data }] of Object.entries(storageV1)) {
    const [, collectionName, id] = key.split(':');
    expect(state[collectionName].records[id]).toEqual(data);
  }
});

describe('before stored data has been read', () => {
  beforeEach(() => resetStorage(storageV1));

  test('changing one setting keeps the stored others', async () => {
    await createAppStore().dispatch(updateSettings({ theme: 'light' }));
    expect(selectSettings((await launchStore()).getState())).toMatchObject({ theme: 'light', province: 'QC' });
  });

  test('a failed read prevents the write', async () => {
    memoryStorage.getAllKeys.mockRejectedValue(new Error('database is locked'));
    await expect(createAppStore().dispatch(putScenario(createScenario()))).rejects.toThrow('database is locked');
    expect(memoryStorage.multiSet).not.toHaveBeenCalled();
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"na'],
  ['a newer format version', '{"version":2,"data":{}}'],
  ['an invalid shape', '{"version":1,"data":7}'],
])('a record with %s', (_description, unreadableValue) => {
  test('costs no other record', async () => {
    resetStorage(storageV1);
    storedValues.set('tuque:scenarios:broken', unreadableValue);
    const state = (await launchStore()).getState();
    expect([selectScenarios(state).length, state.scenarios.unreadableCount]).toEqual([1, 1]);
  });

  test('is preserved when its key is written again', async () => {
    storedValues.set(SETTINGS_KEY, unreadableValue);
    await (await launchStore()).dispatch(updateSettings({ theme: 'dark' }));
    expect([...storedValues.values()]).toContain(unreadableValue);
  });
});

test('a failed write rejects and is not shown as saved', async () => {
  const store = await launchStore();
  memoryStorage.multiSet.mockRejectedValueOnce(new Error('quota exceeded'));
  await expect(store.dispatch(putScenario(createScenario()))).rejects.toThrow('quota exceeded');
  expect(selectScenarios(store.getState())).toEqual([]);
});

test('two tabs keep each other’s scenarios', async () => {
  const [firstTab, secondTab] = [await launchStore(), await launchStore()];
  await firstTab.dispatch(putScenario(createScenario({ id: 'first' })));
  await secondTab.dispatch(putScenario(createScenario({ id: 'second' })));
  expect(Object.keys((await launchStore()).getState().scenarios.records)).toEqual(['first', 'second']);
});

test('concurrent changes to two settings both persist', async () => {
  const store = await launchStore();
  await Promise.all([
    store.dispatch(updateSettings({ theme: 'dark' })),
    store.dispatch(updateSettings({ province: 'NS' })),
  ]);
  expect(JSON.parse(storedValues.get(SETTINGS_KEY)!).data).toEqual({ theme: 'dark', province: 'NS' });
});

describe('with 1,000 scenarios', () => {
  async function launchFullStore() {
    const store = await launchStore();
    const scenarios = Array.from({ length: 1000 }, (_, index) => createScenario({ id: `scenario-${index}` }));
    await store.dispatch(
      scenariosCollection.saveRecords(Object.fromEntries(scenarios.map((scenario) => [scenario.id, scenario]))),
    );
    return store;
  }

  test('no stored value is larger than one scenario', async () => {
    await launchFullStore();
    expect(Math.max(...[...storedValues.values()].map((value) => value.length))).toBeLessThan(1000);
  });

  test('saving one more writes only that record', async () => {
    await (await launchFullStore()).dispatch(putScenario(createScenario({ id: 'extra' })));
    expect(memoryStorage.multiSet.mock.lastCall![0].map(([key]) => key)).toEqual(['tuque:scenarios:extra']);
  });
});

test('only the 20 most recent calculators are kept', async () => {
  const store = await launchStore();
  for (let index = 0; index < 25; index += 1) {
    vi.setSystemTime(Date.UTC(2027, 0, 7, 12, index));
    await store.dispatch(recordRecentUse(`calculator-${index}`));
  }
  vi.useRealTimers();
  const recentIds = selectRecents((await launchStore()).getState()).map((recent) => recent.calculatorId);
  expect(recentIds).toEqual(Array.from({ length: 20 }, (_, index) => `calculator-${24 - index}`));
});

test('erasing removes every record, quarantined ones included', async () => {
  resetStorage(storageV1);
  storedValues.set(SETTINGS_KEY, 'corrupt');
  const store = await launchStore();
  await store.dispatch(updateSettings({ theme: 'dark' }));
  await store.dispatch(eraseUserData());
  expect([...storedValues.keys()]).toEqual([]);
});
