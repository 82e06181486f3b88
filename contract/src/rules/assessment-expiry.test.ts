import { describe, expect, it } from 'vitest';
import { isAssessmentDue } from './assessment-expiry.ts';

describe('isAssessmentDue', () => {
    const status = { submittedAt: '2027-03-27T12:00:00Z', assessmentValidityDays: 1, isReassessmentRequested: false };

    it('is true when nothing has been submitted', () => {
        expect(isAssessmentDue({ ...status, submittedAt: null }, new Date('2027-03-27T12:00:00Z'))).toBe(true);
    });

    it('is false exactly assessmentValidityDays after submission', () => {
        expect(isAssessmentDue(status, new Date('2027-03-28T12:00:00Z'))).toBe(false);
    });

    it('is true once assessmentValidityDays have passed', () => {
        expect(isAssessmentDue(status, new Date('2027-03-28T12:00:00.001Z'))).toBe(true);
    });

    it('is true for a valid assessment when a reassessment is requested', () => {
        expect(isAssessmentDue({ ...status, isReassessmentRequested: true }, new Date(status.submittedAt))).toBe(true);
    });
});
