import { sql, type Expression, type SqlBool } from 'kysely';

// The SQL form of the contract's `isAssessmentDue`, for a query on `users`. A test holds the two equal.

/** True when the latest submission is more than `validityDays` old at `instant`, and null without a submission. */
export function hasAssessmentExpired(validityDays: number | Expression<number>, instant: Date) {
    return sql<SqlBool>`(
        users.last_assessment_at < ${instant.toISOString()}::timestamptz - ${validityDays} * interval '24 hours'
    )`;
}

export function isAssessmentDue(validityDays: number | Expression<number>, now: Date) {
    return sql<boolean>`(
        users.last_assessment_at is null
        or users.reassessment_requested_at is not null
        or ${hasAssessmentExpired(validityDays, now)}
    )`;
}
