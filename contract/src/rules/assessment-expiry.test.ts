import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAssessmentCutoff, isAssessmentDue } from './assessment-expiry.ts';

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

    it('agrees with the cutoff that SQL queries use', () => {
        const dateArbitrary = fc.date({
            min: new Date('2025-01-01'),
            max: new Date('2029-01-01'),
            noInvalidDate: true,
        });
        fc.assert(
            fc.property(
                dateArbitrary,
                dateArbitrary,
                fc.integer({ min: 1, max: 730 }),
                (submittedAt, now, dayCount) => {
                    const input = {
                        ...status,
                        submittedAt: submittedAt.toISOString(),
                        assessmentValidityDays: dayCount,
                    };
                    expect(isAssessmentDue(input, now)).toBe(submittedAt < getAssessmentCutoff(dayCount, now));
                }
            ),
            { seed: 20270110 }
        );
    });
});
