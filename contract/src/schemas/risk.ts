import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import {
    calendarDateSchema,
    idSchema,
    optionalNoteSchema,
    personReferenceSchema,
    riskColourSchema,
    timestampInputSchema,
    timestampSchema,
} from './common.ts';
import { createParagraphSchema } from './text.ts';
import { versionInputSchema, versionSchema } from './version.ts';

const noteSchema = createParagraphSchema(TEXT_LIMITS.note);

export const ACTION_KINDS = ['equipment', 'eye_test', 'advice'] as const;
const actionKindSchema = z.enum(ACTION_KINDS);
export type ActionKind = z.infer<typeof actionKindSchema>;

/**
 * What is being done about one risk item, which has at most one open action: the employee requested it, or an
 * administrator added it. It follows its risk while it is open. Its assignee is an administrator or the employee.
 */
export const actionSchema = z.object({
    id: z.string(),
    riskItemId: z.string(),
    kind: actionKindSchema,
    note: z.string().nullable(),
    /** False if an administrator added it; `kind` is then `advice`. */
    isRequested: z.boolean().default(true),
    /** What an administrator wrote should be done. */
    instruction: z.string().nullable().default(null),
    status: z.enum(['requested', 'assigned', 'completed']),
    assignee: personReferenceSchema.nullable(),
    dueDate: z.string().nullable(),
    completionNote: z.string().nullable(),
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    /** The `actorName` of the completion in the timeline. */
    completedByName: z.string().nullable().default(null),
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
    /** Omitted, it stays as it is. */
    instruction: noteSchema.optional(),
    isCompleted: z.boolean(),
    completionNote: optionalNoteSchema,
    version: versionInputSchema,
});

export const actionAssignmentSchema = z.object({
    instruction: noteSchema.min(1),
    assigneeId: idSchema,
    dueDate: calendarDateSchema,
});

export const actionCompletionSchema = z.object({
    completionNote: optionalNoteSchema,
    version: versionInputSchema,
    /** When the person tapped. */
    createdAt: timestampInputSchema.optional(),
});

export const actionWithRiskSchema = actionSchema.extend({
    assessmentId: z.string(),
    riskTitle: z.string(),
    /** That of its risk item. A response cached without it counts as confidential. */
    isConfidential: z.boolean().default(true),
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

/** `new` selects the open requests for help that have no assignee. */
export const actionFilterSchema = z.enum(['open', 'new', 'overdue', 'completed']);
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
    /** When an administrator confirmed the current resolution. A resolved red item without it awaits a check. */
    confirmedAt: timestampSchema.nullable().default(null),
    /** The latest reopening by an administrator. Both stay when the item is resolved again. */
    reopenedAt: timestampSchema.nullable().default(null),
    reopenComment: z.string().nullable().default(null),
    /** The open action, or else the one that was completed last. */
    action: actionSchema.nullable(),
    /** The other actions, in the order of their completion. */
    previousActions: z.array(actionSchema).default([]),
});
export type RiskItem = z.infer<typeof riskItemSchema>;

export const riskItemUpdateSchema = z.object({
    status: riskItemStatusSchema,
    resolvedNote: optionalNoteSchema,
    /** If true, a blank `resolvedNote` does not delete the note of a resolution that another phone has sent. */
    keepsStoredNote: z.boolean().optional(),
    /** The item's `reopenedAt` as the person saw it. Omitted, every reopening before `createdAt` counts as seen. */
    seenReopenedAt: timestampInputSchema.nullish(),
    /** When the person tapped. */
    createdAt: timestampInputSchema.optional(),
});

/** One row of the administrator's list of open risks. */
export const openRiskSchema = riskItemSchema
    .pick({ id: true, assessmentId: true, section: true, title: true, colour: true, severity: true })
    .extend({ person: personReferenceSchema });
export type OpenRisk = z.infer<typeof openRiskSchema>;

/** One row of the administrator's list of resolved red risks that await a check. */
export const uncheckedRiskSchema = openRiskSchema.extend({
    resolvedAt: timestampSchema,
});
export type UncheckedRisk = z.infer<typeof uncheckedRiskSchema>;

/** `resolvedAt` identifies the resolution that the administrator saw. */
export const riskConfirmationSchema = z.object({ resolvedAt: timestampInputSchema });
export const riskReopeningSchema = riskConfirmationSchema.extend({ comment: noteSchema.min(1) });

const riskEventSchema = z.object({
    /** `assigned` without `assigneeName` is any other change to an action. */
    type: z.enum([
        'found',
        'help_requested',
        'assigned',
        'action_completed',
        'action_reopened',
        'resolved',
        'resolution_undone',
        'reopened',
        'confirmed',
    ]),
    /** The name at the time. Null if it was not recorded, or that person has deleted their account. */
    actorName: z.string().nullable(),
    assigneeName: z.string().nullable(),
    dueDate: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: timestampSchema,
});
export type RiskEvent = z.infer<typeof riskEventSchema>;

export const riskRecordSchema = riskItemSchema.extend({
    person: personReferenceSchema,
    questionText: z.string(),
    optionLabel: z.string(),
    scope: actionSummarySchema.shape.scope,
    isSuperseded: z.boolean(),
    isPersonRemoved: z.boolean(),
    /** The caller can add an action: the item is current, within their scope, and its person is not removed. */
    canManage: z.boolean(),
    /** The caller can also confirm or reopen it. For their own item, only a sole administrator can. */
    canCheck: z.boolean(),
    /** Oldest first. */
    timeline: z.array(riskEventSchema),
});
export type RiskRecord = z.infer<typeof riskRecordSchema>;

export const followUpCountsSchema = z.object({
    newRequestCount: z.int(),
    overdueActionCount: z.int(),
    uncheckedRiskCount: z.int(),
});
export type FollowUpCounts = z.infer<typeof followUpCountsSchema>;
