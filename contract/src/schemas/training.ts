import * as z from 'zod';
import { MAX_TRAINING_DURATION_MIN, TEXT_LIMITS } from '../limits.ts';
import { localIdSchema, markdownSchema, timestampSchema, titleSchema } from './common.ts';
import { ACTIVITY_NAMES, drawingInputSchema, storedNameSchema } from './drawing.ts';
import { createLineSchema } from './text.ts';
import { versionInputSchema, versionSchema } from './version.ts';

export const trainingItemSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    type: z.enum(['video', 'guide']),
    title: z.string(),
    videoUrl: z.string().nullable(),
    markdown: z.string().nullable(),
    durationMin: z.int().nullable(),
    /** A `DrawingName`. */
    cover: storedNameSchema,
    /** The `ActivityName` that a guide starts. Its `markdown` is then the introduction. */
    activity: storedNameSchema,
    version: versionSchema,
});
export type TrainingItem = z.infer<typeof trainingItemSchema>;

/** One row of the library, with one user's completion. */
export const trainingSummarySchema = trainingItemSchema.omit({ markdown: true }).extend({
    completedAt: timestampSchema.nullable(),
    /** True only in a person's record, which keeps the completions of deleted items. */
    isDeleted: z.boolean().default(false),
});
export type TrainingSummary = z.infer<typeof trainingSummarySchema>;

export const videoUrlSchema = createLineSchema(TEXT_LIMITS.url)
    .overwrite(url => url.replace(/^https:/i, 'https:').replaceAll(' ', '%20'))
    .regex(/^https:\/\/[^/?#%]+([/?#].*)?$/, 'videoUrl must be an https URL');

const trainingFields = {
    title: titleSchema,
    durationMin: z.int().min(1).max(MAX_TRAINING_DURATION_MIN).nullable().default(null),
    cover: drawingInputSchema,
};

const videoInputSchema = z.object({ type: z.literal('video'), ...trainingFields, videoUrl: videoUrlSchema });
const guideInputSchema = z.object({
    type: z.literal('guide'),
    ...trainingFields,
    markdown: markdownSchema,
    /** An update that omits it keeps the stored name. */
    activity: z.enum(ACTIVITY_NAMES).nullable().optional(),
});

export const trainingInputSchema = z.discriminatedUnion('type', [videoInputSchema, guideInputSchema]);
export type TrainingInput = z.input<typeof trainingInputSchema>;

export const trainingCreationSchema = z.discriminatedUnion('type', [
    videoInputSchema.extend({ localId: localIdSchema.optional() }),
    guideInputSchema.extend({ localId: localIdSchema.optional() }),
]);

export const trainingUpdateSchema = z.discriminatedUnion('type', [
    videoInputSchema.extend({ version: versionInputSchema }),
    guideInputSchema.extend({ version: versionInputSchema }),
]);

export const trainingCompletionSchema = z.object({
    userId: z.string(),
    trainingId: z.string(),
    completedAt: timestampSchema.nullable(),
});
