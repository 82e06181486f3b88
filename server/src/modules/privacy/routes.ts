import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { exportPersonData } from './access-request.ts';
import { deleteAccount, deleteOwnData, deleteRemovedPersonData } from './deletion.ts';
import { collectPersonalData } from './download.ts';

function createJsonFile(reply: FastifyReply, fileName: string, content: object): Buffer {
    reply.header('content-disposition', `attachment; filename="${fileName}"`);
    return Buffer.from(JSON.stringify(content, null, 2));
}

export function registerPersonalDataRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    registerRoute(app, apiRoutes.downloadMyData, async ({ caller, reply }) => {
        const personalData = await collectPersonalData(dependencies.database, caller, dependencies.clock.now());
        return createJsonFile(reply, 'nookwell-data.json', personalData);
    });

    registerRoute(app, apiRoutes.exportPersonData, async ({ caller, params, reply }) => {
        const personData = await exportPersonData(dependencies, caller, params.id);
        return createJsonFile(reply, 'nookwell-access-request.json', personData);
    });

    registerRoute(app, apiRoutes.deleteMyData, ({ caller }) => deleteOwnData(dependencies, caller));

    registerRoute(app, apiRoutes.deleteAccount, ({ caller }) => deleteAccount(dependencies, caller));

    registerRoute(app, apiRoutes.deletePersonData, ({ caller, params }) =>
        deleteRemovedPersonData(dependencies, caller, params.id)
    );
}
