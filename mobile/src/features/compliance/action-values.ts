import { actionUpdateSchema, type Action } from '@nookwell/contract';
import type * as z from 'zod';

export const actionFormSchema = actionUpdateSchema.omit({ version: true });
export type ActionValues = z.input<typeof actionFormSchema>;
export type ActionBody = z.output<typeof actionFormSchema>;

export function createActionValues(action: Action): ActionValues {
    return {
        assigneeId: action.assignee?.id ?? null,
        dueDate: action.dueDate,
        instruction: action.instruction ?? '',
        isCompleted: action.status === 'completed',
        completionNote: action.completionNote ?? '',
    };
}
