import type { PageQuery, Page, RiskRecord, UncheckedRisk } from '@nookwell/contract';
import { isEqual } from 'date-fns/isEqual';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { getPage, mapPage, timestampAndIdKeySchema } from '../../../database/pagination.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { isActiveUser } from '../../accounts/members/active-user.ts';
import { isRiskItemVisible, type Viewer } from '../../accounts/members/visibility.ts';
import { isInTeam } from '../../accounts/teams/team-condition.ts';
import { getRiskRecord, lockRiskRecord } from './record.ts';
import { recordRiskEvent } from './timeline.ts';
import { enqueueWorkplaceMails } from './workplace-mail.ts';

/** The resolved red items of active users' latest assessments that nobody has confirmed, within the viewer's scope. */
export function selectUncheckedRisks(database: Database, viewer: Viewer & { orgId: string }, teamId?: string) {
    return database
        .selectFrom('riskItems')
        .where('riskItems.orgId', '=', viewer.orgId)
        .where('colour', '=', sql.lit('red' as const))
        .where('status', '=', sql.lit('resolved' as const))
        .where('confirmedAt', 'is', null)
        .where('supersededAt', 'is', null)
        .where(isActiveUser('riskItems.userId', viewer.orgId))
        .where(isInTeam('riskItems.userId', teamId))
        .where(isRiskItemVisible(viewer));
}

export async function listUncheckedRisks(
    database: Database,
    caller: MemberCaller,
    { teamId, ...pageQuery }: PageQuery & { teamId?: string }
): Promise<Page<UncheckedRisk>> {
    const query = selectUncheckedRisks(database, caller, teamId)
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .select(['riskItems.id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'userId', 'displayName'])
        .select('resolvedAt')
        .$narrowType<{ resolvedAt: NotNull }>();
    const page = await getPage(query, pageQuery, {
        columns: ['resolvedAt', 'riskItems.id'],
        direction: 'asc',
        keySchema: timestampAndIdKeySchema,
        getKey: row => [row.resolvedAt, row.id],
    });
    return mapPage(page, row => ({ ...row, person: { id: row.userId, displayName: row.displayName } }));
}

function assertCheckable(record: RiskRecord, resolvedAt: string): void {
    if (!record.canCheck) {
        throw new ApiError('own_record', 'only the sole administrator of its scope may check their own risk item');
    }
    if (!record.resolvedAt || !isEqual(record.resolvedAt, resolvedAt)) {
        throw new ApiError('risk_changed', `resolvedAt ${resolvedAt} is not that of risk item ${record.id}`);
    }
}

/** The first confirmation of a resolution stands. */
export function confirmRisk(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    riskItemId: string,
    { resolvedAt }: { resolvedAt: string }
): Promise<RiskRecord> {
    return database.transaction().execute(async transaction => {
        const record = await lockRiskRecord(transaction, caller, riskItemId);
        assertCheckable(record, resolvedAt);
        if (record.confirmedAt) return record;

        const confirmedAt = clock.now().toISOString();
        await transaction.updateTable('riskItems').set({ confirmedAt }).where('id', '=', riskItemId).execute();
        await recordRiskEvent(transaction, caller, { riskItemId, type: 'confirmed', createdAt: confirmedAt });
        return getRiskRecord(transaction, caller, riskItemId);
    });
}

/** The resolution and its note stay in the timeline. A repeat after a lost response changes nothing. */
export function reopenRisk(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    riskItemId: string,
    { resolvedAt, comment }: { resolvedAt: string; comment: string }
): Promise<RiskRecord> {
    return database.transaction().execute(async transaction => {
        const record = await lockRiskRecord(transaction, caller, riskItemId);
        if (record.status === 'open' && record.reopenComment === comment) return record;
        assertCheckable(record, resolvedAt);

        const reopenedAt = clock.now().toISOString();
        await transaction
            .updateTable('riskItems')
            .set({ status: 'open', resolvedAt: null, resolvedNote: null, confirmedAt: null })
            .set({ reopenedAt, reopenComment: comment })
            .where('id', '=', riskItemId)
            .execute();
        await recordRiskEvent(transaction, caller, {
            riskItemId,
            type: 'reopened',
            note: comment,
            revokedStepAt: record.resolvedAt,
            createdAt: reopenedAt,
        });
        await enqueueWorkplaceMails(transaction, caller, [record.userId]);
        return getRiskRecord(transaction, caller, riskItemId);
    });
}
