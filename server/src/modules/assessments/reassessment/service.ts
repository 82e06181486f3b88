import type { Reassessment } from '@nookwell/contract';
import type { ServerDependencies } from '../../../dependencies.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { enqueueMails } from '../../../mail/outbox.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { resolveInputTime } from '../../accounts/members/queued-input.ts';
import { lockUser } from '../../accounts/members/user-state.ts';
import { assessmentMail } from './mail.ts';
import { getReassessment, setReassessment } from './queries.ts';

/** Changes nothing if a reassessment is pending, or if the latest submission is newer than the report. */
export function reportWorkspaceChange(
    { database, clock }: ServerDependencies,
    { orgId, userId }: MemberCaller,
    createdAt: string | undefined
): Promise<Reassessment | null> {
    return database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, orgId, userId);
        const requestedAt = resolveInputTime(createdAt, user, clock.now());
        const pendingReassessment = getReassessment(user);
        const isOutdated = createdAt && user.lastAssessmentAt && requestedAt < user.lastAssessmentAt;
        if (pendingReassessment || isOutdated) return pendingReassessment;

        const reassessment = { reason: 'workspace_changed', requestedAt } as const;
        await setReassessment(transaction, userId, reassessment);
        return reassessment;
    });
}

/** Tells the person by e-mail. A repeat returns the pending request and sends nothing. */
export function requestReassessment(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    userId: string
): Promise<Reassessment> {
    const { orgId } = caller;
    return database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, orgId, userId);
        if (user.removedAt) throw new ApiError('not_found', `user ${userId} has been removed`);
        const pendingReassessment = getReassessment(user);
        if (pendingReassessment?.reason === 'administrator_request') return pendingReassessment;

        const createdAt = clock.now().toISOString();
        const reassessment = { reason: 'administrator_request', requestedAt: createdAt } as const;
        await setReassessment(transaction, userId, reassessment);
        await recordAuditEvent(transaction, { caller, type: 'reassessment_requested', subjectId: userId, createdAt });
        await enqueueMails(transaction, assessmentMail, [{ orgId, userId, type: 'requested' }], { priority: 'bulk' });
        return reassessment;
    });
}
