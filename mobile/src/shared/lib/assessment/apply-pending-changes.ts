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
        status: 'requested',
        assignee: null,
        dueDate: null,
        completionNote: null,
        createdAt: request.body.createdAt ?? new Date(enqueuedAt).toISOString(),
        completedAt: null,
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
        isUpdateQueued: isAwaitingRetry(update),
    };
}

function applyActionRequest(riskItem: LocalRiskItem, request: QueueItem<'actionRequest'> | undefined): LocalRiskItem {
    if (!request || riskItem.action) return riskItem;
    return { ...riskItem, action: createLocalAction(request), isActionQueued: isAwaitingRetry(request) };
}

export function applyPendingChanges(
    riskItems: readonly RiskItem[],
    updates: readonly QueueItem<'riskItemUpdate'>[],
    actionRequests: readonly QueueItem<'actionRequest'>[]
): LocalRiskItem[] {
    return riskItems.map(riskItem => {
        const targetsRiskItem = ({ targetId }: QueueItem) => targetId === riskItem.id;
        const updatedRiskItem = applyUpdate(riskItem, updates.find(targetsRiskItem));
        return applyActionRequest(updatedRiskItem, actionRequests.find(targetsRiskItem));
    });
}
