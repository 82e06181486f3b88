import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { recordAccess } from '../access-history/record-access.ts';
import { getMember, lockUser, resolveInputTime } from '../assessments/users.ts';
import { findIdByLocalId, runContentEdit } from '../questions/content-edit.ts';
import { unlinkTrainingItem } from '../questions/queries.ts';
import { deleteCompletion, getTrainingItem, insertCompletion, insertTrainingItems, listTraining } from './queries.ts';

/** An input has one of the two fields; the other is cleared. */
const EMPTY_CONTENT = { videoUrl: null, markdown: null };

export function registerTrainingRoutes(app: FastifyInstance, { database, clock }: ServerDependencies): void {
    registerRoute(app, apiRoutes.listTraining, async ({ caller }) => ({
        items: await listTraining(database, caller.orgId, caller.userId),
        nextCursor: null,
    }));

    registerRoute(app, apiRoutes.listPersonTraining, async ({ caller, params }) => {
        await getMember(database, caller.orgId, params.id);
        await recordAccess(database, {
            caller,
            subjectIds: [params.id],
            recordType: 'training',
            accessType: 'opened',
            createdAt: clock.now().toISOString(),
        });
        return { items: await listTraining(database, caller.orgId, params.id), nextCursor: null };
    });

    registerRoute(app, apiRoutes.getTrainingItem, ({ caller, params }) =>
        getTrainingItem(database, caller.orgId, params.id)
    );

    registerRoute(app, apiRoutes.createTrainingItem, ({ caller, body, reply }) =>
        runContentEdit(database, caller, async transaction => {
            const storedId = await findIdByLocalId(transaction, 'trainingItems', caller.orgId, body.localId);
            if (storedId) {
                reply.code(200);
                return getTrainingItem(transaction, caller.orgId, storedId);
            }

            const item = { id: randomUUID(), ...EMPTY_CONTENT, ...body };
            await insertTrainingItems(transaction, caller.orgId, [item]);
            return { ...item, orgId: caller.orgId };
        })
    );

    registerRoute(app, apiRoutes.updateTrainingItem, ({ caller, params, body }) =>
        runContentEdit(database, caller, async transaction => {
            const { id, orgId } = await getTrainingItem(transaction, caller.orgId, params.id);
            const fields = { ...EMPTY_CONTENT, ...body };
            await transaction.updateTable('trainingItems').set(fields).where('id', '=', id).execute();
            return { id, orgId, ...fields };
        })
    );

    registerRoute(app, apiRoutes.deleteTrainingItem, ({ caller, params }) =>
        runContentEdit(database, caller, async transaction => {
            const { id, orgId } = await getTrainingItem(transaction, caller.orgId, params.id);
            await unlinkTrainingItem(transaction, orgId, id);
            await transaction.deleteFrom('trainingItems').where('id', '=', id).execute();
        })
    );

    registerRoute(app, apiRoutes.setTrainingCompletion, ({ caller: { orgId, userId }, params, body }) =>
        database.transaction().execute(async transaction => {
            const user = await lockUser(transaction, orgId, userId);
            const { id: trainingId } = await getTrainingItem(transaction, orgId, params.id);
            const completion = { userId, trainingId, completedAt: resolveInputTime(body.createdAt, user, clock.now()) };
            if (body.isCompleted)
                return { ...completion, completedAt: await insertCompletion(transaction, completion) };
            await deleteCompletion(transaction, userId, trainingId);
            return { ...completion, completedAt: null };
        })
    );
}
