import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, vi } from 'vitest';

import { startDatabaseProxy } from '@/test/support/database-proxy';
import { PURCHASE, test } from '@/test/support/server-fixtures';
import type { TestServer } from '@/test/support/test-server';

describe('request limits', () => {
  async function getStatuses(server: TestServer, path: string, forwardedAddresses: string[]): Promise<number[]> {
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await server.sendRequest(path, { headers: { 'X-Forwarded-For': address } })).status);
    }
    return statuses;
  }

  test('responds 413 to a body over the limit', async ({ server }) => {
    expect((await server.postJson('/purchases', { ...PURCHASE, padding: 'x'.repeat(5000) })).status).toBe(413);
  });

  test('responds 400 to malformed JSON', async ({ server }) => {
    expect((await server.postJson('/purchases', '{"email":')).status).toBe(400);
  });

  test('responds 429 to restore attempts over the rate limit', async ({ startInstance }) => {
    const server = await startInstance({ rateLimitPerMinute: 2 });
    const body = { restoreCode: 'AAAAAAAAAAAA', email: PURCHASE.email };
    const responses = await Promise.all(Array.from({ length: 3 }, () => server.postJson('/restore', body)));
    expect(responses.map(({ status }) => status).sort()).toEqual([404, 404, 429]);
  });

  test('ignores X-Forwarded-For by default', async ({ startInstance }) => {
    const server = await startInstance({ rateLimitPerMinute: 1 });
    expect(await getStatuses(server, '/fx', ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('limits each client of a trusted proxy separately', async ({ startInstance }) => {
    const server = await startInstance({ rateLimitPerMinute: 1, trustedProxies: ['loopback'] });
    expect(await getStatuses(server, '/fx', ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  });

  test('does not rate-limit the health route', async ({ startInstance }) => {
    const server = await startInstance({ rateLimitPerMinute: 1 });
    expect(await getStatuses(server, '/health', ['192.0.2.1', '192.0.2.1'])).toEqual([200, 200]);
  });
});

test.for([
  { origin: 'https://app.example.com', expected: 'https://app.example.com' },
  { origin: 'https://other.example.com', expected: null },
])('a CORS preflight from $origin allows $expected', async ({ origin, expected }, { startInstance }) => {
  const server = await startInstance({ corsOrigins: ['https://app.example.com'] });
  const response = await fetch(`${server.url}/restore`, {
    method: 'OPTIONS',
    headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
  });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
});

test.for(['down', 'unresponsive'] as const)(
  'responds 503 while the database is %s, then recovers',
  async (mode, { schema, startInstance, onTestFinished }) => {
    const proxy = await startDatabaseProxy(schema.databaseUrl);
    onTestFinished(proxy.close);
    const server = await startInstance({ databaseUrl: proxy.databaseUrl });
    const { restoreCode } = (await server.postJson('/purchases', PURCHASE)).body;

    async function getRouteStatuses() {
      const responses = await Promise.all([
        server.sendRequest('/health'),
        server.sendRequest('/fx'),
        server.postJson('/purchases', PURCHASE),
        server.postJson('/restore', { restoreCode, email: PURCHASE.email }),
      ]);
      return responses.map(({ status }) => status);
    }

    proxy.setMode(mode);
    expect(await getRouteStatuses()).toEqual([503, 503, 503, 503]);
    proxy.setMode('up');
    expect(await getRouteStatuses()).toEqual([200, 200, 200, 200]);
  },
);

describe('shutdown', () => {
  test('finishes a purchase that is in progress', async ({ startInstance }) => {
    const isSettled = vi.fn(() => sleep(300, true));
    const server = await startInstance({ storeVerifier: { isSettled } });
    const response = server.postJson('/purchases', PURCHASE);
    await vi.waitFor(() => expect(isSettled).toHaveBeenCalled(), { timeout: 10_000 });

    await server.close();
    expect((await response).body.status).toBe('settled');
  });

  test('the production entry point exits with code 0 on SIGTERM', async ({ schema, onTestFinished }) => {
    const env = { ...process.env, DATABASE_URL: schema.databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' };
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env });
    onTestFinished(() => void child.kill('SIGKILL'));
    const [url] = /http:[/\d.:]+/.exec(String(await once(child.stdout, 'data')))!;
    await fetch(`${url}/health`);

    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
