import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { chainStoresSchema } from '../../domain/sellers/chainStoresSchema.js';
import { ApiError } from '../core/errors.js';

export default async function registerSellerRoutes(app) {
  app.get(
    '/chain-stores',
    {
      config: { isPublic: true, rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: { summary: 'Download the branches of the main chains', response: { 200: chainStoresSchema } },
    },
    async (request, reply) => {
      const directory = await app.db.queryRow('select chain_stores_gzip from seller_directory');
      if (!directory) throw new ApiError(404, 'NOT_FOUND', 'the tax registry has not been imported yet');

      reply.type('application/json; charset=utf-8');
      reply.headers({ 'cache-control': 'public, max-age=86400', vary: 'accept-encoding' });
      if (!request.headers['accept-encoding']?.includes('gzip')) return promisify(gunzip)(directory.chainStoresGzip);
      reply.header('content-encoding', 'gzip');
      return directory.chainStoresGzip;
    },
  );
}
