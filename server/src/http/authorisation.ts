import { apiRoutes, type RequiredRole, type RequiredScope } from '@nookwell/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { createKeyedMutex } from '../keyed-mutex.ts';
import { createSessionLookup } from '../modules/accounts/sign-in/session-lookup.ts';
import { assertAccess } from './assert-access.ts';
import type { VerifiedCaller } from './caller.ts';
import { ApiError } from './errors.ts';

declare module 'fastify' {
    interface FastifyContextConfig {
        requiredRole?: RequiredRole;
        requiredScope?: RequiredScope;
        bodyType?: string;
    }
    interface FastifyRequest {
        caller: VerifiedCaller | null;
    }
}

function getBearerToken(request: FastifyRequest): string {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('session_expired', 'the Authorization header must be "Bearer <token>"');
    return token;
}

/** Looks sessions up on the support pool, where each token occupies at most one connection. */
function createSupportSessionLookup(dependencies: ServerDependencies) {
    const getCaller = createSessionLookup({ ...dependencies, database: dependencies.supportDatabase });
    const runExclusively = createKeyedMutex();
    return (token: string) => runExclusively(token, () => getCaller(token));
}

/** Enforces `requiredRole` and `requiredScope` on every route registered afterwards, before its body is read. */
export function registerAuthorisation(app: FastifyInstance, dependencies: ServerDependencies): void {
    const getDefaultCaller = createSessionLookup(dependencies);
    const getSupportCaller = createSupportSessionLookup(dependencies);
    const supportRoute = apiRoutes.createSupportRequest;
    app.decorateRequest('caller', null);

    app.addHook('onRoute', route => {
        const { requiredRole, requiredScope } = route.config ?? {};
        if (!requiredRole) throw new Error(`route ${route.method} ${route.url} declares no requiredRole`);
        if (requiredRole === 'anonymous') return;

        const isSupportRoute = route.method === supportRoute.method && route.url === supportRoute.path;
        const getCaller = isSupportRoute ? getSupportCaller : getDefaultCaller;
        const authoriseRequest = async (request: FastifyRequest) => {
            const caller = await getCaller(getBearerToken(request));
            if (requiredRole !== 'verified') assertAccess(caller, requiredRole, requiredScope);
            request.caller = caller;
        };
        route.onRequest = [authoriseRequest, ...[route.onRequest ?? []].flat()];
    });
}
