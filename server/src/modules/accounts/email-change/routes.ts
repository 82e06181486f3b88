import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getNetwork } from '../rate-limits/network.ts';
import { changeEmail, requestEmailChange } from './service.ts';

export function registerEmailChangeRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.requestEmailChange, ({ caller, body, reply }) =>
        requestEmailChange(dependencies, caller, { email: body.email, network: getNetwork(reply.request.ip) })
    );

    registerRoute(app, apiRoutes.changeEmail, ({ caller, body, reply }) =>
        changeEmail(dependencies, caller, { email: body.email, network: getNetwork(reply.request.ip) }, body.code)
    );
}
