import * as z from 'zod';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits.ts';
import {
    idSchema,
    localIdSchema,
    personReferenceSchema,
    riskColourSchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { actionWithRiskSchema, riskItemSchema } from './risk.ts';
import { createParagraphSchema } from './text.ts';

/** Compared with the question's own text, so it is not normalised. A code point is at most two UTF-16 units. */
function createWordingSchema(maxCodePointCount: number) {
    return z
        .string()
        .max(2 * maxCodePointCount)
        .refine(
            text => !text.includes('\u0000') && !/[\uD800-\uDFFF]/u.test(text),
            'text must be valid Unicode without NUL'
        );
}

const answerSchema = z.object({
    questionId: idSchema,
    /** Null clears the answer. */
    optionId: idSchema.nullable(),
    /** When the person chose or cleared it. The default is `createdAt`. */
    answeredAt: timestampInputSchema.optional(),
    /** The question's text, the option's label and the promise as the person saw them. */
    questionText: createWordingSchema(TEXT_LIMITS.questionText).optional(),
    optionLabel: createWordingSchema(TEXT_LIMITS.optionLabel).optional(),
    isConfidential: z.boolean().optional(),
});
export type Answer = z.infer<typeof answerSchema>;

const draftAnswerSchema = z.object({
    questionId: z.string(),
    optionId: z.string().nullable(),
    answeredAt: timestampSchema,
    questionText: z.string().optional(),
    optionLabel: z.string().optional(),
    isConfidential: z.boolean().optional(),
});
export type DraftAnswer = z.infer<typeof draftAnswerSchema>;

/** What two phones merge. Only its author sees it. */
const draftContentSchema = z.object({
    startedAt: timestampSchema,
    restartedAt: timestampSchema.nullable(),
    /** Includes cleared answers, and those whose question has since been reworded or retired. */
    answers: z.array(draftAnswerSchema),
    skippedQuestionIds: z.array(z.string()),
    /** Absent until the person writes one. `text` is empty once they have deleted it. */
    note: z.object({ text: z.string(), editedAt: timestampSchema }).optional(),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

/** An answer with its question and option as they were when it was saved. */
const recordedAnswerSchema = z.object({
    questionId: z.string(),
    optionId: z.string(),
    section: z.string(),
    questionText: z.string(),
    optionLabel: z.string(),
    /** The option's `riskTitle`, or else the question with the chosen label. */
    title: z.string(),
    colour: riskColourSchema,
    severity: z.int(),
    advice: z.string(),
    trainingIds: z.array(z.string()),
    /** An employer's exports give a confidential answer as a count only. A phone's cache may lack the field. */
    isConfidential: z.boolean().default(false),
});
export type RecordedAnswer = z.infer<typeof recordedAnswerSchema>;

const signOffSchema = z.object({
    /** Null when that administrator has deleted their account. */
    administratorName: z.string().nullable(),
    comment: z.string().nullable(),
    signedAt: timestampSchema,
    /** True when a sole administrator signed off their own assessment. */
    isSelfSigned: z.boolean(),
    /** True when it was one of many low-risk assessments signed off at once. */
    isBulk: z.boolean().default(false),
});
export type SignOff = z.infer<typeof signOffSchema>;

export const assessmentSchema = z.object({
    id: z.string(),
    orgId: z.string(),
    userId: z.string(),
    localId: z.string(),
    status: z.enum(['draft', 'submitted', 'superseded']),
    answers: z.array(recordedAnswerSchema),
    startedAt: timestampSchema,
    submittedAt: timestampSchema.nullable(),
    overallLevel: riskColourSchema.nullable(),
    score: z.int(),
    signOff: signOffSchema.nullable(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const assessmentNoteSchema = z.object({ note: createParagraphSchema(TEXT_LIMITS.note) });

export const assessmentInputSchema = z.object({
    localId: localIdSchema,
    answers: z
        .array(answerSchema)
        .max(COUNT_LIMITS.questions)
        .refine(
            answers => new Set(answers.map(answer => answer.questionId)).size === answers.length,
            'answers must not repeat a questionId'
        ),
    /** The optional questions that the person saw and left unanswered. */
    skippedQuestionIds: z.array(idSchema).max(COUNT_LIMITS.questions).optional(),
    /** The answer to "Anything else?". In a draft, an empty text deletes it, and omitting it changes nothing. */
    note: assessmentNoteSchema.shape.note.optional(),
    /** When the person wrote `note`. The default is `createdAt`. */
    noteEditedAt: timestampInputSchema.optional(),
    /** When the draft was started. The default is the time of the first answer. */
    startedAt: timestampInputSchema.optional(),
    /** When the person chose to start again, which discards the earlier answers. */
    restartedAt: timestampInputSchema.optional(),
    /** When the person last answered. */
    createdAt: timestampInputSchema.optional(),
});
export type AssessmentInput = z.infer<typeof assessmentInputSchema>;

export const assessmentSummarySchema = assessmentSchema
    .omit({ answers: true, localId: true })
    .extend({ person: personReferenceSchema, redCount: z.int(), amberCount: z.int() });
export type AssessmentSummary = z.infer<typeof assessmentSummarySchema>;

/** How one question's rating differs from the previous assessment's. A phone's cache may lack the severities. */
const ratingChangeSchema = z.object({
    questionId: z.string(),
    /** The title of the more serious of the two answers. */
    title: z.string(),
    /** Null when the previous assessment has no answer to the question. */
    previousColour: riskColourSchema.nullable(),
    previousSeverity: z.int().nullable().default(null),
    colour: riskColourSchema,
    severity: z.int().nullable().default(null),
});
export type RatingChange = z.infer<typeof ratingChangeSchema>;

const improvementSchema = ratingChangeSchema.extend({ previousColour: riskColourSchema });
export type Improvement = z.infer<typeof improvementSchema>;

export const assessmentDetailSchema = assessmentSchema.extend({
    person: personReferenceSchema,
    riskItems: z.array(riskItemSchema),
    /** Also null for an administrator with scope `wellbeing`. A phone's cache may lack the field. */
    note: z.string().nullable().default(null),
    /** Null for a person's first assessment. */
    comparison: z
        .object({
            previousSubmittedAt: timestampSchema,
            previousScore: z.int(),
            improvements: z.array(improvementSchema),
            regressions: z.array(ratingChangeSchema).default([]),
        })
        .nullable(),
});
export type AssessmentDetail = z.infer<typeof assessmentDetailSchema>;

/** Makes the assessment due until the next submission. */
export const reassessmentSchema = z.object({
    reason: z.enum(['workspace_changed', 'administrator_request']),
    requestedAt: timestampSchema,
});
export type Reassessment = z.infer<typeof reassessmentSchema>;

/** A phone's cache may lack the field. */
const draftContentField = { draftContent: draftContentSchema.optional() };

export const assessmentStateSchema = z.object({
    draft: assessmentSchema.extend(draftContentField).nullable(),
    latest: assessmentDetailSchema.extend(draftContentField).nullable(),
    reassessment: reassessmentSchema.nullable(),
    /** The actions of superseded assessments that are not completed, oldest first. A phone's cache may lack the field. */
    earlierOpenActions: z.array(actionWithRiskSchema).default([]),
    /** Those that were completed in the last 30 days. */
    earlierCompletedActions: z.array(actionWithRiskSchema).optional(),
});
