import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import type { ServerDependencies } from './dependencies.ts';
import { registerAuthorisation } from './http/authorisation.ts';
import { createErrorHandler, handleClientError } from './http/error-handler.ts';
import { ApiError } from './http/errors.ts';
import { registerHealthRoute } from './http/health.ts';
import { registerOpenApi } from './http/openapi.ts';
import { compileSerializer, compileValidator } from './http/validation.ts';
import * as routeModules from './modules/routes.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

export interface AppOptions {
    /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted; by default loopback. */
    trustedProxies?: string[];
    /** Registers an entry point's own plugins and hooks, before those of the API. */
    configureApp?: (app: FastifyInstance) => Promise<void>;
}

export async function createApp(dependencies: ServerDependencies, options: AppOptions): Promise<FastifyInstance> {
    const handleError = createErrorHandler(dependencies.logger);
    // Fastify's own logger stays off: its lines quote URLs and error messages.
    const app = fastify({
        trustProxy: options.trustedProxies ?? 'loopback',
        requestTimeout: REQUEST_TIMEOUT_MS,
        connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
        // A HEAD request would run an export, and record it, without delivering it.
        exposeHeadRoutes: false,
        frameworkErrors: handleError,
        clientErrorHandler: handleClientError,
        return503OnClosing: false,
    });
    app.decorate('logger', dependencies.logger);
    app.removeContentTypeParser('text/plain');
    app.setValidatorCompiler(compileValidator);
    app.setSerializerCompiler(compileSerializer);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(() => {
        throw new ApiError('not_found', 'no route has this method and path');
    });
    await options.configureApp?.(app);

    await app.register(helmet, {
        contentSecurityPolicy: {
            useDefaults: false,
            directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
        },
        // These protect browser sessions, which the API has none of, and would be a third of an unchanged response.
        crossOriginOpenerPolicy: false,
        crossOriginResourcePolicy: false,
        originAgentCluster: false,
        xDnsPrefetchControl: false,
        xDownloadOptions: false,
        xFrameOptions: false,
        xPermittedCrossDomainPolicies: false,
        xXssProtection: false,
    });
    await app.register(etag, { weak: true });
    // A compressed request could unpack to more than its limit.
    await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    app.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
    });
    registerAuthorisation(app, dependencies);
    await registerOpenApi(app);
    registerHealthRoute(app, dependencies);
    for (const registerRoutes of Object.values(routeModules)) registerRoutes(app, dependencies);
    return app;
}
