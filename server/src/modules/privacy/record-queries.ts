import type { Database } from '../../database/connection.ts';
import { isActionVisible, isRiskItemVisible, type Viewer } from '../accounts/members/visibility.ts';

// The records that a person's own download and an administrator's export both hold.

export function listCheckIns(database: Database, userIds: string[]) {
    return database
        .selectFrom('checkIns')
        .select(['id', 'mood', 'workingSafely', 'note', 'source', 'isFlagged', 'createdAt', 'receivedAt', 'timezone'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
}

export function listSignals(database: Database, userIds: string[]) {
    return database
        .selectFrom('signals')
        .select(['kind', 'calendarDate', 'questionText', 'optionLabel', 'receivedAt', 'isContacted'])
        .where('userId', 'in', userIds)
        .orderBy('id')
        .execute();
}

/** Without `note`, which the app does not show to the person. */
export function selectSignalContacts(database: Database, userIds: string[]) {
    return database
        .selectFrom('signalContacts')
        .select(['authorName', 'createdAt'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt');
}

export function selectSupportRequests(database: Database, userIds: string[]) {
    return database
        .selectFrom('supportRequests')
        .select(['id', 'category', 'urgency', 'message', 'status', 'createdAt', 'receivedAt'])
        .select(['acknowledgedAt', 'acknowledgedByName', 'closedAt', 'closedByName'])
        .select(['readerIds', 'callbackPhone', 'countryCode', 'isMailEnabled'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt');
}

export async function collectRiskRecords(database: Database, viewer: Viewer & { orgId: string }, userIds: string[]) {
    return {
        riskItems: await database
            .selectFrom('riskItems')
            .select(['id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'advice'])
            .select(['status', 'resolvedNote', 'createdAt', 'resolvedAt'])
            .select(['confirmedAt', 'reopenedAt', 'reopenComment'])
            .where('orgId', '=', viewer.orgId)
            .where('userId', 'in', userIds)
            .where(isRiskItemVisible(viewer))
            .orderBy('createdAt')
            .execute(),
        riskEvents: await database
            .selectFrom('riskEvents')
            .innerJoin('riskItems', 'riskItems.id', 'riskItemId')
            .leftJoin('users as assignees', 'assignees.id', 'assigneeId')
            .select(['riskItemId', 'type', 'actorName', 'assignees.displayName as assigneeName', 'dueDate', 'note'])
            .select('riskEvents.createdAt')
            .where('riskItems.orgId', '=', viewer.orgId)
            .where('riskItems.userId', 'in', userIds)
            .where(isRiskItemVisible(viewer))
            .orderBy('riskEvents.id')
            .execute(),
        actions: await database
            .selectFrom('actions')
            .select(['id', 'riskItemId', 'kind', 'note', 'dueDate', 'completionNote', 'createdAt', 'completedAt'])
            .select(['isRequested', 'instruction'])
            .where('userId', 'in', userIds)
            .where(isActionVisible(viewer))
            .orderBy('createdAt')
            .execute(),
    };
}

export async function collectWorkstationRecords(database: Database, userIds: string[]) {
    return {
        trainingCompletions: await database
            .selectFrom('trainingCompletions')
            .innerJoin('trainingItems', 'trainingItems.id', 'trainingCompletions.trainingId')
            .select(['trainingId', 'title', 'completedAt'])
            .where('userId', 'in', userIds)
            .orderBy('completedAt')
            .execute(),
        lastReminders: await database
            .selectFrom('users')
            .select('remindedAt')
            .where('id', 'in', userIds)
            .where('remindedAt', 'is not', null)
            .orderBy('remindedAt')
            .execute(),
        reviewDates: await database
            .selectFrom('users')
            .select('reviewDueAt')
            .where('id', 'in', userIds)
            .where('reviewDueAt', 'is not', null)
            .orderBy('reviewDueAt')
            .execute(),
        incidents: await database
            .selectFrom('incidents')
            .select(['id', 'kind', 'occurredAt', 'timezone', 'location', 'description', 'injury', 'equipment'])
            .select([
                'personName',
                'recorderName',
                'isSelfReported',
                'receivedAt',
                'originalKind',
                'originalOccurredAt',
            ])
            .select(['firstDayOff', 'lastDayOff', 'cause', 'actionTaken', 'followedUpAt'])
            .select(['reportStatus', 'reportedOn', 'reportMethod', 'reportReference'])
            .where('userId', 'in', userIds)
            .orderBy('occurredAt')
            .execute(),
    };
}

export function listTeams(database: Database, userIds: string[]) {
    return database
        .selectFrom('users')
        .innerJoin('teams', 'teams.id', 'users.teamId')
        .select(['users.id as userId', 'teams.name'])
        .where('users.id', 'in', userIds)
        .orderBy('users.createdAt')
        .execute();
}
