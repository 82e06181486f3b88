import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { getSignalEntry } from './entry-queries.ts';
import { listSignals } from './queries.ts';
import { recordContact } from './service.ts';

export function registerSignalRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database, clock } = dependencies;

    async function openEntry(caller: MemberCaller, userId: string) {
        const entry = await getSignalEntry(database, caller, userId, clock.now());
        await recordView(dependencies, caller, 'signals', [userId]);
        return entry;
    }

    registerRoute(app, apiRoutes.listSignals, ({ caller, query }) => listSignals(database, caller, query));

    registerRoute(app, apiRoutes.getSignalEntry, ({ caller, params }) => openEntry(caller, params.id));

    registerRoute(app, apiRoutes.recordContact, async ({ caller, params, body, reply }) => {
        const { isRepeat } = await recordContact(dependencies, caller, params.id, body);
        if (isRepeat) reply.code(200);
        return openEntry(caller, params.id);
    });
}
