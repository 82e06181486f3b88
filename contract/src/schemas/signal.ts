import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { checkInSchema } from './check-in.ts';
import { localIdSchema, personReferenceSchema, timestampSchema } from './common.ts';
import { createParagraphSchema } from './text.ts';

/** In display order. */
export const SIGNAL_KINDS = ['not_safe', 'confidential_answer', 'low_week'] as const;
const signalKindSchema = z.enum(SIGNAL_KINDS);
export type SignalKind = z.infer<typeof signalKindSchema>;

/** The number of days, ending today, whose moods an entry holds. */
export const ENTRY_MOOD_DAY_COUNT = 14;

/** One row of "May need support". It holds nothing that the person wrote, so reading it is not an access event. */
export const signalSummarySchema = z.object({
    person: personReferenceSchema,
    kinds: z.array(signalKindSchema),
    listedAt: timestampSchema,
});
export type SignalSummary = z.infer<typeof signalSummarySchema>;

const signalReasonSchema = z.object({
    kind: signalKindSchema,
    /** The calendar date of the latest signal with this reason. */
    date: z.string(),
    /** Null unless `kind` is `confidential_answer`. */
    questionText: z.string().nullable(),
    optionLabel: z.string().nullable(),
});
export type SignalReason = z.infer<typeof signalReasonSchema>;

export const signalEntrySchema = z.object({
    person: personReferenceSchema.extend({ email: z.string() }),
    /** Empty when contacts cover every signal. */
    reasons: z.array(signalReasonSchema),
    /** The latest signal in `reasons`, or null if there is none. */
    lastSignalId: z.int().nullable(),
    /** The lowest mood of each recent day that has a check-in. */
    moods: z.array(z.object({ date: z.string(), mood: z.int() })),
    /** The latest recent flagged check-ins with a note, newest first. */
    checkIns: z.array(checkInSchema),
    /** The latest contacts, newest first. `authorName` is null when that person has deleted their account. */
    contacts: z.array(
        z.object({ id: z.string(), authorName: z.string().nullable(), note: z.string(), createdAt: timestampSchema })
    ),
});
export type SignalEntry = z.infer<typeof signalEntrySchema>;

export const signalContactInputSchema = z.object({
    localId: localIdSchema,
    note: createParagraphSchema(TEXT_LIMITS.note).min(1),
    /** That of the entry which the administrator read. A later signal keeps the person on the list. */
    lastSignalId: z.int().min(1),
});
export type SignalContactInput = z.output<typeof signalContactInputSchema>;
