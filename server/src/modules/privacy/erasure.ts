import type { AuditEventType } from '@nookwell/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { deleteJobs } from '../../jobs/job-queue.ts';
import { replaceAuditedAddress, selectOwnInviteIds } from '../accounts/invites/invited-address.ts';
import { revokeAdministratorGrants } from '../accounts/members/membership-changes.ts';
import { endSessions } from '../accounts/sign-in/sessions.ts';
import { deleteUserCodes } from '../accounts/sign-in/sign-in-codes.ts';
import { retainRequests } from '../wellbeing/support/retention.ts';

/** Risk items, their timelines and actions cascade from these tables. */
const RECORD_TABLES = [
    'checkIns',
    'assessments',
    'trainingCompletions',
    'workingPatterns',
    'signals',
    'signalContacts',
] as const;

/** These events show that their subject had an assessment. */
const ASSESSMENT_EVENT_TYPES: AuditEventType[] = [
    'assessment_signed_off',
    'assessment_exported',
    'reassessment_requested',
    'review_date_changed',
];

/** The records that keep an administrator's name at the time of an action. */
const RECORDED_NAMES = [
    { table: 'auditEvents', idColumn: 'actorId', nameColumn: 'actorName' },
    { table: 'accessEvents', idColumn: 'administratorId', nameColumn: 'administratorName' },
    { table: 'assessments', idColumn: 'signedOffBy', nameColumn: 'signerName' },
    { table: 'riskEvents', idColumn: 'actorId', nameColumn: 'actorName' },
    { table: 'supportRequests', idColumn: 'acknowledgedBy', nameColumn: 'acknowledgedByName' },
    { table: 'supportRequests', idColumn: 'closedBy', nameColumn: 'closedByName' },
    { table: 'supportReplies', idColumn: 'senderId', nameColumn: 'senderName' },
    { table: 'adminNotes', idColumn: 'authorId', nameColumn: 'authorName' },
    { table: 'signalContacts', idColumn: 'authorId', nameColumn: 'authorName' },
] as const;

interface Erasure {
    orgId: string;
    /** The users of one person. */
    userIds: string[];
    /** The support requests that stay until a reader closes them. */
    retainedRequestIds?: string[];
    createdAt: string;
}

/** Requires `lockOrganisation`. */
export async function eraseRecords(
    transaction: Database,
    { orgId, userIds, retainedRequestIds = [], createdAt }: Erasure
): Promise<void> {
    // This update comes first: an insert in progress holds the row's lock, and a later one sees dataDeletedAt.
    await transaction
        .updateTable('users')
        .set({
            dataDeletedAt: createdAt,
            reassessmentReason: null,
            reassessmentRequestedAt: null,
            reviewDueAt: null,
            remindedAt: null,
        })
        .where('id', 'in', userIds)
        .execute();
    for (const table of RECORD_TABLES) await transaction.deleteFrom(table).where('userId', 'in', userIds).execute();
    await retainRequests(transaction, userIds, retainedRequestIds);
    // Replies, administrator notes and undelivered alerts cascade.
    await transaction
        .deleteFrom('supportRequests')
        .where('userId', 'in', userIds)
        .$if(retainedRequestIds.length > 0, query => query.where('id', 'not in', retainedRequestIds))
        .execute();
    await transaction.deleteFrom('accessEvents').where('subjectId', 'in', userIds).execute();
    await transaction
        .updateTable('auditEvents')
        .set({ subjectId: null })
        .where('subjectId', 'in', userIds)
        .where('type', 'in', ASSESSMENT_EVENT_TYPES)
        .execute();
    for (const userId of userIds) await deleteJobs(transaction, { userId });
    await transaction
        .updateTable('organisations')
        .set(builder => ({ dataDeletionCount: builder('dataDeletionCount', '+', 1) }))
        .where('id', '=', orgId)
        .execute();
}

/** Deletes the users, and their name and address from every other record. Call it after `eraseRecords`. */
export async function eraseAccount(transaction: Database, { orgId, userIds, createdAt }: Erasure): Promise<void> {
    // This precedes FOR UPDATE below: a sign-in locks its code, then needs a foreign key check on the user.
    for (const userId of userIds) await deleteUserCodes(transaction, userId);
    for (const userId of userIds) await revokeAdministratorGrants(transaction, userId, createdAt);
    await endSessions(transaction, userIds);

    // FOR UPDATE blocks foreign key checks, so no record with the name is added after the updates below.
    const user = await transaction
        .selectFrom('users')
        .select('email')
        .where('id', 'in', userIds)
        .forUpdate()
        .executeTakeFirst();
    if (!user) return;
    for (const { table, idColumn, nameColumn } of RECORDED_NAMES) {
        await transaction
            .updateTable(table)
            .set({ [idColumn]: null, [nameColumn]: null })
            .where(idColumn, 'in', userIds)
            .execute();
    }
    for (const userId of userIds) {
        await transaction
            .updateTable('supportRequests')
            .set({ readerIds: sql`array_remove(reader_ids, ${userId})` })
            .where('orgId', '=', orgId)
            .where('readerIds', '@>', eb => eb.val([userId]))
            .execute();
    }
    const holder = { orgId, userIds, email: user.email };
    await replaceAuditedAddress(transaction, holder, null);
    await transaction.deleteFrom('invites').where('id', 'in', selectOwnInviteIds(transaction, holder)).execute();
    await transaction.deleteFrom('users').where('id', 'in', userIds).execute();
}
