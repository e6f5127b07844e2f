import { Logger } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';

const logger = new Logger('Http');

export function registerRequestHooks(server: FastifyInstance) {
  server.addHook('onRequest', (request, reply, done) => {
    void reply.headers({
      'x-request-id': request.id,
      'cache-control': 'no-store',
    });
    done();
  });

  server.addHook('onResponse', (request, reply, done) => {
    logger.log({
      event: 'request',
      requestId: request.id,
      method: request.method,
      // The route pattern, because the URL holds ids and the query string.
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}
