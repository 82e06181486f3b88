import { millisecondsInDay } from 'date-fns/constants';

/** A person's own review date holds until they submit on or after it. */
export function getPendingReviewDueAt(submittedAt: string | null, reviewDueAt?: string | null): Date | null {
    if (!reviewDueAt || (submittedAt && Date.parse(submittedAt) >= Date.parse(reviewDueAt))) return null;
    return new Date(reviewDueAt);
}

/** The end of the validity period, or the person's own review date if that is earlier. */
export function getAssessmentExpiry(
    submittedAt: string,
    assessmentValidityDays: number,
    reviewDueAt?: string | null
): Date {
    const validityEnd = new Date(Date.parse(submittedAt) + assessmentValidityDays * millisecondsInDay);
    const pendingDueAt = getPendingReviewDueAt(submittedAt, reviewDueAt);
    return pendingDueAt && pendingDueAt < validityEnd ? pendingDueAt : validityEnd;
}

type AssessmentStatus = {
    submittedAt: string | null;
    assessmentValidityDays: number;
    isReassessmentRequested: boolean;
    reviewDueAt?: string | null;
};

export function isAssessmentDue(status: AssessmentStatus, now: Date): boolean {
    return (
        status.submittedAt === null ||
        status.isReassessmentRequested ||
        getAssessmentExpiry(status.submittedAt, status.assessmentValidityDays, status.reviewDueAt) < now
    );
}
