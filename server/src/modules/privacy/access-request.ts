import { assessmentDetailSchema, hasScope, personSchema } from '@nookwell/contract';
import type { Database } from '../../database/connection.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import type { MemberCaller } from '../../http/caller.ts';
import { ApiError } from '../../http/errors.ts';
import { getPerson } from '../accounts/members/directory.ts';
import { createUserNotFoundError } from '../accounts/members/queries.ts';
import { getOrganisation } from '../accounts/organisations/queries.ts';
import { getAssessmentDetail, getSubmittedAssessment } from '../assessments/submissions/queries.ts';
import { listMemberships } from '../audit/access-history/own-user-ids.ts';
import { recordExport } from '../audit/access-history/record-access.ts';
import { recordAuditEvent } from '../audit/audit-log/record-audit-event.ts';
import { addConversations, selectQueue } from '../wellbeing/support/queries.ts';
import {
    collectRiskRecords,
    collectWorkstationRecords,
    listCheckIns,
    listSignals,
    listTeams,
    selectSignalContacts,
    selectSupportRequests,
} from './record-queries.ts';

const exportedAssessmentSchema = assessmentDetailSchema.omit({ person: true, riskItems: true, comparison: true });

/** Reads each submission as its own route does, so that both apply the same scope. */
async function listVisibleAssessments(database: Database, caller: MemberCaller, userIds: string[]) {
    const submissions = await database
        .selectFrom('assessments')
        .select('id')
        .where('userId', 'in', userIds)
        .where('status', '<>', 'draft')
        .orderBy('submittedAt')
        .execute();
    const assessments = [];
    for (const { id } of submissions) {
        const record = await getSubmittedAssessment(database, caller, id);
        assessments.push(exportedAssessmentSchema.parse(await getAssessmentDetail(database, caller, record)));
    }
    return assessments;
}

async function listReadableRequests(database: Database, caller: MemberCaller, userIds: string[]) {
    const readableIds = selectQueue(database, caller)
        .select('supportRequests.id')
        .where('supportRequests.userId', 'in', userIds);
    const requests = await selectSupportRequests(database, userIds).where('id', 'in', readableIds).execute();
    const adminNotes = await database
        .selectFrom('adminNotes')
        .select(['requestId', 'authorName', 'text', 'createdAt'])
        .where('requestId', 'in', readableIds)
        .orderBy('id')
        .execute();
    return (await addConversations(database, requests)).map(request => ({
        ...request,
        adminNotes: adminNotes.filter(note => note.requestId === request.id),
    }));
}

async function collectWellbeingRecords(database: Database, caller: MemberCaller, userIds: string[]) {
    return {
        checkIns: await listCheckIns(database, userIds),
        signals: await listSignals(database, userIds),
        signalContacts: await selectSignalContacts(database, userIds).select('note').execute(),
        supportRequests: await listReadableRequests(database, caller, userIds),
    };
}

/** What was changed about the person. An export of their records changes nothing, and is in their access history. */
function listAuditEvents(database: Database, userIds: string[]) {
    return database
        .selectFrom('auditEvents')
        .select(['type', 'detail', 'actorName', 'createdAt'])
        .where('subjectId', 'in', userIds)
        .where('type', 'not in', ['assessment_exported', 'person_exported'])
        .orderBy('id')
        .execute();
}

/** It omits the access history, which would reveal the requests of which the caller is no reader. */
async function collectVisibleData(database: Database, caller: MemberCaller, userIds: string[], now: Date) {
    const memberships = [];
    for (const userId of userIds) memberships.push(personSchema.parse(await getPerson(database, caller, userId, now)));
    return {
        exportedAt: now.toISOString(),
        exportedBy: { displayName: caller.displayName, adminScope: caller.adminScope },
        organisationName: (await getOrganisation(database, caller.orgId)).name,
        memberships,
        teams: await listTeams(database, userIds),
        assessments: await listVisibleAssessments(database, caller, userIds),
        ...(await collectRiskRecords(database, caller, userIds)),
        ...(hasScope(caller, 'workstation') && (await collectWorkstationRecords(database, userIds))),
        ...(hasScope(caller, 'wellbeing') && (await collectWellbeingRecords(database, caller, userIds))),
        ...(hasScope(caller, 'all') && { auditEvents: await listAuditEvents(database, userIds) }),
    };
}

/** Reads one snapshot of everything that the caller may see of another person, and records the export. */
export async function exportPersonData(
    { database, clock }: ServerDependencies,
    caller: MemberCaller,
    subjectId: string
): Promise<object> {
    const now = clock.now();
    const userIds = (await listMemberships(database, caller.orgId, subjectId)).map(user => user.id);
    if (userIds.length === 0) throw createUserNotFoundError(subjectId);
    // The export holds the notes that other administrators have written about the person.
    if (userIds.includes(caller.userId)) throw new ApiError('own_record', `user ${subjectId} is the caller`);

    const personData = await database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(transaction => collectVisibleData(transaction, caller, userIds, now));
    await database.transaction().execute(async transaction => {
        await recordExport({ database: transaction, clock }, caller, 'personal_data', [subjectId]);
        await recordAuditEvent(transaction, {
            caller,
            type: 'person_exported',
            subjectId,
            createdAt: now.toISOString(),
        });
    });
    return personData;
}
