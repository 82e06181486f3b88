import { errorBodySchema } from '@nookwell/contract';
import * as z from 'zod';

// A released format is frozen. It checks types but no limits, and shares no schema with a route: an item that a
// route no longer accepts must still load, so that the API can reject it and the user can edit its text.

const optionalText = z.string().nullish();
const createdAt = z.string().optional();

function createFormat1Schema<Kind extends string, Request extends z.ZodRawShape>(kind: Kind, request: Request) {
    return z.object({
        kind: z.literal(kind),
        request: z.object(request),
        targetId: z.string(),
        enqueuedAt: z.number(),
        status: z.enum(['queued', 'sent', 'rejected']),
        sentAt: z.number().nullable(),
        // A code that the API no longer defines must not make the item unreadable.
        errorCode: errorBodySchema.shape.code.nullable().catch('invalid_request'),
    });
}

const format1Schema = z.discriminatedUnion('kind', [
    createFormat1Schema('checkIn', {
        body: z.looseObject({
            localId: z.string(),
            mood: z.number(),
            source: z.enum(['manual', 'scheduled']),
            workingSafely: z.boolean().nullish(),
            note: optionalText,
            createdAt,
        }),
    }),
    createFormat1Schema('supportRequest', {
        body: z.looseObject({
            localId: z.string(),
            category: z.enum(['mental_health', 'physical_safety', 'workload', 'other']),
            urgency: z.enum(['normal', 'urgent']),
            message: optionalText,
            createdAt,
        }),
    }),
    createFormat1Schema('assessmentDraft', {
        body: z.looseObject({
            localId: z.string(),
            answers: z.array(z.looseObject({ questionId: z.string(), optionId: z.string() })),
            createdAt,
        }),
    }),
    createFormat1Schema('riskItemUpdate', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ status: z.enum(['open', 'resolved']), resolvedNote: optionalText }),
    }),
    createFormat1Schema('trainingCompletion', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ isCompleted: z.boolean(), createdAt }),
    }),
    createFormat1Schema('actionRequest', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ kind: z.enum(['equipment', 'eye_test', 'advice']), note: optionalText }),
    }),
    createFormat1Schema('reassessment', { body: z.looseObject({ createdAt }) }),
    createFormat1Schema('nameChange', { body: z.looseObject({ displayName: z.string().optional() }) }),
    createFormat1Schema('reminderMute', { body: z.looseObject({ muteReminder: z.boolean().optional() }) }),
]);

/** An item in the current format. `tsc` fails when a route's request type and this type diverge. */
export type StoredQueueItem = z.output<typeof format1Schema>;

export const STORED_QUEUE_ITEM_SCHEMAS = { 1: format1Schema };
