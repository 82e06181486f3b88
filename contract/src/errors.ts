import * as z from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
    invalid_request: 400,
    invalid_code: 400,
    code_expired: 400,
    email_rejected: 400,
    invalid_answer: 400,
    answers_incomplete: 400,
    invalid_training_link: 400,
    confirmation_mismatch: 400,
    import_has_no_addresses: 400,
    import_unreadable: 400,
    import_column_required: 400,
    import_encoding_invalid: 400,
    session_expired: 401,
    user_removed: 401,
    forbidden: 403,
    organisation_creation_forbidden: 403,
    own_record: 403,
    not_found: 404,
    request_timeout: 408,
    already_member: 409,
    owner_must_transfer: 409,
    user_not_removed: 409,
    starter_set_imported: 409,
    order_outdated: 409,
    edit_conflict: 409,
    assessment_superseded: 409,
    already_signed_off: 409,
    risk_reopened: 409,
    risk_changed: 409,
    request_closed: 409,
    limit_reached: 409,
    team_name_taken: 409,
    too_many_teams: 409,
    data_deleted: 409,
    invite_invalid: 410,
    payload_too_large: 413,
    import_too_large: 413,
    unsupported_media_type: 415,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,
    mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    /** Refines `user_removed` or `risk_changed`. An app ignores an unknown reason, but not an unknown code. */
    reason: z.enum(['organisation_deleted', 'open_action_exists']).optional().catch(undefined),
    /** With `import_unreadable`, the row of an unbalanced quote; with `import_encoding_invalid`, that of the team. */
    rowNumber: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
