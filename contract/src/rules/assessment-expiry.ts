import { millisecondsInDay } from 'date-fns/constants';

export function getAssessmentExpiry(submittedAt: string, assessmentValidityDays: number): Date {
    return new Date(Date.parse(submittedAt) + assessmentValidityDays * millisecondsInDay);
}

type AssessmentStatus = {
    submittedAt: string | null;
    assessmentValidityDays: number;
    isReassessmentRequested: boolean;
};

export function isAssessmentDue(status: AssessmentStatus, now: Date): boolean {
    return (
        status.submittedAt === null ||
        status.isReassessmentRequested ||
        getAssessmentExpiry(status.submittedAt, status.assessmentValidityDays) < now
    );
}
