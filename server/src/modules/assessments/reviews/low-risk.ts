import { MAX_BULK_SIGN_OFF_COUNT } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { lockOrganisation } from '../../accounts/organisations/lock-organisation.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { enqueueWorkplaceMails } from '../risks/workplace-mail.ts';
import { hasVisibleLevel, isPendingReview } from './queries.ts';

/**
 * Selects by the level that the caller sees, so that an omission reveals no confidential risk. An assessment with a
 * note is left out, because someone has to read it.
 */
function selectLowRiskReviews(database: Database, caller: MemberCaller, teamId?: string) {
    return database
        .selectFrom('assessments')
        .select('id')
        .where(isPendingReview(caller.orgId, teamId))
        .where(hasVisibleLevel(caller, 'green'))
        .where('note', 'is', null)
        .where('userId', '<>', caller.userId);
}

export async function listLowRiskReviewIds(
    database: Database,
    caller: MemberCaller,
    teamId?: string
): Promise<string[]> {
    const assessments = await selectLowRiskReviews(database, caller, teamId)
        .orderBy('submittedAt')
        .limit(MAX_BULK_SIGN_OFF_COUNT)
        .execute();
    return assessments.map(({ id }) => id);
}

/** Returns how many of `assessmentIds` the caller has signed off in bulk, now or by an earlier request. */
export function signOffLowRisk(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    assessmentIds: string[]
): Promise<number> {
    return database.transaction().execute(async transaction => {
        // Every transaction that locks several users holds this lock first, since their orders differ.
        await lockOrganisation(transaction, caller, 'admin', 'workstation');
        const requested = transaction
            .selectFrom('assessments')
            .where('assessments.orgId', '=', caller.orgId)
            .where('assessments.id', 'in', assessmentIds);
        // The lock of `lockUser`, for all of the users at once.
        await transaction
            .selectFrom('users')
            .select('id')
            .where('id', 'in', requested.select('userId'))
            .forNoKeyUpdate()
            .execute();

        const createdAt = clock.now().toISOString();
        const signed = await transaction
            .updateTable('assessments')
            .set({
                signedOffAt: createdAt,
                signedOffBy: caller.userId,
                signerName: caller.displayName,
                isBulkSignOff: true,
            })
            .where('id', 'in', selectLowRiskReviews(transaction, caller).where('id', 'in', assessmentIds))
            .returning('userId')
            .execute();
        if (signed.length > 0) {
            const detail = String(signed.length);
            await recordAuditEvent(transaction, { caller, type: 'low_risk_signed_off', detail, createdAt });
            await enqueueWorkplaceMails(
                transaction,
                caller,
                signed.map(({ userId }) => userId)
            );
        }

        const { signedCount } = await requested
            .select(({ fn }) => fn.countAll<number>().as('signedCount'))
            .where('isBulkSignOff', '=', true)
            .where('signedOffBy', '=', caller.userId)
            .executeTakeFirstOrThrow();
        return signedCount;
    });
}
