import type { Database } from '../../database/connection.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { listOwnUserIds } from '../audit/access-history/own-user-ids.ts';
import { selectAccessEvents } from '../audit/access-history/queries.ts';
import { getUser, USER_COLUMNS } from '../accounts/members/queries.ts';
import { getOrganisation } from '../accounts/organisations/queries.ts';
import { listEmailChanges } from '../accounts/email-change/queries.ts';
import { listWorkingPatterns } from '../accounts/working-days/queries.ts';
import { addConversations } from '../wellbeing/support/queries.ts';
import {
    collectRiskRecords,
    collectWorkstationRecords,
    listCheckIns,
    listSignals,
    listTeams,
    selectSignalContacts,
    selectSupportRequests,
} from './record-queries.ts';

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
            'isBulkSignOff',
            'answers',
            'note',
            'draftContent',
        ])
        .where('userId', 'in', userIds)
        .orderBy('startedAt')
        .orderBy('submittedAt')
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

function listRoleChanges(database: Database, userIds: string[]) {
    return database
        .selectFrom('roleChanges')
        .select(['previousRole', 'createdAt'])
        .where('userId', 'in', userIds)
        .orderBy('createdAt')
        .execute();
}

function listPendingReassessments(database: Database, userIds: string[]) {
    return database
        .selectFrom('users')
        .select(['reassessmentReason as reason', 'reassessmentRequestedAt as requestedAt'])
        .where('id', 'in', userIds)
        .where('reassessmentReason', 'is not', null)
        .orderBy('reassessmentRequestedAt')
        .execute();
}

/** Reads one snapshot of what is stored about the caller, in earlier memberships too, except administrator notes. */
export function collectPersonalData(database: Database, caller: MemberCaller, now: Date): Promise<object> {
    return database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async transaction => {
            const userIds = await listOwnUserIds(transaction, caller);
            const supportRequests = await selectSupportRequests(transaction, userIds).execute();
            return {
                exportedAt: now.toISOString(),
                organisationName: (await getOrganisation(transaction, caller.orgId)).name,
                user: await getUser(transaction, caller, caller.userId),
                earlierMemberships: await listEarlierMemberships(transaction, userIds),
                teams: await listTeams(transaction, userIds),
                roleChanges: await listRoleChanges(transaction, userIds),
                emailChanges: await listEmailChanges(transaction, userIds),
                workingDays: await listWorkingPatterns(transaction, userIds),
                checkIns: await listCheckIns(transaction, userIds),
                signals: await listSignals(transaction, userIds),
                signalContacts: await selectSignalContacts(transaction, userIds).execute(),
                supportRequests: await addConversations(transaction, supportRequests),
                assessments: await listAssessments(transaction, userIds),
                pendingReassessments: await listPendingReassessments(transaction, userIds),
                ...(await collectRiskRecords(transaction, { ...caller, adminScope: 'all' }, userIds)),
                ...(await collectWorkstationRecords(transaction, userIds)),
                accessHistory: await selectAccessEvents(transaction, userIds).orderBy('event.id', 'desc').execute(),
            };
        });
}
