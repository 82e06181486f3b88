import type { ErrorBody, ErrorCode } from '@nookwell/contract';

/** An expected rejection. The contract's `ERROR_STATUSES` is the catalogue of codes and their HTTP statuses. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly reason?: ErrorBody['reason'];
    readonly retryAfterSeconds?: number;

    constructor(
        code: ErrorCode,
        message = code.replaceAll('_', ' '),
        options: { reason?: ErrorBody['reason']; retryAfterSeconds?: number; cause?: unknown } = {}
    ) {
        super(message, options);
        this.code = code;
        this.reason = options.reason;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}
