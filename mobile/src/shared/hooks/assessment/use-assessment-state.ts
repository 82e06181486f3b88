import { apiRoutes, isAssessmentDue, type AssessmentDetail } from '@nookwell/contract';
import { createApiQuery } from '@shared/api/queries';
import { usePendingItems } from '@shared/hooks/offline-queue';
import { useMe } from '@shared/hooks/session';
import { applyPendingChanges, type LocalRiskItem } from '@shared/lib/assessment/apply-pending-changes';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export const assessmentStateQuery = createApiQuery(apiRoutes.getAssessmentState, {}, { isPersisted: true });

export type LocalAssessment = Omit<AssessmentDetail, 'riskItems'> & { riskItems: LocalRiskItem[] };
export type DueReason = 'never_submitted' | 'expired' | 'workspace_changed' | 'administrator_request';

/** The user's latest submitted assessment, with their queued changes applied. */
export function useLatestAssessment() {
    const { organisation, user } = useMe();
    const query = useQuery(assessmentStateQuery);
    const updates = usePendingItems('riskItemUpdate', query.dataUpdatedAt);
    const actionRequests = usePendingItems('actionRequest', query.dataUpdatedAt);
    const completions = usePendingItems('actionCompletion', query.dataUpdatedAt);
    const hasPendingReassessment = usePendingItems('reassessment', query.dataUpdatedAt).length > 0;

    const latest = query.data?.latest;
    const assessment = useMemo<LocalAssessment | null>(
        () =>
            latest
                ? { ...latest, riskItems: applyPendingChanges(latest.riskItems, updates, actionRequests, completions) }
                : null,
        [latest, updates, actionRequests, completions]
    );

    const requestReason = hasPendingReassessment ? 'workspace_changed' : query.data?.reassessment?.reason;
    const status = {
        submittedAt: latest?.submittedAt ?? null,
        assessmentValidityDays: organisation.assessmentValidityDays,
        reviewDueAt: user.reviewDueAt,
        isReassessmentRequested: requestReason !== undefined,
    };
    const isDue = query.data !== undefined && isAssessmentDue(status, new Date());
    const dueReason: DueReason = latest ? (requestReason ?? 'expired') : 'never_submitted';

    return { query, assessment, dueReason: isDue ? dueReason : null };
}
