import { sql, type Expression, type SqlBool } from 'kysely';

// The SQL form of the contract's `isAssessmentDue`, for a query on `users`. A test holds the two equal.

/**
 * True when, at `instant`, the latest submission is more than `validityDays` old or its person's own review date has
 * come. Null without a submission.
 */
export function hasAssessmentExpired(validityDays: number | Expression<number>, instant: Date) {
    return sql<SqlBool>`(
        users.last_assessment_at < ${instant.toISOString()}::timestamptz - ${validityDays} * interval '24 hours'
        or (users.last_assessment_at < users.review_due_at and users.review_due_at < ${instant.toISOString()}) is true
    )`;
}

export function isAssessmentDue(validityDays: number | Expression<number>, now: Date) {
    return sql<boolean>`(
        users.last_assessment_at is null
        or users.reassessment_requested_at is not null
        or ${hasAssessmentExpired(validityDays, now)}
    )`;
}
