import type { RetentionPeriods, RetentionPolicy } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { assertCurrentVersion } from '../../../http/assert-version.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { recordReplayableChange } from '../../audit/replay-log/replayable-change.ts';

const DEFAULT_POLICY: RetentionPolicy = {
    checkInMonths: null,
    closedRequestMonths: null,
    leaverMonths: null,
    checkInsDeletedBefore: null,
    version: 1,
};

export async function getRetentionPolicy(database: Database, orgId: string): Promise<RetentionPolicy> {
    const query = database.selectFrom('retentionPolicies').selectAll().where('orgId', '=', orgId);
    return (await query.executeTakeFirst()) ?? DEFAULT_POLICY;
}

/** The write without its checks or audit event. A request and a replay after a restore share it. */
export async function applyRetentionPeriods(
    transaction: Database,
    orgId: string,
    periods: RetentionPeriods
): Promise<RetentionPolicy> {
    const version = (await getRetentionPolicy(transaction, orgId)).version + 1;
    return transaction
        .insertInto('retentionPolicies')
        .values({ orgId, ...periods, version })
        .onConflict(conflict => conflict.column('orgId').doUpdateSet({ ...periods, version }))
        .returningAll()
        .executeTakeFirstOrThrow();
}

export function updateRetentionPolicy(
    { database, clock, logger }: ServerDependencies,
    caller: MemberCaller,
    { version, ...periods }: RetentionPeriods & { version: number }
): Promise<RetentionPolicy> {
    const { orgId } = caller;
    return database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'owner');
        assertCurrentVersion((await getRetentionPolicy(transaction, orgId)).version, version);

        const createdAt = clock.now().toISOString();
        const policy = await applyRetentionPeriods(transaction, orgId, periods);
        await recordAuditEvent(transaction, { caller, type: 'retention_changed', createdAt });
        await recordReplayableChange(transaction, logger, { type: 'retention_changed', orgId, periods, createdAt });
        return policy;
    });
}
