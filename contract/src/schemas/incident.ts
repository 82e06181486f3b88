import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import {
    calendarDateSchema,
    idSchema,
    localIdSchema,
    optionalNoteSchema,
    pageQuerySchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { deviceTimezoneSchema } from './organisation.ts';
import { teamFilterSchema } from './team.ts';
import { allowBlank, createLineSchema, createParagraphSchema } from './text.ts';
import { versionInputSchema, versionSchema } from './version.ts';

export const incidentKindSchema = z.enum(['injury', 'near_miss']);
export type IncidentKind = z.infer<typeof incidentKindSchema>;

/** Whether the employer reported the incident to an authority or insurer. */
export const incidentReportStatusSchema = z.enum(['undecided', 'not_reported', 'reported']);
export type IncidentReportStatus = z.infer<typeof incidentReportStatusSchema>;

export const incidentSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    /** Whom it happened to. Null once that account is deleted; the names stay. */
    userId: z.string().nullable(),
    personName: z.string(),
    recorderName: z.string(),
    isSelfReported: z.boolean(),
    localId: z.string(),
    kind: incidentKindSchema,
    occurredAt: timestampSchema,
    /** The zone in which `occurredAt` was entered, and `calendarDate` is its date. */
    timezone: z.string(),
    calendarDate: z.string(),
    /** The reported values. Both are null unless a correction differs from them. */
    originalKind: incidentKindSchema.nullable().default(null),
    originalOccurredAt: timestampSchema.nullable().default(null),
    location: z.string().nullable(),
    description: z.string(),
    injury: z.string().nullable(),
    equipment: z.string().nullable(),
    receivedAt: timestampSchema,
    firstDayOff: z.string().nullable(),
    lastDayOff: z.string().nullable(),
    cause: z.string().nullable(),
    actionTaken: z.string().nullable(),
    reportStatus: incidentReportStatusSchema,
    reportedOn: z.string().nullable(),
    reportMethod: z.string().nullable(),
    reportReference: z.string().nullable(),
    /** When an administrator last saved the follow-up. */
    followedUpAt: timestampSchema.nullable(),
    version: versionSchema,
});
export type Incident = z.infer<typeof incidentSchema>;

const optionalLineSchema = allowBlank(createLineSchema(TEXT_LIMITS.title));
const optionalDateSchema = calendarDateSchema.nullable().default(null);

export const incidentInputSchema = z.object({
    localId: localIdSchema,
    /** Whom it happened to, if not the caller. Requires the `workstation` scope. */
    userId: idSchema.optional(),
    kind: incidentKindSchema,
    /** The server caps it at the time of receipt. */
    occurredAt: timestampInputSchema,
    /** Defaults to the organisation's. */
    timezone: deviceTimezoneSchema,
    location: optionalLineSchema,
    description: createParagraphSchema(TEXT_LIMITS.note).min(1),
    injury: optionalNoteSchema,
    equipment: optionalLineSchema,
});
export type IncidentInput = z.input<typeof incidentInputSchema>;

export const incidentFollowUpSchema = z.object({
    /** `kind`, `calendarDate` and `time` correct the report, in its time zone. An omitted one is unchanged. */
    kind: incidentKindSchema.optional(),
    calendarDate: calendarDateSchema.optional(),
    time: z.iso.time({ precision: -1 }).optional(),
    firstDayOff: optionalDateSchema,
    /** Null while the person is still off. */
    lastDayOff: optionalDateSchema,
    cause: optionalNoteSchema,
    actionTaken: optionalNoteSchema,
    reportStatus: incidentReportStatusSchema.default('undecided'),
    reportedOn: optionalDateSchema,
    reportMethod: optionalLineSchema,
    reportReference: optionalLineSchema,
});
export type IncidentFollowUp = z.output<typeof incidentFollowUpSchema>;

export const incidentMoveSchema = z.object({ userId: idSchema, version: versionInputSchema });
export type IncidentMove = z.output<typeof incidentMoveSchema>;

export const incidentsQuerySchema = pageQuerySchema.extend({
    ...teamFilterSchema.shape,
    scope: z.enum(['own']).optional(),
    /** `new` selects the incidents without a follow-up. */
    filter: z.enum(['all', 'new']).default('all'),
});
export type IncidentsQuery = z.output<typeof incidentsQuerySchema>;

export const incidentCountsSchema = z.object({ newCount: z.int() });
