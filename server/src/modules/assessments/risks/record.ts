import { hasScope, type RiskRecord } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { listAdministrators } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { riskItemScope } from '../../accounts/members/visibility.ts';
import { getRiskActions } from '../actions/queries.ts';
import { selectRiskItems } from './queries.ts';
import { listTimeline } from './timeline.ts';

function createNotFoundError(riskItemId: string): ApiError {
    return new ApiError('not_found', `risk item ${riskItemId} does not exist`);
}

/** The caller's own risk item, or one within their scope. */
export async function getRiskRecord(database: Database, caller: MemberCaller, riskItemId: string): Promise<RiskRecord> {
    const row = await selectRiskItems(database)
        .innerJoin('users', 'users.id', 'riskItems.userId')
        .innerJoin('assessments', 'assessments.id', 'assessmentId')
        .select(['riskItems.createdAt', 'riskItems.supersededAt', riskItemScope.as('scope')])
        .select(['displayName', 'removedAt', 'answers'])
        .where('riskItems.id', '=', riskItemId)
        .where('riskItems.orgId', '=', caller.orgId)
        .executeTakeFirstOrThrow(() => createNotFoundError(riskItemId));
    const isOwn = row.userId === caller.userId;
    const isInScope = hasScope(caller, row.scope);
    const answer = row.answers.find(({ questionId }) => questionId === row.questionId);
    if (!answer || (!isOwn && !isInScope)) throw createNotFoundError(riskItemId);

    const canManage = isInScope && row.supersededAt === null && row.removedAt === null;
    return {
        ...row,
        ...(await getRiskActions(database, riskItemId)),
        person: { id: row.userId, displayName: row.displayName },
        questionText: answer.questionText,
        optionLabel: answer.optionLabel,
        isSuperseded: row.supersededAt !== null,
        isPersonRemoved: row.removedAt !== null,
        canManage,
        canCheck: canManage && (!isOwn || (await listAdministrators(database, caller.orgId, row.scope)).length === 1),
        timeline: await listTimeline(database, row),
    };
}

/** Locks the person and the risk item, and returns its record if the caller can manage it. */
export async function lockRiskRecord(
    transaction: Database,
    caller: MemberCaller,
    riskItemId: string
): Promise<RiskRecord> {
    const { userId } = await getRiskRecord(transaction, caller, riskItemId);
    await lockUser(transaction, caller.orgId, userId);
    await transaction.selectFrom('riskItems').where('id', '=', riskItemId).forNoKeyUpdate().execute();
    const record = await getRiskRecord(transaction, caller, riskItemId);
    if (record.isSuperseded) {
        throw new ApiError('assessment_superseded', `risk item ${riskItemId} belongs to a superseded assessment`);
    }
    if (!record.canManage) throw createNotFoundError(riskItemId);
    return record;
}
