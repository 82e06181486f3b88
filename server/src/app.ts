import { fastify, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerDependencies } from './dependencies.ts';
import { registerAuthorisation } from './http/authorisation.ts';
import { createErrorHandler, handleClientError } from './http/error-handler.ts';
import { ApiError } from './http/errors.ts';
import { registerOpenApi } from './http/openapi.ts';
import { compileSerializer, compileValidator } from './http/validation.ts';
import { routeModules } from './modules/index.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

export interface AppOptions {
    /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
    trustedProxies?: string[];
    /** Registers an entry point's own plugins and hooks, before those of the API. */
    configureApp?: (app: FastifyInstance) => Promise<void>;
}

// @fastify/helmet rebuilds this middleware for every request. The omitted headers concern only HTML documents.
const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
});

export async function createApp(dependencies: ServerDependencies, options: AppOptions): Promise<FastifyInstance> {
    const handleError = createErrorHandler(dependencies.logger);
    // Fastify's own logger stays off: its lines quote URLs and error messages.
    const app = fastify({
        trustProxy: options.trustedProxies,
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

    app.addHook('onRequest', (request, reply, done) => {
        reply.header('cache-control', 'no-store');
        setSecurityHeaders(request.raw, reply.raw, () => done());
    });
    registerAuthorisation(app, dependencies);
    await registerOpenApi(app);
    for (const registerRoutes of routeModules) registerRoutes(app, dependencies);
    return app;
}
