import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test, vi } from 'vitest';

import backupV1 from '@/test/fixtures/backup-v1.json';
import storageV1 from '@/test/fixtures/storage-v1.json';
import { memoryStorage, resetStorage } from '@/test/support/memory-storage';

import { updateProfile } from '../profile';
import { putScenario, selectScenarios } from '../scenarios';
import { updateSettings } from '../settings';
import { type AppStore, createAppStore } from '../store';
import { createBackup, restoreBackup } from './backup-actions';
import { parseBackup, serializeBackup } from './backup-file';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: memoryStorage }));

const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);

function restoreText(store: AppStore, text: string) {
  return store.dispatch(restoreBackup(parseBackup(text).backup, randomUUID));
}

beforeEach(() => resetStorage());

test('a version 1 backup restores whole onto an empty device', async () => {
  const store = createAppStore();
  await restoreText(store, BACKUP_TEXT);
  expect(JSON.parse(serializeBackup(await store.dispatch(createBackup())))).toEqual(backupV1);
});

test('a backup leaves out ad consent', async () => {
  resetStorage(storageV1);
  expect(serializeBackup(await createAppStore().dispatch(createBackup()))).not.toContain('adConsent');
});

test('a scenario that differs from the backup is kept beside it', async () => {
  const store = createAppStore();
  await store.dispatch(putScenario({ ...backupV1.scenarios[0], name: 'Edited' }));
  await restoreText(store, BACKUP_TEXT);
  expect(
    selectScenarios(store.getState())
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Canapé', 'Edited']);
});

test('restoring the same backup again adds nothing', async () => {
  const store = createAppStore();
  expect([await restoreText(store, BACKUP_TEXT), await restoreText(store, BACKUP_TEXT)]).toEqual([1, 0]);
});

test('a backup whose keys were reordered by an editor adds nothing', async () => {
  const store = createAppStore();
  const [scenario] = backupV1.scenarios;
  await store.dispatch(
    putScenario({ ...scenario, inputs: Object.fromEntries(Object.entries(scenario.inputs).reverse()) }),
  );
  expect(await restoreText(store, BACKUP_TEXT)).toBe(0);
});

test('an unreadable setting costs no other', () => {
  const text = JSON.stringify({ ...backupV1, settings: { language: 'de', province: 'QC' } });
  expect(parseBackup(text)).toMatchObject({ unreadableCount: 1, backup: { settings: { province: 'QC' } } });
});

test('the backup fills in settings and figures without replacing those on the device', async () => {
  const store = createAppStore();
  await store.dispatch(updateSettings({ province: 'AB' }));
  await store.dispatch(updateProfile({ income: 100 }));
  await restoreText(store, BACKUP_TEXT);
  expect(await store.dispatch(createBackup())).toMatchObject({
    settings: { language: 'fr', province: 'AB' },
    profile: { income: 100, birthYear: 1988 },
  });
});

test('a file saved with a byte order mark and CRLF reads the same', () => {
  expect(parseBackup(`\uFEFF${BACKUP_TEXT.replaceAll('\n', '\r\n')}`)).toMatchObject({
    backup: { scenarios: backupV1.scenarios },
  });
});

test('an unreadable scenario is counted and costs no other', () => {
  const text = JSON.stringify({ ...backupV1, scenarios: [{ id: 'broken' }, ...backupV1.scenarios] });
  expect(parseBackup(text)).toMatchObject({ unreadableCount: 1, backup: { scenarios: backupV1.scenarios } });
});

test.each([
  ['notABackup', 'name,amount\nRent,1500'],
  ['notABackup', '{"scenarios":[]}'],
  ['damaged', BACKUP_TEXT.slice(0, 200)],
  ['newerVersion', '{"format":"tuque-backup","version":2}'],
])('reports %s', (status, text) => {
  expect(parseBackup(text)).toEqual({ status });
});
