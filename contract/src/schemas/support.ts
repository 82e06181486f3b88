import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import {
    localIdSchema,
    pageQuerySchema,
    personReferenceSchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { allowBlank, createParagraphSchema } from './text.ts';

export const SUPPORT_CATEGORIES = ['mental_health', 'physical_safety', 'workload', 'other'] as const;
const supportCategorySchema = z.enum(SUPPORT_CATEGORIES);
export type SupportCategory = z.infer<typeof supportCategorySchema>;

export const urgencySchema = z.enum(['normal', 'urgent']);
export type Urgency = z.infer<typeof urgencySchema>;

const supportStatusSchema = z.enum(['open', 'acknowledged', 'closed']);
export type SupportStatus = z.infer<typeof supportStatusSchema>;

const adminNoteSchema = z.object({
    /** The author's display name; null when they have deleted their account. */
    by: z.string().nullable(),
    text: z.string(),
    at: timestampSchema,
});
export type AdminNote = z.infer<typeof adminNoteSchema>;

/** One author's open excess requests. `lastRequestId` is the newest, which `closeExcessRequests` takes. */
const excessRequestsSchema = z.object({ count: z.int(), lastRequestId: z.string() });
export type ExcessRequests = z.infer<typeof excessRequestsSchema>;

export const supportRequestSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    userId: z.string(),
    localId: z.string(),
    category: supportCategorySchema,
    urgency: urgencySchema,
    message: z.string().nullable(),
    status: supportStatusSchema,
    createdAt: timestampSchema,
    receivedAt: timestampSchema,
    acknowledgedBy: z.string().nullable(),
    acknowledgedAt: timestampSchema.nullable(),
    closedAt: timestampSchema.nullable(),
    // The remaining fields are sent only to an administrator who is not the request's author.
    person: personReferenceSchema.extend({ email: z.string(), removedAt: timestampSchema.nullish() }).optional(),
    acknowledgedByName: z.string().nullable().optional(),
    hasUndeliveredAlert: z.boolean().optional(),
    /** Whether the request followed five of its author's within an hour. It then sorts after the others. */
    isExcess: z.boolean().optional(),
    /** Absent from lists, and when the author has none. */
    excessRequests: excessRequestsSchema.optional(),
    /** Absent from lists. */
    adminNotes: z.array(adminNoteSchema).optional(),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportRequestInputSchema = z.object({
    localId: localIdSchema,
    category: supportCategorySchema,
    urgency: urgencySchema,
    message: allowBlank(createParagraphSchema(TEXT_LIMITS.supportMessage)),
    /** When the person tapped; the server caps it at the time of receipt. */
    createdAt: timestampInputSchema.optional(),
});
export type SupportRequestInput = z.input<typeof supportRequestInputSchema>;

export const adminNoteTextSchema = createParagraphSchema(TEXT_LIMITS.note).min(1);

export const supportUpdateSchema = z
    .object({
        status: z.enum(['acknowledged', 'closed']),
        adminNote: adminNoteTextSchema,
        /** Identifies `adminNote`: a repeat with the same text adds no second note. */
        localId: localIdSchema,
    })
    .partial()
    .refine(update => update.status !== undefined || update.adminNote !== undefined, 'status or adminNote is required');

export const supportQuerySchema = pageQuerySchema.extend({
    status: supportStatusSchema.optional(),
    /** Defaults to `queue` for an administrator, and to `own` for an employee. */
    scope: z.enum(['own', 'queue']).optional(),
});

/** The whole payload of a push alert: it holds no name, category or message. */
export const supportAlertSchema = z.object({ requestId: z.string(), urgency: urgencySchema, isReminder: z.boolean() });
export type SupportAlert = z.infer<typeof supportAlertSchema>;
