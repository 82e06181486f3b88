import { NetworkError } from '@shared/api/errors';

/** Mutation options that repeat a request once, in case only its response was lost. The route must be idempotent. */
export const RETRY_LOST_RESPONSE = {
    retry: (failureCount: number, error: Error) => failureCount === 0 && error instanceof NetworkError,
    retryDelay: 0,
};
