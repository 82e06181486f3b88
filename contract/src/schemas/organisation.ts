import * as z from 'zod';
import { MAX_ASSESSMENT_VALIDITY_DAYS, TEXT_LIMITS } from '../limits.ts';
import { languageSchema, nameSchema, timestampSchema } from './common.ts';
import { supportContactListInputSchema, supportContactSchema } from './support-contact.ts';
import { allowBlank, createLineSchema } from './text.ts';
import { versionInputSchema, versionSchema } from './version.ts';

/** Rejects UTC offsets such as `+01:00`, whose sign PostgreSQL reads inverted. */
function isTimeZoneName(timezone: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone: timezone }).format();
        return /^[A-Za-z]/.test(timezone);
    } catch {
        return false;
    }
}

const timezoneSchema = z.string().trim().max(64).refine(isTimeZoneName, 'timezone must be an IANA time zone name');

/** A phone's own zone. An unknown name is ignored, because it must not cause a check-in to be rejected. */
export const deviceTimezoneSchema = timezoneSchema.optional().catch(undefined);

export const weekdaysInputSchema = z
    .array(z.int().min(1).max(7))
    .max(7)
    .overwrite(weekdays => [...new Set(weekdays)].sort());

const checkInScheduleSchema = z.object({
    enabled: z.boolean(),
    time: z.string(),
    /** ISO 8601: 1 is Monday, 7 is Sunday. */
    weekdays: z.array(z.int()),
    timezone: z.string(),
    /** Whether `time` and the day of a check-in follow each person's own time zone instead of `timezone`. */
    isLocalTime: z.boolean().default(false),
});
export type CheckInSchedule = z.infer<typeof checkInScheduleSchema>;

export const checkInScheduleInputSchema = z
    .object({
        enabled: z.boolean(),
        time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time must be HH:mm'),
        weekdays: weekdaysInputSchema,
        timezone: timezoneSchema,
        /** Omitting it keeps the current value. */
        isLocalTime: z.boolean().optional(),
    })
    .refine(schedule => !schedule.enabled || schedule.weekdays.length > 0, {
        path: ['weekdays'],
        message: 'weekdays must not be empty when enabled is true',
    });

export const checkInScheduleUpdateSchema = checkInScheduleInputSchema.safeExtend({ version: versionInputSchema });

export const organisationSchema = z.object({
    id: z.string(),
    name: z.string(),
    createdAt: timestampSchema,
    checkInSchedule: checkInScheduleSchema,
    assessmentValidityDays: z.int(),
    supportContacts: z.array(supportContactSchema),
    supportResponseHours: z.string().nullable(),
    isStarterSetImported: z.boolean(),
    /** The starter set has grown since it was imported. Another import adds what is new. */
    hasStarterSetAdditions: z.boolean().default(false),
    /** How many times a person's data has been deleted. */
    dataDeletionCount: z.int(),
    /** Of the settings and the schedule together. */
    version: versionSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationInputSchema = z.object({
    name: nameSchema,
    timezone: timezoneSchema,
    displayName: nameSchema,
    language: languageSchema.optional(),
});

export const organisationSettingsSchema = z.object({
    name: nameSchema,
    assessmentValidityDays: z.int().min(1).max(MAX_ASSESSMENT_VALIDITY_DAYS),
    /** When omitted, the stored contacts stay. */
    supportContacts: supportContactListInputSchema.optional(),
    supportResponseHours: allowBlank(createLineSchema(TEXT_LIMITS.contact)),
});

export const organisationUpdateSchema = organisationSettingsSchema.extend({ version: versionInputSchema });
