import type { ServerDependencies } from '../../../dependencies.ts';
import { defineQueue, deleteJobs, enqueueJobs, startWorker } from '../../../jobs/job-queue.ts';

const USERS_PER_BATCH = 100;

// The key is not `orgId`, so that `deleteJobs` spares these jobs.
export const deletionQueue = defineQueue<{ deletedOrgId: string }>('organisation-deletion');

/** Each job deletes one batch of users, with their records, and enqueues the next. */
export function startOrganisationWorkers(dependencies: ServerDependencies): Promise<void> {
    const { database, jobQueue } = dependencies;
    return startWorker(dependencies, deletionQueue, ({ deletedOrgId: orgId }) =>
        database.transaction().execute(async transaction => {
            const userIds = transaction
                .selectFrom('users')
                .select('id')
                .where('orgId', '=', orgId)
                .limit(USERS_PER_BATCH);
            const { numDeletedRows } = await transaction
                .deleteFrom('users')
                .where('id', 'in', userIds)
                .executeTakeFirst();
            if (numDeletedRows === BigInt(USERS_PER_BATCH)) {
                return enqueueJobs(jobQueue, transaction, deletionQueue, [{ data: { deletedOrgId: orgId } }]);
            }
            await transaction.deleteFrom('organisations').where('id', '=', orgId).execute();
            await deleteJobs(transaction, { orgId });
        })
    );
}
