import { describe, expect, vi } from 'vitest';

import { PURCHASE, test } from '@/test/support/server-fixtures';
import { runOperatorCommand, type TestServer } from '@/test/support/test-server';

import * as secrets from './secrets';

const { email } = PURCHASE;
// printf marie@example.com | sha256sum
const EMAIL_HASH = '55e8b60df40484e1f0a5b2ff9b7617e06a471a2ab0aec2ff5b39f3a13f6713cf';

async function createPurchase(server: TestServer, transactionId = PURCHASE.transactionId): Promise<string> {
  return (await server.postJson('/purchases', { transactionId, email })).body.restoreCode;
}

test('restore codes have 12 characters and no look-alikes', () => {
  const codes = Array.from({ length: 1000 }, secrets.generateRestoreCode);
  expect(codes.filter((code) => !/^[A-Z\d]{12}$/.test(code) || /[01ILOBGSUZ]/.test(code))).toEqual([]);
});

describe('POST /purchases', () => {
  test('returns a restore code for a settled transaction', async ({ server }) => {
    expect(await server.postJson('/purchases', PURCHASE)).toEqual({
      status: 200,
      body: { restoreCode: expect.stringMatching(/^\w{12}$/), status: 'settled' },
    });
  });

  test('concurrent repeats on two instances give one code and one row', async ({ schema, startInstance }) => {
    const servers = await Promise.all([startInstance(), startInstance()]);
    const requests = servers.flatMap((server) => Array.from({ length: 20 }, () => createPurchase(server)));
    const distinctCodes = [...new Set(await Promise.all(requests))];

    expect(distinctCodes).toHaveLength(1);
    expect(await schema.query('SELECT restore_code FROM purchases')).toEqual([{ restore_code: distinctCodes[0] }]);
  });

  test('a repeat with another email gives the status and no code', async ({ server }) => {
    await createPurchase(server);
    const { body } = await server.postJson('/purchases', { ...PURCHASE, email: 'other@example.com' });
    expect(body).toEqual({ status: 'settled' });
  });

  test('generates another code after a collision', async ({ server }) => {
    const takenCode = await createPurchase(server);
    vi.spyOn(secrets, 'generateRestoreCode').mockReturnValueOnce(takenCode).mockReturnValueOnce('ACDEFHJKMNPQ');
    expect(await createPurchase(server, 'test_1002')).toBe('ACDEFHJKMNPQ');
  });

  test('stores neither the email nor its unsalted hash', async ({ schema, server }) => {
    await createPurchase(server);
    const [row] = await schema.query('SELECT purchases::text AS text FROM purchases');
    expect(row!.text).not.toMatch(new RegExp(`marie|${EMAIL_HASH}`));
  });

  test('two purchases with one email have different stored hashes', async ({ schema, server }) => {
    await createPurchase(server);
    await createPurchase(server, 'test_1002');
    expect(await schema.query('SELECT DISTINCT email_hash FROM purchases')).toHaveLength(2);
  });

  test.for([
    { name: 'the store denies the transaction', status: 402, storeVerifier: { isSettled: async () => false } },
    { name: 'there is no verifier', status: 503, storeVerifier: undefined },
    { name: 'the verifier rejects', status: 503, storeVerifier: { isSettled: () => Promise.reject(new Error('502')) } },
    { name: 'the verifier times out', status: 503, storeVerifier: { isSettled: () => new Promise<boolean>(() => {}) } },
  ])('responds $status and stores nothing when $name', async ({ status, storeVerifier }, { schema, startInstance }) => {
    const server = await startInstance({ storeVerifier });
    expect(await server.postJson('/purchases', { ...PURCHASE, status: 'settled' })).toMatchObject({ status });
    expect(await schema.query('SELECT id FROM purchases')).toEqual([]);
  });

  test.for([
    { field: 'email', body: { ...PURCHASE, email: 'marie' } },
    { field: 'email', body: { transactionId: 'test_1' } },
    { field: 'transactionId', body: { email, transactionId: '' } },
    { field: 'transactionId', body: { email, transactionId: 1001 } },
    { field: 'transactionId', body: { email, transactionId: 'test_\u0000' } },
  ])('responds 400 and names an invalid $field', async ({ field, body }, { server }) => {
    expect(await server.postJson('/purchases', body)).toEqual({
      status: 400,
      body: { error: expect.stringContaining(`${field}: `) },
    });
  });
});

describe('POST /restore', () => {
  const SETTLED = { status: 200, body: { status: 'settled' } };

  test('accepts emailHash in place of email', async ({ server }) => {
    const restoreCode = await createPurchase(server);
    expect(await server.postJson('/restore', { restoreCode, emailHash: EMAIL_HASH })).toEqual(SETTLED);
  });

  test('ignores case, spaces and dashes in the code', async ({ server }) => {
    const code = (await createPurchase(server)).toLowerCase();
    const restoreCode = ` ${code.slice(0, 4)}-${code.slice(4, 8)} – ${code.slice(8)}\n`;
    expect(await server.postJson('/restore', { restoreCode, email })).toEqual(SETTLED);
  });

  test('ignores case and outer spaces in the email', async ({ server }) => {
    const restoreCode = await createPurchase(server);
    expect(await server.postJson('/restore', { restoreCode, email: ' Marie@Example.COM ' })).toEqual(SETTLED);
  });

  test.for([{ restoreCode: 'AAAAAAAAAAAA' }, { email: 'other@example.com' }])(
    'responds with the same 404 to %j',
    async (wrongField, { server }) => {
      const restoreCode = await createPurchase(server);
      expect(await server.postJson('/restore', { restoreCode, email, ...wrongField })).toEqual({
        status: 404,
        body: { error: 'No purchase found' },
      });
    },
  );

  test('responds 400 to a code without an email', async ({ server }) => {
    expect(await server.postJson('/restore', { restoreCode: await createPurchase(server) })).toEqual({
      status: 400,
      body: { error: 'email or emailHash is required' },
    });
  });
});

describe('server:refund', () => {
  test('makes both routes report the refund', async ({ schema, server }) => {
    const restoreCode = await createPurchase(server);
    await runOperatorCommand(schema.databaseUrl, 'server:refund', PURCHASE.transactionId);

    expect((await server.postJson('/purchases', PURCHASE)).body.status).toBe('refunded');
    expect((await server.postJson('/restore', { restoreCode, email })).body.status).toBe('refunded');
  });

  test('fails for an unknown transaction', async ({ schema }) => {
    await expect(runOperatorCommand(schema.databaseUrl, 'server:refund', 'test_9')).rejects.toThrow(
      'No purchase has transaction id test_9',
    );
  });
});

test('logs hold no email, email hash or restore code', async ({ schema, server }) => {
  const restoreCode = await createPurchase(server);
  await server.postJson('/restore', { restoreCode, emailHash: EMAIL_HASH });
  await server.postJson(`/restore?email=${email}`, `{"restoreCode": ${restoreCode}`);
  await server.sendRequest(`/restore/${restoreCode}`);
  // PostgreSQL reports the whole row in the detail of a constraint violation.
  await schema.query('ALTER TABLE purchases ADD CHECK (false) NOT VALID');
  await createPurchase(server, 'test_1002');

  const log = server.logLines.join('');
  expect(log).toContain('"url":"/restore"');
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(new RegExp(`marie|${EMAIL_HASH}|${restoreCode}|test_1002`, 'i'));
});
