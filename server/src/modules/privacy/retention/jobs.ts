import { addHours } from 'date-fns/addHours';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { defineQueue, enqueueJobs, scheduleJob, startWorker } from '../../../jobs/job-queue.ts';
import { deleteExpiredCheckIns, listUsersWithExpiredCheckIns } from './check-ins.ts';
import { deleteExpiredRequest, listExpiredRequestIds } from './closed-requests.ts';
import { calculateCutoffs, type Cutoff } from './cutoffs.ts';
import { deleteLeaverRecords, listExpiredLeaverIds } from './leavers.ts';
import { deleteUnreadableRequest, listUnreadableRequestIds } from './unreadable-requests.ts';

const RUN_HOUR_UTC = 2;
/** The number of users or requests of each kind per job. */
export const BATCH_SIZE = 25;

const retentionQueue = defineQueue<{ orgId: string }>('retention-batch');

export function getNextRunTime(now: Date): Date {
    const runTime = new Date(now);
    runTime.setUTCHours(RUN_HOUR_UTC, 0, 0, 0);
    return runTime > now ? runTime : addHours(runTime, 24);
}

function selectPolicies(database: Database) {
    return database
        .selectFrom('retentionPolicies')
        .innerJoin('organisations', 'organisations.id', 'orgId')
        .where('deletedAt', 'is', null);
}

/**
 * Deletes one batch of each kind, and enqueues the next behind the jobs of other organisations. Each batch reads the
 * periods again. Each user has a transaction of their own, because their support request waits for its lock.
 */
async function deleteBatch({ database, jobQueue, clock, logger }: ServerDependencies, orgId: string): Promise<void> {
    const policy = await selectPolicies(database)
        .selectAll('retentionPolicies')
        .select('timezone')
        .where('orgId', '=', orgId)
        .executeTakeFirst();
    if (!policy) return;

    async function deleteRecords(
        cutoff: Cutoff | null,
        listIds: (database: Database, cutoff: Cutoff, limit: number) => Promise<string[]>,
        deleteRecord: (transaction: Database, cutoff: Cutoff, id: string) => Promise<void>
    ): Promise<number> {
        if (!cutoff) return 0;
        const ids = await listIds(database, cutoff, BATCH_SIZE);
        for (const id of ids)
            await database.transaction().execute(transaction => deleteRecord(transaction, cutoff, id));
        return ids.length;
    }

    const now = clock.now();
    const cutoffs = calculateCutoffs(policy, policy, now);
    const batchSizes = [
        await deleteRecords(cutoffs.checkIns, listUsersWithExpiredCheckIns, deleteExpiredCheckIns),
        await deleteRecords(cutoffs.closedRequests, listExpiredRequestIds, deleteExpiredRequest),
        await deleteRecords(cutoffs.leavers, listExpiredLeaverIds, (transaction, cutoff, userId) =>
            deleteLeaverRecords(transaction, cutoff, userId, { logger, now })
        ),
        await deleteRecords(cutoffs.leavers, listUnreadableRequestIds, (transaction, cutoff, requestId) =>
            deleteUnreadableRequest(transaction, cutoff, requestId, { logger, now })
        ),
    ];
    if (batchSizes.includes(BATCH_SIZE)) await enqueueJobs(jobQueue, database, retentionQueue, [{ data: { orgId } }]);
}

export async function enqueueRetentionJobs({ database, jobQueue }: ServerDependencies): Promise<void> {
    const policies = await selectPolicies(database).select('orgId').execute();
    const jobs = policies.map(({ orgId }) => ({ data: { orgId } }));
    await enqueueJobs(jobQueue, database, retentionQueue, jobs);
}

export async function startRetentionWorkers(dependencies: ServerDependencies): Promise<void> {
    await startWorker(dependencies, retentionQueue, ({ orgId }) => deleteBatch(dependencies, orgId));
    await scheduleJob(dependencies, 'apply-retention', `0 ${RUN_HOUR_UTC} * * *`, () =>
        enqueueRetentionJobs(dependencies)
    );
}
