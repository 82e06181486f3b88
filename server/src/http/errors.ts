import type { ErrorCode } from '@nookwell/contract';

/** An expected rejection. The contract's `ERROR_STATUSES` is the catalogue of codes and their HTTP statuses. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly retryAfterSeconds?: number;

    constructor(
        code: ErrorCode,
        message = code.replaceAll('_', ' '),
        options: { retryAfterSeconds?: number; cause?: unknown } = {}
    ) {
        super(message, options);
        this.code = code;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}
