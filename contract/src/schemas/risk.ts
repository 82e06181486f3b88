import * as z from 'zod';
import {
    calendarDateSchema,
    idSchema,
    optionalNoteSchema,
    personReferenceSchema,
    riskColourSchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { versionInputSchema, versionSchema } from './version.ts';

export const ACTION_KINDS = ['equipment', 'eye_test', 'advice'] as const;
const actionKindSchema = z.enum(ACTION_KINDS);
export type ActionKind = z.infer<typeof actionKindSchema>;

/** An employee's request for help with one risk item, which has at most one. It follows its risk while it is open. */
export const actionSchema = z.object({
    id: z.string(),
    riskItemId: z.string(),
    kind: actionKindSchema,
    note: z.string().nullable(),
    status: z.enum(['requested', 'assigned', 'completed']),
    assignee: personReferenceSchema.nullable(),
    dueDate: z.string().nullable(),
    completionNote: z.string().nullable(),
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    version: versionSchema,
});
export type Action = z.infer<typeof actionSchema>;

export const actionInputSchema = z.object({
    kind: actionKindSchema,
    note: optionalNoteSchema,
    /** When the person tapped. */
    createdAt: timestampInputSchema.optional(),
});

export const actionUpdateSchema = z.object({
    assigneeId: idSchema.nullable(),
    dueDate: calendarDateSchema.nullable(),
    isCompleted: z.boolean(),
    completionNote: optionalNoteSchema,
    version: versionInputSchema,
});

export const actionWithRiskSchema = actionSchema.extend({
    assessmentId: z.string(),
    riskTitle: z.string(),
    colour: riskColourSchema,
});
export type ActionWithRisk = z.infer<typeof actionWithRiskSchema>;

/** One row of the Actions list. An action stays listed when its assessment is superseded. */
export const actionSummarySchema = actionWithRiskSchema.extend({
    person: personReferenceSchema,
    /** The scope that handles the action, and that its assignee's scope must cover. */
    scope: z.enum(['wellbeing', 'workstation']),
    /** A removed person's action is listed only if it is completed, and cannot be reopened. */
    isPersonRemoved: z.boolean(),
    isOverdue: z.boolean(),
});
export type ActionSummary = z.infer<typeof actionSummarySchema>;

export const actionFilterSchema = z.enum(['open', 'overdue', 'completed']);
export type ActionFilter = z.infer<typeof actionFilterSchema>;

const riskItemStatusSchema = z.enum(['open', 'resolved']);

export const riskItemSchema = z.object({
    id: z.string(),
    assessmentId: z.string(),
    userId: z.string(),
    questionId: z.string(),
    section: z.string(),
    title: z.string(),
    colour: riskColourSchema,
    severity: z.int(),
    advice: z.string(),
    trainingIds: z.array(z.string()),
    status: riskItemStatusSchema,
    resolvedNote: z.string().nullable(),
    resolvedAt: timestampSchema.nullable(),
    action: actionSchema.nullable(),
});
export type RiskItem = z.infer<typeof riskItemSchema>;

export const riskItemUpdateSchema = z.object({
    status: riskItemStatusSchema,
    resolvedNote: optionalNoteSchema,
    /** When the person tapped. */
    createdAt: timestampInputSchema.optional(),
});

/** One row of the administrator's list of open risks. */
export const openRiskSchema = riskItemSchema
    .pick({ id: true, assessmentId: true, section: true, title: true, colour: true, severity: true })
    .extend({ person: personReferenceSchema });
export type OpenRisk = z.infer<typeof openRiskSchema>;
