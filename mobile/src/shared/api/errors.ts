import { errorBodySchema, type ErrorBody, type ErrorCode, type RouteDefinition } from '@nookwell/contract';
import type { AxiosResponse } from 'axios';

/** The API responded with an error body. */
export class ApiError extends Error {
    override name = 'ApiError';

    constructor(
        readonly status: number,
        readonly code: ErrorCode,
        message: string = code,
        readonly retryAfterSeconds: number | null = null,
        readonly reason?: ErrorBody['reason'],
        readonly rowNumber?: number
    ) {
        super(message);
    }
}

/** The request failed or timed out, or its response did not come from the API, such as a proxy's error page. */
export class NetworkError extends Error {
    override name = 'NetworkError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
    return error instanceof ApiError && codes.includes(error.code);
}

function parseBinaryJson(data: ArrayBuffer): unknown {
    try {
        return JSON.parse(new TextDecoder().decode(data));
    } catch {
        return undefined;
    }
}

export function createResponseError(route: RouteDefinition, response: AxiosResponse): ApiError | NetworkError {
    const body = errorBodySchema.safeParse(route.fileType ? parseBinaryJson(response.data) : response.data).data;
    if (!body)
        return new NetworkError(`${route.method} ${route.path} returned ${response.status} without an error body`);
    const retryAfterSeconds = Number(response.headers['retry-after']) || null;
    return new ApiError(response.status, body.code, body.message, retryAfterSeconds, body.reason, body.rowNumber);
}
