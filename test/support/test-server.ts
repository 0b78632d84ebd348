import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { localStoreVerifier } from '@/dev/stand-ins/store-verifier';
import type { ServerOptions } from '@/server/app';
import { loadEnvironment, readConfig } from '@/server/config';
import { startServer } from '@/server/start';

export const DATABASE_URL = loadEnvironment().DATABASE_URL ?? '';
export const SKIP_REASON = 'Database tests were skipped: DATABASE_URL is not set.';

if (!DATABASE_URL && process.env.CI) throw new Error('DATABASE_URL must be set when CI is set.');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free loopback port, with the verifier stand-in. */
export async function startTestServer(databaseUrl: string, overrides: Partial<ServerOptions> = {}) {
  const logLines: string[] = [];
  const server = await startServer({
    ...readConfig({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'debug' }),
    storeVerifier: localStoreVerifier,
    logStream: { write: (line) => logLines.push(line) },
    ...overrides,
  });

  async function sendRequest(path: string, options?: RequestInit) {
    const response = await fetch(server.url + path, options);
    return { status: response.status, body: await response.json() };
  }

  function postJson(path: string, body: object | string) {
    return sendRequest(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  return { ...server, logLines, sendRequest, postJson };
}

/** Runs an operator's npm script. Resolves to its output, and rejects with its stderr in the message. */
export async function runOperatorCommand(databaseUrl: string, script: string, argument: string): Promise<string> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return (await promisify(execFile)('npm', ['run', '--silent', script, '--', argument], { env })).stdout;
}
