import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { deleteAccount, deleteOwnData, deleteRemovedPersonData } from './deletion.ts';
import { collectPersonalData } from './download.ts';

export function registerPersonalDataRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.downloadMyData, async ({ caller, reply }) => {
        const personalData = await collectPersonalData(dependencies.database, caller, dependencies.clock.now());
        reply.header('content-disposition', 'attachment; filename="nookwell-data.json"');
        return Buffer.from(JSON.stringify(personalData, null, 2));
    });

    registerRoute(app, apiRoutes.deleteMyData, ({ caller }) => deleteOwnData(dependencies, caller));

    registerRoute(app, apiRoutes.deleteAccount, ({ caller }) => deleteAccount(dependencies, caller));

    registerRoute(app, apiRoutes.deletePersonData, ({ caller, params }) =>
        deleteRemovedPersonData(dependencies, caller, params.id)
    );
}
