import type { RouteDefinition, RouteResponse } from '@nookwell/contract';
import { createRequest, type RequestParts } from '../../dev/server/http-request.ts';

export interface TestResponse<Body = unknown> {
    status: number;
    headers: Headers;
    /** Parsed JSON; for a rejection, `{ code, message }`. */
    body: Body;
    text: string;
    bytes: Buffer;
}

type TestRequest<Route extends RouteDefinition> = RequestParts<Route> & { headers?: Record<string, string> };

/** Calls a running server over HTTP, as one session or as nobody. */
export function createTestClient(serverUrl: string, token?: string) {
    async function sendRequest(method: string, path: string, init: { body?: BodyInit; headers?: object } = {}) {
        const headers = { ...(token && { authorization: `Bearer ${token}` }), ...init.headers };
        const response = await fetch(serverUrl + path, { method, headers, body: init.body });
        const bytes = Buffer.from(await response.arrayBuffer());
        const text = bytes.toString();
        const isJson = response.headers.get('content-type')?.startsWith('application/json') && text !== '';
        const body = isJson ? JSON.parse(text) : undefined;
        return { status: response.status, headers: response.headers, body, text, bytes };
    }

    function requestRoute<Route extends RouteDefinition>(
        route: Route,
        testRequest: TestRequest<Route> = {}
    ): Promise<TestResponse<RouteResponse<Route>>> {
        const { method, path, headers, body } = createRequest(null, route, testRequest);
        return sendRequest(method, path, { body, headers: { ...headers, ...testRequest.headers } });
    }

    async function callApi<Route extends RouteDefinition>(route: Route, testRequest?: TestRequest<Route>) {
        const { status, body, text } = await requestRoute(route, testRequest);
        if (status >= 300) throw new Error(`${route.method} ${route.path} returned ${status}: ${text}`);
        return body;
    }

    return {
        token,
        /** Returns the response, whatever its status. */
        requestRoute,
        /** Returns the body, and throws unless the status is 2xx. */
        callApi,
        /** Sends a request that the contract cannot express. */
        sendRequest,
    };
}
