import type { RouteDefinition, RouteRequest } from '@nookwell/contract';

export type RequestParts<Route extends RouteDefinition> = Partial<RouteRequest<Route>> & {
    /** The body of a route that takes a file. */
    bytes?: string | Buffer<ArrayBuffer>;
};

export interface HttpRequest {
    method: RouteDefinition['method'];
    path: string;
    headers: Record<string, string>;
    body?: string | Buffer<ArrayBuffer>;
}

function createPath(route: RouteDefinition, params: Record<string, string> = {}, query: object = {}): string {
    const path = route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    return search.size > 0 ? `${path}?${search}` : path;
}

/** Builds the HTTP request of one entry of `apiRoutes`, for the seed, the tests and the benchmarks. */
export function createRequest<Route extends RouteDefinition>(
    token: string | null,
    route: Route,
    parts: RequestParts<Route> = {}
): HttpRequest {
    const { params, query, body } = parts as { params?: Record<string, string>; query?: object; body?: unknown };
    const payload = parts.bytes ?? JSON.stringify(body);
    return {
        method: route.method,
        path: createPath(route, params, query),
        headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(payload !== undefined && { 'content-type': route.bodyType ?? 'application/json' }),
        },
        body: payload,
    };
}
