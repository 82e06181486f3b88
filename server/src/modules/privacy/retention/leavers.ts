import type { Logger } from 'pino';
import type { Database } from '../../../database/connection.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';
import { eraseRecords } from '../erasure.ts';
import { addToWeeklyTotals } from './check-ins.ts';
import type { Cutoff } from './cutoffs.ts';

/** The removed users whose person has not been a member since the cutoff. */
export function selectLeavers(database: Database, { orgId, instant }: Cutoff) {
    return database
        .selectFrom('users')
        .where('orgId', '=', orgId)
        .where('removedAt', '<', instant)
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('users as membership')
                        .select('membership.id')
                        .whereRef('membership.personId', '=', 'users.personId')
                        .where(eb => eb('membership.removedAt', 'is', null).or('membership.removedAt', '>=', instant))
                )
            )
        );
}

/** Those of `selectLeavers` whose records have not been deleted. */
export function selectExpiredLeavers(database: Database, cutoff: Cutoff) {
    return selectLeavers(database, cutoff).where(eb =>
        eb('dataDeletedAt', 'is', null).or('dataDeletedAt', '<', eb.ref('removedAt'))
    );
}

export async function listExpiredLeaverIds(database: Database, cutoff: Cutoff, limit: number): Promise<string[]> {
    const users = await selectExpiredLeavers(database, cutoff).select('id').limit(limit).execute();
    return users.map(user => user.id);
}

/** Deletes what an administrator's deletion does, except that an unclosed request stays while it has a reader. */
export async function deleteLeaverRecords(
    transaction: Database,
    cutoff: Cutoff,
    userId: string,
    { logger, now }: { logger: Logger; now: Date }
): Promise<void> {
    const { orgId } = cutoff;
    await transaction.selectFrom('organisations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
    // The person may have joined again, or had their data deleted, since the batch was listed.
    const leaver = selectExpiredLeavers(transaction, cutoff).select('id').where('id', '=', userId);
    if (!(await leaver.executeTakeFirst())) return;

    await lockUser(transaction, orgId, userId);
    const unclosedRequests = await transaction
        .selectFrom('supportRequests')
        .select('id')
        .where('userId', '=', userId)
        .where('status', '<>', 'closed')
        .forNoKeyUpdate()
        .execute();
    const retainedRequestIds = unclosedRequests.map(request => request.id);
    const erasure = { orgId, userIds: [userId], retainedRequestIds, createdAt: now.toISOString() };
    await addToWeeklyTotals(transaction, cutoff, userId);
    await eraseRecords(transaction, erasure);
    await recordReplayableChange(transaction, logger, { type: 'data_deleted', ...erasure });
}
