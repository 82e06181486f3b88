import { isAssessmentDue as isDueInContract } from '@nookwell/contract';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { isAssessmentDue } from './assessment-due.ts';

const { database } = await startTestServer();

const dateArbitrary = fc.date({ min: new Date('2025-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
const statusArbitrary = fc.record({
    submittedAt: fc.option(dateArbitrary.map(date => date.toISOString())),
    assessmentValidityDays: fc.integer({ min: 1, max: 730 }),
    isReassessmentRequested: fc.boolean(),
    reviewDueAt: fc.option(dateArbitrary.map(date => date.toISOString())),
});

it("agrees with the contract's isAssessmentDue", async () => {
    await fc.assert(
        fc.asyncProperty(statusArbitrary, dateArbitrary, async (status, now) => {
            const { rows } = await sql`
                select ${isAssessmentDue(status.assessmentValidityDays, now)} as is_due
                from (values (${status.submittedAt}::timestamptz, ${status.isReassessmentRequested ? now : null}::timestamptz,
                    ${status.reviewDueAt}::timestamptz))
                    as users (last_assessment_at, reassessment_requested_at, review_due_at)
            `.execute(database);
            expect(rows).toEqual([{ isDue: isDueInContract(status, now) }]);
        }),
        { seed: 20270110 }
    );
});
