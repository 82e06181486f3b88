import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { selectAccessEvents } from '../audit/access-history/queries.ts';
import { getUser } from '../accounts/members/queries.ts';
import { getOrganisation } from '../accounts/organisations/queries.ts';

function listCheckIns(database: Database, { userId }: MemberCaller) {
    return database
        .selectFrom('checkIns')
        .select(['id', 'mood', 'workingSafely', 'note', 'source', 'isFlagged', 'createdAt', 'receivedAt'])
        .where('userId', '=', userId)
        .orderBy('createdAt')
        .execute();
}

/** Administrator notes are never shown to the employee. */
function listSupportRequests(database: Database, { userId }: MemberCaller) {
    return database
        .selectFrom('supportRequests')
        .select([
            'id',
            'category',
            'urgency',
            'message',
            'status',
            'createdAt',
            'receivedAt',
            'acknowledgedAt',
            'closedAt',
        ])
        .where('userId', '=', userId)
        .orderBy('createdAt')
        .execute();
}

function listAssessments(database: Database, { userId }: MemberCaller) {
    return database
        .selectFrom('assessments')
        .select([
            'id',
            'status',
            'overallLevel',
            'score',
            'startedAt',
            'submittedAt',
            'signedOffAt',
            'signOffComment',
            'answers',
        ])
        .where('userId', '=', userId)
        .orderBy('startedAt')
        .execute();
}

function listRiskItems(database: Database, { orgId, userId }: MemberCaller) {
    return database
        .selectFrom('riskItems')
        .select(['id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'advice'])
        .select(['status', 'resolvedNote', 'createdAt', 'resolvedAt'])
        .where('orgId', '=', orgId)
        .where('userId', '=', userId)
        .orderBy('createdAt')
        .execute();
}

function listActions(database: Database, { userId }: MemberCaller) {
    return database
        .selectFrom('actions')
        .select(['id', 'riskItemId', 'kind', 'note', 'dueDate', 'completionNote', 'createdAt', 'completedAt'])
        .where('userId', '=', userId)
        .orderBy('createdAt')
        .execute();
}

function listTrainingCompletions(database: Database, { userId }: MemberCaller) {
    return database
        .selectFrom('trainingCompletions')
        .innerJoin('trainingItems', 'trainingItems.id', 'trainingCompletions.trainingId')
        .select(['trainingId', 'title', 'completedAt'])
        .where('userId', '=', userId)
        .orderBy('completedAt')
        .execute();
}

/** Reads one snapshot of everything that is stored about the caller. */
export function collectPersonalData(database: Database, caller: MemberCaller, now: Date): Promise<object> {
    return database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async transaction => ({
            exportedAt: now.toISOString(),
            organisationName: (await getOrganisation(transaction, caller.orgId)).name,
            user: await getUser(transaction, caller, caller.userId),
            checkIns: await listCheckIns(transaction, caller),
            supportRequests: await listSupportRequests(transaction, caller),
            assessments: await listAssessments(transaction, caller),
            riskItems: await listRiskItems(transaction, caller),
            actions: await listActions(transaction, caller),
            trainingCompletions: await listTrainingCompletions(transaction, caller),
            accessHistory: await selectAccessEvents(transaction, caller.userId).orderBy('event.id', 'desc').execute(),
        }));
}
