import type { ErrorBody, ErrorCode } from '@nookwell/contract';

/** An expected rejection. The contract's `ERROR_STATUSES` is the catalogue of codes and their HTTP statuses. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly reason?: ErrorBody['reason'];
    readonly rowNumber?: number;
    readonly retryAfterSeconds?: number;

    constructor(
        code: ErrorCode,
        message = code.replaceAll('_', ' '),
        options: Pick<ErrorBody, 'reason' | 'rowNumber'> & { retryAfterSeconds?: number; cause?: unknown } = {}
    ) {
        super(message, options);
        this.code = code;
        this.reason = options.reason;
        this.rowNumber = options.rowNumber;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}
