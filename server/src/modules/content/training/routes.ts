import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../dependencies.ts';
import { registerRoute } from '../../../http/register-route.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { getUser } from '../../accounts/members/queries.ts';
import { getTrainingItem, listTraining } from './queries.ts';
import { createTrainingItem, deleteTrainingItem, setTrainingCompletion, updateTrainingItem } from './service.ts';

export function registerTrainingRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
    const { database } = dependencies;

    registerRoute(app, apiRoutes.listTraining, async ({ caller }) => ({
        items: await listTraining(database, caller.orgId, caller.userId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.listPersonTraining, async ({ caller, params }) => {
        const person = await getUser(database, caller, params.id);
        await recordView(dependencies, caller, 'training', [person.id]);
        const items = await listTraining(database, caller.orgId, person.id, { includeDeleted: true });
        return { items, nextCursor: null };
    });

    registerRoute(app, apiRoutes.getTrainingItem, ({ caller, params }) =>
        getTrainingItem(database, caller.orgId, params.id)
    );

    registerRoute(app, apiRoutes.createTrainingItem, async ({ caller, body, reply }) => {
        const { item, isRepeat } = await createTrainingItem(dependencies, caller, body);
        if (isRepeat) reply.code(200);
        return item;
    });

    registerRoute(app, apiRoutes.updateTrainingItem, ({ caller, params, body }) =>
        updateTrainingItem(dependencies, caller, params.id, body)
    );

    registerRoute(app, apiRoutes.deleteTrainingItem, ({ caller, params }) =>
        deleteTrainingItem(dependencies, caller, params.id)
    );

    registerRoute(app, apiRoutes.setTrainingCompletion, ({ caller, params, body }) =>
        setTrainingCompletion(dependencies, caller, params.id, body)
    );
}
