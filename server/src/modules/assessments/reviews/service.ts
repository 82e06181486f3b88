import type { AssessmentDetail } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { listAdministrators } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { enqueueWorkplaceMails } from '../risks/workplace-mail.ts';
import { getAssessmentDetail, getSubmittedAssessment } from '../submissions/queries.ts';

/** The caller's repeat after a lost response changes nothing. */
export async function signOffAssessment(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    assessmentId: string,
    comment: string | null
): Promise<AssessmentDetail> {
    await database.transaction().execute(async transaction => {
        const { userId } = await getSubmittedAssessment(transaction, caller, assessmentId);
        await lockUser(transaction, caller.orgId, userId);
        // A submission or another sign-off may have committed before the lock was granted.
        const { status, signedOffBy, signedOffAt, signOffComment } = await transaction
            .selectFrom('assessments')
            .select(['status', 'signedOffBy', 'signedOffAt', 'signOffComment'])
            .where('id', '=', assessmentId)
            .executeTakeFirstOrThrow(() => new ApiError('not_found', `assessment ${assessmentId} does not exist`));
        if (signedOffBy === caller.userId && signOffComment === comment) return;
        if (signedOffAt) throw new ApiError('already_signed_off', `assessment ${assessmentId} is already signed off`);
        if (status === 'superseded') {
            throw new ApiError('assessment_superseded', `assessment ${assessmentId} has been superseded`);
        }
        if (
            userId === caller.userId &&
            (await listAdministrators(transaction, caller.orgId, 'workstation')).length > 1
        ) {
            throw new ApiError(
                'own_record',
                'only the sole administrator who can sign off may sign off their own assessment'
            );
        }

        const createdAt = clock.now().toISOString();
        await transaction
            .updateTable('assessments')
            .set({
                signedOffAt: createdAt,
                signedOffBy: caller.userId,
                signerName: caller.displayName,
                signOffComment: comment,
            })
            .where('id', '=', assessmentId)
            .execute();
        await recordAuditEvent(transaction, { caller, type: 'assessment_signed_off', subjectId: userId, createdAt });
        await enqueueWorkplaceMails(transaction, caller, [userId]);
    });
    const assessment = await getSubmittedAssessment(database, caller, assessmentId);
    await recordView({ database, clock }, caller, 'assessment', [assessment.userId]);
    return getAssessmentDetail(database, caller, assessment);
}
