import { errorBodySchema } from '@nookwell/contract';
import * as z from 'zod';

// A released format is frozen. It checks types but no limits, and shares no schema with a route: an item that a
// route no longer accepts must still load, so that the API can reject it and the user can edit its text.

const optionalText = z.string().nullish();
const createdAt = z.string().optional();

function createItemSchema<Kind extends string, Request extends z.ZodRawShape>(kind: Kind, request: Request) {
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

/** The kinds whose shape is the same in formats 1 and 2. */
const unchangedItemSchemas = [
    createItemSchema('checkIn', {
        body: z.looseObject({
            localId: z.string(),
            mood: z.number(),
            source: z.enum(['manual', 'scheduled']),
            workingSafely: z.boolean().nullish(),
            note: optionalText,
            createdAt,
        }),
    }),
    createItemSchema('supportRequest', {
        body: z.looseObject({
            localId: z.string(),
            category: z.enum(['mental_health', 'physical_safety', 'workload', 'other']),
            urgency: z.enum(['normal', 'urgent']),
            message: optionalText,
            createdAt,
        }),
    }),
    createItemSchema('trainingCompletion', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ isCompleted: z.boolean(), createdAt }),
    }),
    createItemSchema('reassessment', { body: z.looseObject({ createdAt }) }),
    createItemSchema('nameChange', { body: z.looseObject({ displayName: z.string().optional() }) }),
    createItemSchema('reminderMute', { body: z.looseObject({ muteReminder: z.boolean().optional() }) }),
] as const;

const format1Schema = z.discriminatedUnion('kind', [
    ...unchangedItemSchemas,
    createItemSchema('assessmentDraft', {
        body: z.looseObject({
            localId: z.string(),
            answers: z.array(z.looseObject({ questionId: z.string(), optionId: z.string() })),
            createdAt,
        }),
    }),
    createItemSchema('riskItemUpdate', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ status: z.enum(['open', 'resolved']), resolvedNote: optionalText }),
    }),
    createItemSchema('actionRequest', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ kind: z.enum(['equipment', 'eye_test', 'advice']), note: optionalText }),
    }),
]);

const draftAnswerSchema = z.looseObject({
    questionId: z.string(),
    optionId: z.string().nullable(),
    answeredAt: z.string().optional(),
    questionText: z.string().optional(),
    optionLabel: z.string().optional(),
    isConfidential: z.boolean().optional(),
});

const replyRequestShape = {
    params: z.object({ id: z.string() }),
    body: z.looseObject({ localId: z.string(), text: z.string() }),
};

/** Format 2 holds a draft's unsent changes instead of all of its answers, and dates risk updates and action requests. */
const format2Schema = z.discriminatedUnion('kind', [
    ...unchangedItemSchemas,
    createItemSchema('assessmentDraft', {
        body: z.looseObject({
            localId: z.string(),
            answers: z.array(draftAnswerSchema),
            skippedQuestionIds: z.array(z.string()).optional(),
            startedAt: z.string().optional(),
            restartedAt: z.string().optional(),
            note: z.string().optional(),
            noteEditedAt: z.string().optional(),
            createdAt,
        }),
    }),
    createItemSchema('riskItemUpdate', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ status: z.enum(['open', 'resolved']), resolvedNote: optionalText, createdAt }),
    }),
    createItemSchema('actionRequest', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ kind: z.enum(['equipment', 'eye_test', 'advice']), note: optionalText, createdAt }),
    }),
    createItemSchema('actionCompletion', {
        params: z.object({ id: z.string() }),
        body: z.looseObject({ completionNote: optionalText, version: z.number(), createdAt }),
    }),
    createItemSchema('authorReply', replyRequestShape),
    createItemSchema('readerReply', replyRequestShape),
    createItemSchema('incident', {
        body: z.looseObject({
            localId: z.string(),
            userId: z.string().optional(),
            kind: z.enum(['injury', 'near_miss']),
            occurredAt: z.string(),
            location: optionalText,
            description: z.string(),
            injury: optionalText,
            equipment: optionalText,
        }),
    }),
    createItemSchema('languageChange', { body: z.looseObject({ language: z.enum(['en', 'de', 'es']).optional() }) }),
    createItemSchema('workingWeekdays', { body: z.looseObject({ weekdays: z.array(z.number()).optional() }) }),
    createItemSchema('awayUntil', { body: z.looseObject({ awayUntil: optionalText }) }),
]);

/** An item in the current format. `tsc` fails when a route's request type and this type diverge. */
export type StoredQueueItem = z.output<typeof format2Schema>;

/** In format 1, `enqueuedAt` is the only record of when a risk was updated or an action requested. */
function migrateFormat1Item(item: z.output<typeof format1Schema>): StoredQueueItem {
    if (item.kind !== 'riskItemUpdate' && item.kind !== 'actionRequest') return item;
    const body = { ...item.request.body, createdAt: new Date(item.enqueuedAt).toISOString() };
    return format2Schema.parse({ ...item, request: { ...item.request, body } });
}

export const STORED_QUEUE_ITEM_SCHEMAS = { 1: format1Schema.transform(migrateFormat1Item), 2: format2Schema };
