import * as z from 'zod';
import { COUNT_LIMITS } from '../limits.ts';
import {
    idSchema,
    localIdSchema,
    personReferenceSchema,
    riskColourSchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { actionWithRiskSchema, riskItemSchema } from './risk.ts';

const answerSchema = z.object({ questionId: idSchema, optionId: idSchema });
export type Answer = z.infer<typeof answerSchema>;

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

export const assessmentInputSchema = z.object({
    localId: localIdSchema,
    answers: z
        .array(answerSchema)
        .max(COUNT_LIMITS.questions)
        .refine(
            answers => new Set(answers.map(answer => answer.questionId)).size === answers.length,
            'answers must not repeat a questionId'
        ),
    /** When the person last answered. */
    createdAt: timestampInputSchema.optional(),
});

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

export const assessmentStateSchema = z.object({
    draft: assessmentSchema.nullable(),
    latest: assessmentDetailSchema.nullable(),
    reassessment: reassessmentSchema.nullable(),
    /** The actions of superseded assessments that are not completed, oldest first. A phone's cache may lack the field. */
    earlierOpenActions: z.array(actionWithRiskSchema).default([]),
    /** Those that were completed in the last 30 days. */
    earlierCompletedActions: z.array(actionWithRiskSchema).optional(),
});
