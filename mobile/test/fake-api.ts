import { apiRoutes, ERROR_STATUSES, type ErrorCode, type RouteDefinition, type RouteName } from '@nookwell/contract';
import { ApiError } from '@shared/api/errors';
import { httpClient, type UntypedRequest } from '@shared/api/http-client';
import type { InternalAxiosRequestConfig } from 'axios';

/** A response body, an error to respond with, or a function of the request that returns either. */
export type FakeResponses = Partial<Record<RouteName, unknown>>;

/** A response that does not come from the API, such as a proxy's page. */
export class RawResponse {
    constructor(
        readonly status: number,
        readonly data: unknown
    ) {}
}

export const createApiError = (code: ErrorCode) => new ApiError(ERROR_STATUSES[code], code);
export const createPage = (items: unknown[], nextCursor: string | null = null) => ({ items, nextCursor });
export const neverRespond = () => new Promise(() => undefined);

function matchRoute({ method, url = '' }: InternalAxiosRequestConfig) {
    const matches = (Object.entries(apiRoutes) as [RouteName, RouteDefinition][]).flatMap(([name, route]) => {
        const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
        return match && route.method === method?.toUpperCase() ? [{ name, route, params: { ...match.groups } }] : [];
    });
    // A static path such as /assessments/current takes precedence over /assessments/:id.
    return matches.find(({ route }) => !route.params) ?? matches[0]!;
}

/** Replaces the transport of the real HTTP client. A route without a response fails as if there were no network. */
export function installFakeApi(initialResponses: FakeResponses = {}) {
    const responses = { ...initialResponses };
    const requests: (UntypedRequest & { name: RouteName; token?: string })[] = [];

    httpClient.defaults.adapter = async config => {
        const { name, route, params } = matchRoute(config);
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const token = config.headers.Authorization?.toString().replace('Bearer ', '');
        const request = { name, params, query: config.params ?? {}, body, token };
        requests.push(request);
        if (!(name in responses)) throw new Error(`No fake response for ${name}`);

        const response = responses[name];
        const result = await (typeof response === 'function' ? response(request) : response);
        const createResponse = (status: number, data: unknown) => ({
            status,
            data,
            config,
            statusText: '',
            headers: { 'content-type': route.fileType ?? 'application/json' },
        });

        if (result instanceof ApiError) {
            const errorBody = { code: result.code, message: result.message };
            return createResponse(result.status, route.fileType ? Buffer.from(JSON.stringify(errorBody)) : errorBody);
        }
        if (result instanceof RawResponse) return createResponse(result.status, result.data);
        if (result instanceof Error) throw result;

        const issues = route.response?.safeParse(result).error;
        if (issues) console.error(`The fake response for ${name} does not match its schema: ${issues.message}`);
        return createResponse(route.status, result);
    };

    return {
        setResponses: (changes: FakeResponses) => void Object.assign(responses, changes),
        getRequests: (name: RouteName) => requests.filter(request => request.name === name),
    };
}
