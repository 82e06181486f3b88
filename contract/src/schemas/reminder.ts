import * as z from 'zod';
import { timestampSchema } from './common.ts';
import { FUNNEL_FILTERS, funnelTeamFilterSchema } from './funnel.ts';
import { peopleQuerySchema } from './user.ts';

/** The people of one list: a filter of `GET /funnel/people` or of `GET /users`, or `invites` for `GET /invites`. */
export const reminderAudienceSchema = peopleQuerySchema.pick({ search: true }).extend({
    ...funnelTeamFilterSchema.shape,
    filter: z.enum([...FUNNEL_FILTERS, 'all', 'high_risk', 'due', 'administrators', 'invites']),
});
export type ReminderAudience = z.output<typeof reminderAudienceSchema>;

const MEMBER_EXCLUSIONS = ['pending', 'recently_mailed', 'day_off', 'no_questions'] as const;

/** Why a person who has not joined, or whose assessment is due, gets no reminder now. */
export const REMINDER_EXCLUSIONS = [...MEMBER_EXCLUSIONS, 'administrator_invite', 'out_of_scope'] as const;
export type ReminderExclusion = (typeof REMINDER_EXCLUSIONS)[number];

export const reminderReachSchema = z.object({
    recipientCount: z.int(),
    excludedCounts: z.partialRecord(z.enum(REMINDER_EXCLUSIONS), z.int()),
});
export type ReminderReach = z.infer<typeof reminderReachSchema>;

export const personReminderSchema = z.object({
    status: z.enum(['available', 'not_due', ...MEMBER_EXCLUSIONS]),
    /** When they were last e-mailed about their assessment. */
    remindedAt: timestampSchema.nullable(),
});
export type PersonReminder = z.infer<typeof personReminderSchema>;

export const reminderSettingsSchema = z.object({ isAutomatic: z.boolean() });
