import { randomUUID } from 'node:crypto';

import helmet from '@fastify/helmet';
import {
  type LoggerService,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { z } from 'zod';

import { AppModule } from './app.module';
import type { Config } from './config/config';
import { ApiError } from './http/api-error';
import { ErrorFilter } from './http/error.filter';
import { registerRequestHooks } from './http/request-hooks';

const REQUEST_TIMEOUT_MS = 30_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const MAX_REPORTED_ISSUES = 5;

export async function createApp(config: Config, logger: LoggerService) {
  const adapter = new FastifyAdapter({
    bodyLimit: config.MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    genReqId: () => randomUUID(),
  });
  registerRequestHooks(adapter.getInstance());

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config),
    adapter,
    { logger, abortOnError: false },
  );
  await app.register(helmet);
  // Any origin is safe: requests are authorized by bearer tokens, never cookies.
  app.enableCors({
    methods: ['GET', 'POST', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.useGlobalFilters(new ErrorFilter(config));
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) =>
        new ApiError(
          'invalid_request',
          z.prettifyError({ issues: issues.slice(0, MAX_REPORTED_ISSUES) }),
        ),
    }),
  );
  return app.enableShutdownHooks();
}
