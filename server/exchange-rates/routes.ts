import type { FastifyInstance } from 'fastify';

import type { Database } from '../database';
import { getLatestRates } from './repository';

const CACHE_SECONDS = 300;

export function addExchangeRateRoutes(app: FastifyInstance, database: Database): void {
  app.get('/fx', async (_request, reply) => {
    const rateSet = await getLatestRates(database);
    return reply.header('Cache-Control', `public, max-age=${CACHE_SECONDS}`).send(rateSet);
  });
}
