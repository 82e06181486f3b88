import { Readable } from 'node:stream';
import {
    MAX_INVITE_IMPORT_BYTES,
    type ParsedRouteRequest,
    type RouteDefinition,
    type RouteResponse,
} from '@nookwell/contract';
import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import type { Logger } from 'pino';
import type { Caller } from './caller.ts';
import { createUploadLimit } from './upload-limit.ts';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const EMPTY_BODY = Buffer.alloc(0);

type RouteContext<Route extends RouteDefinition> = ParsedRouteRequest<Route> &
    (Route extends { bodyType: string } ? { body: Buffer } : unknown) & {
        caller: Caller<Route['requiredRole']>;
        reply: FastifyReply;
    };

type RouteHandler<Route extends RouteDefinition> = (
    context: RouteContext<Route>
) => Promise<Route extends { fileType: string } ? Buffer | Readable : RouteResponse<Route>>;

function createRouteSchema({ summary, params, query, body, status, response }: RouteDefinition): FastifySchema {
    return {
        summary,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(response && { response: status === 201 ? { 200: response, 201: response } : { [status]: response } }),
    };
}

function addRoute<Route extends RouteDefinition>(app: FastifyInstance, route: Route, handle: RouteHandler<Route>) {
    app.route({
        method: route.method,
        url: route.path,
        config: { requiredRole: route.requiredRole, requiredScope: route.requiredScope, bodyType: route.bodyType },
        schema: createRouteSchema(route),
        bodyLimit: route.bodyType ? MAX_INVITE_IMPORT_BYTES : MAX_JSON_BODY_BYTES,
        onRequest: route.bodyType ? createUploadLimit(MAX_JSON_BODY_BYTES) : [],
        async handler({ caller, params, query, body = EMPTY_BODY }, reply) {
            reply.code(route.status);
            if (route.fileType) reply.type(route.fileType);
            const result: unknown = await handle({ caller, params, query, body, reply } as RouteContext<Route>);
            if (result instanceof Readable) {
                result.on('error', error =>
                    app.getDecorator<Logger>('logger').error({ error, route: route.path }, 'Download failed')
                );
            }
            return result;
        },
    });
}

/**
 * Serves one entry of `apiRoutes`. The handler receives the validated request and returns the response body.
 * It can call `reply.code(200)` for a repeated create, and `reply.header` for a file.
 */
export function registerRoute<Route extends RouteDefinition>(
    app: FastifyInstance,
    route: Route,
    handle: RouteHandler<Route>
): void {
    const { bodyType, otherBodyTypes = [] } = route;
    if (!bodyType) return addRoute(app, route, handle);

    // A plugin scope keeps the parser from the other routes.
    void app.register(async scope => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser([bodyType, ...otherBodyTypes], { parseAs: 'buffer' }, (_request, bytes, done) =>
            done(null, bytes)
        );
        addRoute(scope, route, handle);
    });
}
