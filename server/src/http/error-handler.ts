import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ERROR_STATUSES, type ErrorBody } from '@nookwell/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { isDatabaseUnavailable, isDataException, isForeignKeyViolation } from '../database/errors.ts';
import { ApiError } from './errors.ts';

const DATABASE_RETRY_AFTER_SECONDS = 5;

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
    if (error instanceof ApiError) return error;
    if (error.statusCode === 413) {
        return new ApiError('payload_too_large', `body must not exceed ${request.routeOptions.bodyLimit} bytes`);
    }
    if (error.statusCode === 415) {
        const mediaType = request.routeOptions.config.bodyType ?? 'application/json';
        return new ApiError('unsupported_media_type', `Content-Type must be ${mediaType}`);
    }
    if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('invalid_request', error.message);
    if (isDataException(error)) return new ApiError('invalid_request', 'a value is out of range or not valid text');
    if (isForeignKeyViolation(error)) return new ApiError('not_found', 'a referenced record has been deleted');
    if (isDatabaseUnavailable(error)) {
        return new ApiError('service_unavailable', 'the database is unavailable', {
            retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
            cause: error,
        });
    }
    return new ApiError('internal_error', 'the request failed unexpectedly', { cause: error });
}

/** Answers every failure as `{ code, message }`. Logs the route's pattern, since a URL can hold a search term. */
export function createErrorHandler(logger: Logger) {
    return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
        const { code, message, reason, rowNumber, retryAfterSeconds, cause } = convertError(error, request);
        const status = ERROR_STATUSES[code];
        if (status >= 500) {
            logger.error({ error: cause, method: request.method, route: request.routeOptions.url }, 'Request failed');
        }
        if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
        reply.removeHeader('content-disposition');
        reply.code(status).type('application/json').send(JSON.stringify({ code, message, reason, rowNumber }));
    };
}

/** Handles the failures of Node's HTTP parser, which have no request object. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
    const errorBody: ErrorBody =
        error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
            ? { code: 'request_timeout', message: 'the request was not received in time' }
            : { code: 'invalid_request', message: `the request is not valid HTTP (${error.code})` };
    const status = ERROR_STATUSES[errorBody.code];
    const body = JSON.stringify(errorBody);
    const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
    if (socket.writable) socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
    socket.destroy();
}
