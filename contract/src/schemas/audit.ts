import * as z from 'zod';
import { timestampSchema } from './common.ts';

const auditEventTypeSchema = z.enum([
    'role_changed',
    'scope_changed',
    'ownership_transferred',
    'person_removed',
    'person_data_deleted',
    'administrator_invited',
    'invites_imported',
    'team_created',
    'team_renamed',
    'teams_merged',
    'team_deleted',
    'person_team_changed',
    'teams_imported',
    'question_created',
    'question_edited',
    'question_retired',
    'question_restored',
    'questions_reordered',
    'starter_set_imported',
    'training_created',
    'training_edited',
    'training_deleted',
    'page_created',
    'page_edited',
    'page_deleted',
    'pages_reordered',
    'assessment_signed_off',
    'low_risk_signed_off',
    'review_date_changed',
    'reassessment_requested',
    'reminders_sent',
    'incident_recorded',
    'incident_updated',
    'settings_changed',
    'schedule_changed',
    'retention_changed',
    'person_exported',
    'assessment_exported',
    'people_exported',
    'risks_exported',
    'training_exported',
    'incidents_exported',
    'audit_log_exported',
    'summary_exported',
]);
export type AuditEventType = z.infer<typeof auditEventTypeSchema>;

export const auditEventSchema = z.object({
    id: z.string(),
    type: auditEventTypeSchema,
    /** The name at the time. Null when that person has deleted their account. */
    actorName: z.string().nullable(),
    /** Identifies the actor whatever name they chose: it is their current, verified address. */
    actorEmail: z.string().nullable().default(null),
    subjectName: z.string().nullable(),
    /** The new role, an invited address, a count, or the text or title of the edited content. */
    detail: z.string().nullable(),
    createdAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** One administrator's access to the caller's records. */
export const accessEventSchema = z.object({
    id: z.string(),
    /** The name at the time. The name and address are null when that person has deleted their account. */
    administratorName: z.string().nullable(),
    administratorEmail: z.string().nullable().default(null),
    recordType: z.enum([
        'assessment',
        'check_ins',
        'incidents',
        'support_request',
        'people_list',
        'personal_data',
        'risks',
        'signals',
        'training',
    ]),
    accessType: z.enum(['opened', 'exported']),
    createdAt: timestampSchema,
});
export type AccessEvent = z.infer<typeof accessEventSchema>;
