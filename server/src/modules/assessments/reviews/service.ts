import type { AssessmentDetail } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordView } from '../../audit/access-history/record-access.ts';
import { enqueueWorkplaceMails } from '../risks/workplace-mail.ts';
import { getAssessmentDetail, getSubmittedAssessment } from '../submissions/queries.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { listAdministrators } from '../../accounts/members/queries.ts';
import { lockUser } from '../../accounts/members/user-state.ts';

export function signOffAssessment(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    assessmentId: string,
    comment: string | null
): Promise<AssessmentDetail> {
    return database.transaction().execute(async transaction => {
        const { userId } = await getSubmittedAssessment(transaction, caller, assessmentId);
        await lockUser(transaction, caller.orgId, userId);
        // A submission or another sign-off may have committed before the lock was granted.
        const { status, signOff } = await getSubmittedAssessment(transaction, caller, assessmentId);
        if (signOff) throw new ApiError('already_signed_off', `assessment ${assessmentId} is already signed off`);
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
        await recordView({ database: transaction, clock }, caller, 'assessment', [userId]);
        return getAssessmentDetail(
            transaction,
            caller,
            await getSubmittedAssessment(transaction, caller, assessmentId)
        );
    });
}
