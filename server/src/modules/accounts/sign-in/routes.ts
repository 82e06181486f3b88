import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { createFairQueue } from '../../../http/fair-queue.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { getNetwork } from '../rate-limits/network.ts';
import { createCodeMailer } from './code-mailer.ts';
import { requestSignInCode } from './request-code.ts';
import { signOut } from './sessions.ts';
import { verifySignInCode } from './verify-code.ts';

// Anyone can call these routes, so they wait in memory and leave the rest of the pool to members.
const MAX_CONNECTION_COUNT = 2;

export function registerSignInRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const runTask = createFairQueue({ concurrency: MAX_CONNECTION_COUNT });
    const codeMailer = createCodeMailer(dependencies);

    registerRoute(app, apiRoutes.requestCode, ({ body, reply }) => {
        const client = { email: body.email, network: getNetwork(reply.request.ip) };
        return requestSignInCode({ ...dependencies, codeMailer, runTask }, client, body.language ?? 'en');
    });

    registerRoute(app, apiRoutes.verifyCode, ({ body, reply }) => {
        const network = getNetwork(reply.request.ip);
        return runTask(network, () => verifySignInCode(dependencies, body, network));
    });

    registerRoute(app, apiRoutes.signOut, ({ caller }) => signOut(dependencies, caller.sessionId));
}
