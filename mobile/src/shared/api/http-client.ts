import type { RouteDefinition, RouteRequest, RouteResponse } from '@nookwell/contract';
import { create as createAxios, type AxiosRequestConfig } from 'axios';

import { getSessionToken, reportTokenRejection } from './authentication';
import { entityTags, getEntityTag } from './entity-tags';
import { createResponseError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
/** The timeout covers the whole transfer, and an export or an invite import can be several megabytes. */
const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/** `RouteRequest`, with `query` optional when all of its fields are. */
type ApiRequest<Route extends RouteDefinition> =
    RouteRequest<Route> extends { query: infer Query }
        ? object extends Query
            ? Omit<RouteRequest<Route>, 'query'> & { query?: Query }
            : RouteRequest<Route>
        : RouteRequest<Route>;

/** The request argument may be omitted when the route requires no part of it. */
export type ApiArguments<Route extends RouteDefinition, Options> =
    object extends ApiRequest<Route>
        ? [request?: ApiRequest<Route>, options?: Options]
        : [request: ApiRequest<Route>, options?: Options];

export interface UntypedRequest {
    params?: Record<string, string>;
    query?: Record<string, unknown>;
    body?: unknown;
}

interface CallOptions {
    signal?: AbortSignal;
    /** Replaces the session's token. */
    token?: string;
    /** An earlier result of the same request, which is returned if the API reports no change. */
    cachedBody?: unknown;
}

export const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true });

function isNotModified({ status }: { status: number }, { cachedBody }: CallOptions): boolean {
    return status === 304 && getEntityTag(cachedBody) !== undefined;
}

async function sendRequest(route: RouteDefinition, request: UntypedRequest, options: CallOptions) {
    const token = route.requiredRole === 'anonymous' ? null : (options.token ?? getSessionToken());
    const config: AxiosRequestConfig = {
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(request.params?.[name] ?? '')),
        params: request.query,
        // axios sends the whole buffer behind a typed array, so a view is copied first.
        data: request.body instanceof Uint8Array ? request.body.slice().buffer : request.body,
        headers: {
            Authorization: token ? `Bearer ${token}` : undefined,
            'If-None-Match': getEntityTag(options.cachedBody),
            // false stops axios from adding a form content type to a request without a body.
            'Content-Type': request.body === undefined ? false : (route.bodyType ?? 'application/json'),
        },
        responseType: route.fileType ? 'arraybuffer' : 'json',
        timeout: route.fileType || route.bodyType ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        signal: options.signal,
    };

    // The axios error is not rethrown, because it holds the token and the request body.
    const response = await httpClient.request(config).catch((error: Error) => {
        throw new NetworkError(`${route.method} ${route.path} failed: ${error.message}`);
    });
    if ((response.status >= 200 && response.status < 300) || isNotModified(response, options)) return response;

    const error = createResponseError(route, response);
    if (token) reportTokenRejection(token, error);
    throw error;
}

/** `callApi` for a route that is known only at run time. */
export async function callRoute(route: RouteDefinition, request: UntypedRequest, options: CallOptions = {}) {
    const response = await sendRequest(route, request, options);
    if (isNotModified(response, options)) return options.cachedBody;
    if (!route.response && response.status === route.status) return undefined;

    const result = route.response?.safeParse(response.data);
    if (!result?.success) throw new NetworkError(`${route.method} ${route.path} returned an unexpected response`);
    if (response.headers.etag) entityTags.set(result.data as object, response.headers.etag);
    return result.data;
}

/** Resolves to the validated response. Rejects with `ApiError` or `NetworkError`. */
export function callApi<Route extends RouteDefinition>(
    route: Route,
    ...[request, options]: ApiArguments<Route, CallOptions>
): Promise<RouteResponse<Route>> {
    return callRoute(route, (request ?? {}) as UntypedRequest, options) as Promise<RouteResponse<Route>>;
}

export async function downloadFile<Route extends RouteDefinition & { fileType: string }>(
    route: Route,
    ...[request, options]: ApiArguments<Route, CallOptions>
): Promise<Uint8Array> {
    const response = await sendRequest(route, (request ?? {}) as UntypedRequest, options ?? {});
    const contentType = String(response.headers['content-type']);
    if (!contentType.startsWith(route.fileType)) {
        throw new NetworkError(`${route.path} returned content type ${contentType}, expected ${route.fileType}`);
    }
    return new Uint8Array(response.data);
}
