import type { PgBoss } from 'pg-boss';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { enqueueJobs } from '../../../jobs/job-queue.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { isUnused } from '../invites/queries.ts';
import { isSameName } from '../members/is-same-name.ts';
import { deletionQueue } from './jobs.ts';
import { lockOrganisation } from './lock-organisation.ts';
import { getOrganisation } from './queries.ts';

/**
 * Ends all access at once, and writes to no user's row. A job deletes the users and their records, of which a large
 * organisation has millions.
 */
export async function applyOrganisationDeletion(
    jobQueue: PgBoss,
    transaction: Database,
    { orgId, createdAt }: { orgId: string; createdAt: string }
): Promise<void> {
    await transaction.updateTable('organisations').set({ deletedAt: createdAt }).where('id', '=', orgId).execute();
    // The limit on unused invites bounds this statement.
    await transaction.deleteFrom('invites').where('orgId', '=', orgId).where(isUnused).execute();
    await enqueueJobs(jobQueue, transaction, deletionQueue, [{ data: { deletedOrgId: orgId } }]);
}

export function deleteOrganisation(
    { database, jobQueue, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    typedName: string
): Promise<void> {
    const { orgId } = caller;
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'owner');
        const { name } = await getOrganisation(transaction, orgId);
        if (!isSameName(name, typedName)) {
            throw new ApiError('confirmation_mismatch', "name does not equal the organisation's name");
        }

        const change = { orgId, createdAt: clock.now().toISOString() };
        await applyOrganisationDeletion(jobQueue, transaction, change);
        await recordReplayableChange(transaction, logger, { type: 'organisation_deleted', ...change });
    });
}
