import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { listOwnUserIds } from '../audit/access-history/own-user-ids.ts';
import { selectAccessEvents } from '../audit/access-history/queries.ts';
import { getUser, USER_COLUMNS } from '../accounts/members/queries.ts';
import { getOrganisation } from '../accounts/organisations/queries.ts';
import { listEmailChanges } from '../accounts/email-change/queries.ts';
import { listWorkingPatterns } from '../accounts/working-days/queries.ts';
import { collectSignalData } from './download-signals.ts';
import { listSupportRequests } from './support-download.ts';

function listCheckIns(database: Database, userIds: string[]) {
    return database
        .selectFrom('checkIns')
        .select(['id', 'mood', 'workingSafely', 'note', 'source', 'isFlagged', 'createdAt', 'receivedAt', 'timezone'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
}

function listAssessments(database: Database, userIds: string[]) {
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
            'draftContent',
        ])
        .where('userId', 'in', userIds)
        .orderBy('startedAt')
        .orderBy('submittedAt')
        .execute();
}

function listRiskItems(database: Database, orgId: string, userIds: string[]) {
    return database
        .selectFrom('riskItems')
        .select(['id', 'assessmentId', 'section', 'title', 'colour', 'severity', 'advice'])
        .select(['status', 'resolvedNote', 'createdAt', 'resolvedAt'])
        .where('orgId', '=', orgId)
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
}

function listActions(database: Database, userIds: string[]) {
    return database
        .selectFrom('actions')
        .select(['id', 'riskItemId', 'kind', 'note', 'dueDate', 'completionNote', 'createdAt', 'completedAt'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
}

function listTrainingCompletions(database: Database, userIds: string[]) {
    return database
        .selectFrom('trainingCompletions')
        .innerJoin('trainingItems', 'trainingItems.id', 'trainingCompletions.trainingId')
        .select(['trainingId', 'title', 'completedAt'])
        .where('userId', 'in', userIds)
        .orderBy('completedAt')
        .execute();
}

function listEarlierMemberships(database: Database, userIds: string[]) {
    return database
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', 'in', userIds)
        .where('removedAt', 'is not', null)
        .orderBy('createdAt')
        .execute();
}

function listOwnTeams(database: Database, userIds: string[]) {
    return database
        .selectFrom('users')
        .innerJoin('teams', 'teams.id', 'users.teamId')
        .select(['users.id as userId', 'teams.name'])
        .where('users.id', 'in', userIds)
        .orderBy('users.createdAt')
        .execute();
}

function listLastReminders(database: Database, userIds: string[]) {
    return database
        .selectFrom('users')
        .select('remindedAt')
        .where('id', 'in', userIds)
        .where('remindedAt', 'is not', null)
        .orderBy('remindedAt')
        .execute();
}

function listRoleChanges(database: Database, userIds: string[]) {
    return database
        .selectFrom('roleChanges')
        .select(['previousRole', 'createdAt'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
}

/** Reads one snapshot of everything that is stored about the caller, in earlier memberships too. */
export function collectPersonalData(database: Database, caller: MemberCaller, now: Date): Promise<object> {
    return database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async transaction => {
            const userIds = await listOwnUserIds(transaction, caller);
            return {
                exportedAt: now.toISOString(),
                organisationName: (await getOrganisation(transaction, caller.orgId)).name,
                user: await getUser(transaction, caller, caller.userId),
                earlierMemberships: await listEarlierMemberships(transaction, userIds),
                teams: await listOwnTeams(transaction, userIds),
                roleChanges: await listRoleChanges(transaction, userIds),
                emailChanges: await listEmailChanges(transaction, userIds),
                workingDays: await listWorkingPatterns(transaction, userIds),
                lastReminders: await listLastReminders(transaction, userIds),
                checkIns: await listCheckIns(transaction, userIds),
                ...(await collectSignalData(transaction, userIds)),
                supportRequests: await listSupportRequests(transaction, userIds),
                assessments: await listAssessments(transaction, userIds),
                riskItems: await listRiskItems(transaction, caller.orgId, userIds),
                actions: await listActions(transaction, userIds),
                trainingCompletions: await listTrainingCompletions(transaction, userIds),
                accessHistory: await selectAccessEvents(transaction, userIds).orderBy('event.id', 'desc').execute(),
            };
        });
}
