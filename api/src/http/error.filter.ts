import type { ErrorBody } from '@ebbwise/contracts';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';

import type { Config } from '../config/config';
import { ApiError, STATUS_BY_CODE } from './api-error';
import { describeError } from './describe-error';

/** Sends every failure as the contract's `ErrorBody`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  constructor(private readonly config: Config) {}

  catch(error: unknown, host: ArgumentsHost) {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, code, message } = this.toApiError(error);
    if (code === 'unavailable') {
      this.logger.error({
        event: 'request_failed',
        requestId: reply.request.id,
        ...describeError(error),
      });
    }
    // Fastify would close the socket, and a client that is still uploading would
    // see a network error instead of the refusal.
    if (code === 'request_too_large') void reply.removeHeader('connection');
    void reply.status(status).send({ code, message } satisfies ErrorBody);
  }

  private toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof HttpException) {
      return this.convertFrameworkError(error.getStatus(), error.message);
    }
    return new ApiError('unavailable', 'The request failed. Retry it later.');
  }

  private convertFrameworkError(status: number, message: string): ApiError {
    if (status === STATUS_BY_CODE.not_found) {
      return new ApiError('not_found', 'No such endpoint.');
    }
    if (status === STATUS_BY_CODE.request_too_large) {
      return new ApiError(
        'request_too_large',
        `The body exceeds the limit of ${this.config.MAX_BODY_BYTES} bytes.`,
      );
    }
    return status === STATUS_BY_CODE.rate_limited
      ? new ApiError('rate_limited', message)
      : new ApiError('invalid_request', message, status);
  }
}
