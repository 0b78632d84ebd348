// `npm run dev` and `npm run dev:phone`: starts Expo, and the dev server too when DATABASE_URL is set.
// Arguments other than --phone are passed to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { loadEnvironment, readConfig } from '@/server/config';
import { exitWithError } from '@/server/errors';
import type { RunningServer } from '@/server/start';

import { startDevServer } from './server/start-dev-server';

const PHONE_FLAG = '--phone';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('No LAN address was found. Join a network, or set REACT_NATIVE_PACKAGER_HOSTNAME.');
  return address;
}

async function startServerIfConfigured(isForPhone: boolean): Promise<RunningServer | null> {
  const environment = loadEnvironment();
  if (!environment.DATABASE_URL) {
    console.log('Purchases and rate refresh are off. To turn them on, set DATABASE_URL in .env (see .env.example).');
    return null;
  }
  const config = readConfig({ LOG_LEVEL: 'warn', ...environment });
  const server = await startDevServer(config, isForPhone ? getLanAddress() : undefined);
  console.log(`The dev server is listening at ${server.url}.`);
  return server;
}

async function main(): Promise<void> {
  const cliArguments = process.argv.slice(2);
  const isForPhone = cliArguments.includes(PHONE_FLAG);
  const server = await startServerIfConfigured(isForPhone);

  const expoArguments = [
    ...(isForPhone ? ['--lan'] : ['--web', '--localhost']),
    ...cliArguments.filter((argument) => argument !== PHONE_FLAG),
  ];
  // Expo needs the terminal for its QR code and keyboard commands.
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', __dirname, ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: server?.url ?? '' },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await server?.close();
  process.exitCode = expo.exitCode ?? 0;
}

main().catch(exitWithError);
