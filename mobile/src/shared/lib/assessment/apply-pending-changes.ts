import type { Action, RiskItem } from '@nookwell/contract';
import { isAwaitingRetry, type QueueItem } from '@shared/lib/offline-queue/queue-item';

/** A risk item with the changes that the server has not yet returned. */
export interface LocalRiskItem extends RiskItem {
    isUpdateQueued?: boolean;
    isActionQueued?: boolean;
}

function createLocalAction({ targetId, request, enqueuedAt }: QueueItem<'actionRequest'>): Action {
    return {
        id: targetId,
        riskItemId: targetId,
        kind: request.body.kind,
        note: request.body.note ?? null,
        isRequested: true,
        instruction: null,
        status: 'requested',
        assignee: null,
        dueDate: null,
        completionNote: null,
        createdAt: request.body.createdAt ?? new Date(enqueuedAt).toISOString(),
        completedAt: null,
        completedByName: null,
        version: 0,
    };
}

function applyUpdate(riskItem: LocalRiskItem, update: QueueItem<'riskItemUpdate'> | undefined): LocalRiskItem {
    if (!update) return riskItem;
    const { status, resolvedNote, createdAt = new Date(update.enqueuedAt).toISOString() } = update.request.body;
    const isResolved = status === 'resolved';
    return {
        ...riskItem,
        status,
        resolvedNote: (isResolved && resolvedNote) || null,
        resolvedAt: isResolved ? createdAt : null,
        confirmedAt: null,
        isUpdateQueued: isAwaitingRetry(update),
    };
}

function applyActionRequest(riskItem: LocalRiskItem, request: QueueItem<'actionRequest'> | undefined): LocalRiskItem {
    if (!request || riskItem.action?.isRequested) return riskItem;
    return { ...riskItem, action: createLocalAction(request), isActionQueued: isAwaitingRetry(request) };
}

export function applyPendingCompletion<Value extends Action>(
    action: Value,
    completions: readonly QueueItem<'actionCompletion'>[]
): Value {
    const completion = completions.find(({ targetId }) => targetId === action.id);
    if (!completion) return action;
    const { completionNote, createdAt = new Date(completion.enqueuedAt).toISOString() } = completion.request.body;
    return { ...action, status: 'completed', completionNote: completionNote || null, completedAt: createdAt };
}

export function applyPendingChanges(
    riskItems: readonly RiskItem[],
    updates: readonly QueueItem<'riskItemUpdate'>[],
    actionRequests: readonly QueueItem<'actionRequest'>[],
    completions: readonly QueueItem<'actionCompletion'>[]
): LocalRiskItem[] {
    return riskItems.map(riskItem => {
        const targetsRiskItem = ({ targetId }: QueueItem) => targetId === riskItem.id;
        const action = riskItem.action && applyPendingCompletion(riskItem.action, completions);
        const updatedRiskItem = applyUpdate({ ...riskItem, action }, updates.find(targetsRiskItem));
        return applyActionRequest(updatedRiskItem, actionRequests.find(targetsRiskItem));
    });
}
