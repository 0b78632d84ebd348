import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { describe, expect, test } from 'vitest';

import rateVersion from './version.json';

const tablePaths = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' }).filter((path) =>
  /^\d{4}.+\.json$/.test(path),
);

describe.each(tablePaths)('%s', (tablePath) => {
  const table = JSON.parse(readFileSync(join(import.meta.dirname, tablePath), 'utf8'));

  test('matches the schema of the same name', async () => {
    // A table with several editions is named <subject>.<edition>.json.
    const [subject] = basename(tablePath).split('.');
    const { tableSchema } = await import(`./schema/${subject}.ts`);
    expect(tableSchema.safeParse(table).error?.issues).toBeUndefined();
  });

  test('has the tax year of its directory', () => {
    expect(table.taxYear).toBe(Number(tablePath.slice(0, 4)));
  });

  test('has the current rate version', () => {
    expect(table.version).toBe(rateVersion.version);
  });
});
