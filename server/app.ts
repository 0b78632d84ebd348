import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { ZodError } from 'zod/v3';

import type { ServerConfig } from './config';
import { connectDatabase } from './database';
import { describeError, describeValidationError } from './errors';
import { addExchangeRateRoutes } from './exchange-rates/routes';
import { addPurchaseRoutes } from './purchases/routes';
import type { StoreVerifier } from './purchases/store-verifier';

const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10_000;

export interface ServerOptions extends ServerConfig {
  /** Without one, new purchases are refused. */
  storeVerifier?: StoreVerifier;
  /** Defaults to stdout. */
  logStream?: { write(line: string): void };
}

function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ZodError) return reply.code(400).send({ error: describeValidationError(error) });
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error(describeError(error));
  return reply.code(statusCode).send({ error: statusCode === 500 ? 'Internal server error' : error.message });
}

export async function buildApp(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    logger: {
      level: options.logLevel,
      stream: options.logStream,
      // The route is logged instead of the URL, where a client could put an email or a code.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
  });
  const database = connectDatabase(options.databaseUrl, (error) =>
    app.log.warn(`An idle database connection failed: ${describeError(error)}`),
  );
  app.addHook('onClose', () => database.close());
  // A keep-alive connection that was busy when shutdown began would otherwise delay it until its idle timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('Connection', 'close');
  });

  await app.register(cors, { origin: options.corsOrigins, methods: ['GET', 'POST'] });
  await app.register(rateLimit, { max: options.rateLimitPerMinute, timeWindow: '1 minute' });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'Route not found' }));

  app.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
  addPurchaseRoutes(app, database, options.storeVerifier);
  addExchangeRateRoutes(app, database);
  return app;
}
