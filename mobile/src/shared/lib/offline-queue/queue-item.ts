import { apiRoutes, ERROR_STATUSES, type ErrorCode, type RouteDefinition, type RouteRequest } from '@nookwell/contract';
import * as z from 'zod';

import { ApiError } from '@shared/api/errors';
import { type UntypedRequest } from '@shared/api/http-client';

const RISK_ROUTES = [apiRoutes.getAssessmentState, apiRoutes.getAssessment, apiRoutes.getRiskRecord];

/**
 * `target` selects which items replace each other: only the newest is kept per `localId`, per `params.id` or per user.
 * `staleRoutes` are invalidated once an item is sent.
 */
export const QUEUE_KINDS = {
    checkIn: { route: apiRoutes.createCheckIn, target: 'localId', staleRoutes: [apiRoutes.listCheckIns] },
    supportRequest: {
        route: apiRoutes.createSupportRequest,
        target: 'localId',
        staleRoutes: [apiRoutes.listSupportRequests],
    },
    authorReply: {
        route: apiRoutes.createSupportReply,
        target: 'localId',
        staleRoutes: [apiRoutes.listSupportRequests],
    },
    readerReply: {
        route: apiRoutes.createSupportReply,
        target: 'localId',
        staleRoutes: [apiRoutes.getSupportRequest, apiRoutes.listSupportRequests, apiRoutes.getDashboard],
    },
    incident: {
        route: apiRoutes.createIncident,
        target: 'localId',
        staleRoutes: [apiRoutes.listIncidents, apiRoutes.countIncidents],
    },
    assessmentDraft: { route: apiRoutes.saveDraft, target: 'user', staleRoutes: [apiRoutes.getAssessmentState] },
    riskItemUpdate: { route: apiRoutes.updateRiskItem, target: 'id', staleRoutes: RISK_ROUTES },
    trainingCompletion: { route: apiRoutes.setTrainingCompletion, target: 'id', staleRoutes: [apiRoutes.listTraining] },
    actionRequest: { route: apiRoutes.requestAction, target: 'id', staleRoutes: RISK_ROUTES },
    actionCompletion: { route: apiRoutes.completeAction, target: 'id', staleRoutes: RISK_ROUTES },
    reassessment: {
        route: apiRoutes.reportWorkspaceChange,
        target: 'user',
        staleRoutes: [apiRoutes.getAssessmentState],
    },
    nameChange: { route: apiRoutes.updateMe, target: 'user', staleRoutes: [] },
    reminderMute: { route: apiRoutes.updateMe, target: 'user', staleRoutes: [] },
    languageChange: { route: apiRoutes.updateMe, target: 'user', staleRoutes: [] },
    workingWeekdays: { route: apiRoutes.updateWorkingDays, target: 'user', staleRoutes: [apiRoutes.getWorkingDays] },
    awayUntil: { route: apiRoutes.updateWorkingDays, target: 'user', staleRoutes: [apiRoutes.getWorkingDays] },
} satisfies Record<
    string,
    { route: RouteDefinition; target: 'localId' | 'id' | 'user'; staleRoutes: RouteDefinition[] }
>;

export type QueueKind = keyof typeof QUEUE_KINDS;

export type QueueRequest<Kind extends QueueKind> = RouteRequest<(typeof QUEUE_KINDS)[Kind]['route']>;

/** A `sent` item is kept until cached lists hold its record. A `rejected` one is never retried. */
export type QueueItemStatus = 'queued' | 'sent' | 'rejected';

export interface QueueItemState {
    targetId: string;
    /** Milliseconds since the epoch, and unique within one queue. */
    enqueuedAt: number;
    status: QueueItemStatus;
    sentAt: number | null;
    errorCode: ErrorCode | null;
    /** False when writing the item to storage failed, so that a restart would lose it. */
    isPersisted: boolean;
    isFirstAttemptPending: boolean;
}

export type QueueItem<Kind extends QueueKind = QueueKind> = {
    [ItemKind in Kind]: QueueItemState & { kind: ItemKind; request: QueueRequest<ItemKind> };
}[Kind];

export type DeliveryStatus = QueueItemStatus | 'sending';

export function getDeliveryStatus({ status, isFirstAttemptPending }: QueueItemState): DeliveryStatus {
    return status === 'queued' && isFirstAttemptPending ? 'sending' : status;
}

/** True once the first attempt has failed, so that a request in flight shows no offline state. */
export function isAwaitingRetry(item: QueueItemState): boolean {
    return getDeliveryStatus(item) === 'queued';
}

export function isProfileChange({ kind }: QueueItem): boolean {
    return QUEUE_KINDS[kind].route === apiRoutes.updateMe;
}

/** Such an item is stored only until it is sent. */
export function isAboutAnotherPerson({ kind, request }: QueueItem): boolean {
    return kind === 'readerReply' || (kind === 'incident' && request.body.userId !== undefined);
}

/** "Delete my data" keeps the profile and accident records, and so their unsent items. */
export function survivesDataDeletion(item: QueueItem): boolean {
    return item.kind === 'incident' ? item.status !== 'sent' : item.status === 'queued' && isProfileChange(item);
}

export function getRejectionError({ errorCode }: QueueItemState): ApiError | null {
    return errorCode && new ApiError(ERROR_STATUSES[errorCode], errorCode);
}

export function getLocalId(record: unknown): string | undefined {
    return z.object({ localId: z.string() }).safeParse(record).data?.localId;
}

export function getTargetId(kind: QueueKind, request: UntypedRequest): string {
    const { target } = QUEUE_KINDS[kind];
    const targetId = { localId: getLocalId(request.body), id: request.params?.id, user: 'user' }[target];
    if (targetId === undefined) throw new Error(`A request of kind ${kind} requires ${target}`);
    return targetId;
}

export function getItemKey(item: { kind: QueueKind; targetId: string }): string {
    return `${item.kind}/${item.targetId}`;
}
