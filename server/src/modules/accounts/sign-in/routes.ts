import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { sendSignInCode, verifySignInCode } from './service.ts';

export function registerSignInRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.requestCode, ({ body, reply }) =>
        sendSignInCode(dependencies, { email: body.email, ipAddress: reply.request.ip }, body.language ?? 'en')
    );

    registerRoute(app, apiRoutes.verifyCode, ({ body, reply }) =>
        verifySignInCode(dependencies, body, reply.request.ip)
    );

    registerRoute(app, apiRoutes.signOut, async ({ caller }) => {
        await dependencies.database.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    });
}
