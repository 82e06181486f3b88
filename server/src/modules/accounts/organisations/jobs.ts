import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { defineQueue, deleteJobs, enqueueJobs, startWorker } from '../../../jobs/job-queue.ts';
import { endSessions } from '../sign-in/sessions.ts';

const USERS_PER_BATCH = 100;

// The key is not `orgId`, so that `deleteJobs` spares these jobs.
export const deletionQueue = defineQueue<{ deletedOrgId: string }>('organisation-deletion');

/** Employees come first: deleting an administrator updates every access event of theirs that still exists. */
async function listNextUserIds(transaction: Database, orgId: string): Promise<string[]> {
    const query = transaction.selectFrom('users').select('id').where('orgId', '=', orgId).limit(USERS_PER_BATCH);
    const employees = await query.where('role', '=', 'employee').execute();
    const users = employees.length > 0 ? employees : await query.execute();
    return users.map(user => user.id);
}

/** Each job deletes one batch of users, with their records, and enqueues the next. The last deletes the rest. */
export function startOrganisationWorkers(dependencies: ServerDependencies): Promise<void> {
    const { database, jobQueue } = dependencies;
    return startWorker(dependencies, deletionQueue, ({ deletedOrgId: orgId }) =>
        database.transaction().execute(async transaction => {
            const userIds = await listNextUserIds(transaction, orgId);
            if (userIds.length === 0) {
                await transaction.deleteFrom('organisations').where('id', '=', orgId).execute();
                return deleteJobs(transaction, { orgId });
            }
            await endSessions(transaction, userIds, { isOrganisationDeleted: true });
            await transaction.deleteFrom('users').where('id', 'in', userIds).execute();
            await enqueueJobs(jobQueue, transaction, deletionQueue, [{ data: { deletedOrgId: orgId } }]);
        })
    );
}
