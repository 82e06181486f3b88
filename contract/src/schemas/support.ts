import * as z from 'zod';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits.ts';
import { getDialString } from '../rules/phone-number.ts';
import {
    idSchema,
    localIdSchema,
    pageQuerySchema,
    personReferenceSchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { allowBlank, createLineSchema, createParagraphSchema, normalisePastedText } from './text.ts';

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

export const supportReplySchema = z.object({
    id: z.string(),
    localId: z.string(),
    /** False for a reader's reply. */
    isFromAuthor: z.boolean(),
    /** The id, and the display name at the time. Both are null when the sender has deleted their account. */
    senderId: z.string().nullable(),
    senderName: z.string().nullable(),
    text: z.string(),
    /** The time of receipt. */
    createdAt: timestampSchema,
});
export type SupportReply = z.infer<typeof supportReplySchema>;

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
    acknowledgedByName: z.string().nullable().optional(),
    closedBy: z.string().nullable().optional(),
    closedByName: z.string().nullable().optional(),
    /** The author's choice. Null stands for every administrator who handles wellbeing, later ones included. */
    readerIds: z.array(z.string()).nullable().optional(),
    // The next five fields are absent from the queue's list.
    /** Who can read the request now. When it is empty, the author can choose again. */
    readers: z.array(personReferenceSchema).optional(),
    /** Oldest first. */
    replies: z.array(supportReplySchema).optional(),
    callbackPhone: z.string().nullable().optional(),
    countryCode: z.string().nullable().optional(),
    /** Null when the author was not asked. */
    isMailEnabled: z.boolean().nullable().optional(),
    // The next two fields are sent only to the author.
    /** Counts the readers' replies and their closure. One is unread while it exceeds `seenUpdateCount`. */
    updateCount: z.int().optional(),
    seenUpdateCount: z.int().optional(),
    // The remaining fields are sent only to a reader.
    person: personReferenceSchema.extend({ email: z.string(), removedAt: timestampSchema.nullish() }).optional(),
    /** The time of the author's last reply, until a reader replies or closes the request. */
    authorRepliedAt: timestampSchema.nullable().optional(),
    /** Whether the author's other data has been deleted, so that closing the request deletes it. */
    isErasurePending: z.boolean().optional(),
    hasUndeliveredAlert: z.boolean().optional(),
    /** Whether the request followed five of its author's within an hour. It then sorts after the others. */
    isExcess: z.boolean().optional(),
    /** Absent from lists, and when the author has none. */
    excessRequests: excessRequestsSchema.optional(),
    /** Absent from lists. */
    adminNotes: z.array(adminNoteSchema).optional(),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

const readerIdsSchema = z.array(idSchema).min(1).max(COUNT_LIMITS.readersPerSupportRequest);

export const supportRequestInputSchema = z.object({
    localId: localIdSchema,
    category: supportCategorySchema,
    urgency: urgencySchema,
    message: allowBlank(createParagraphSchema(TEXT_LIMITS.supportMessage)),
    /** When the person tapped; the server caps it at the time of receipt. */
    createdAt: timestampInputSchema.optional(),
    /** Only these administrators read it. One who cannot, on receipt, is omitted and never replaced by another. */
    readerIds: readerIdsSchema.nullish(),
    callbackPhone: allowBlank(
        createLineSchema(40)
            .overwrite(normalisePastedText)
            .refine(text => text === '' || getDialString(text) !== undefined, 'callbackPhone must be a phone number')
    ),
    /** ISO 3166-1 alpha-2. Readers see that country's crisis numbers. */
    countryCode: z
        .string()
        .regex(/^[A-Z]{2}$/, 'countryCode must be two capital letters')
        .nullish(),
    /** Whether the author gets an e-mail about each update. */
    isMailEnabled: z.boolean().default(true),
});
export type SupportRequestInput = z.input<typeof supportRequestInputSchema>;

/** How many of the author's replies a reader's screen showed. Without it, all count as seen. */
const seenReplyCountSchema = z.int32().min(0).optional();

export const supportReplyInputSchema = z.object({
    localId: localIdSchema,
    text: createParagraphSchema(TEXT_LIMITS.supportMessage).min(1),
    /** A reply of the author's beyond this count still awaits an answer. */
    seenReplyCount: seenReplyCountSchema,
});

export const supportReadersInputSchema = z.object({ readerIds: readerIdsSchema });

export const supportSeenInputSchema = z.object({ updateCount: z.int32().min(0) });

export const adminNoteTextSchema = createParagraphSchema(TEXT_LIMITS.note).min(1);

export const supportUpdateSchema = z
    .object({
        status: z.enum(['acknowledged', 'closed']),
        adminNote: adminNoteTextSchema,
        /** Identifies `adminNote`: a repeat with the same text adds no second note. */
        localId: localIdSchema,
        /** A reply of the author's beyond this count refuses the closure with `edit_conflict`. */
        seenReplyCount: seenReplyCountSchema,
    })
    .partial()
    .refine(update => update.status !== undefined || update.adminNote !== undefined, 'status or adminNote is required');

export const supportQuerySchema = pageQuerySchema.extend({
    status: supportStatusSchema.optional(),
    /** Lists only the requests whose author wrote the last reply. */
    filter: z.literal('awaiting_reply').optional(),
    /** Defaults to `queue` for an administrator who handles wellbeing, and otherwise to `own`. */
    scope: z.enum(['own', 'queue']).optional(),
});

/** The whole payload of a push alert: it holds no name, category or message. */
export const supportAlertSchema = z.object({ requestId: z.string(), urgency: urgencySchema, isReminder: z.boolean() });
export type SupportAlert = z.infer<typeof supportAlertSchema>;
