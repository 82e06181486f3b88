import type { InviteImportResult, SkipReason } from '@nookwell/contract';
import type { Database } from '../../../../database/connection.ts';
import type { ServerDependencies } from '../../../../dependencies.ts';
import type { MemberCaller } from '../../../../http/caller.ts';
import { recordAuditEvent } from '../../../audit/audit-log/record-audit-event.ts';
import { lockOrganisation } from '../../organisations/lock-organisation.ts';
import { issueInvites } from '../issue-invites.ts';
import { enqueueInviteMails } from '../mail.ts';
import type { InviteSender } from '../mail-limits.ts';
import { selectUnusedInvites } from '../queries.ts';
import type { ImportEntry } from './entries.ts';

/** Maps each address that needs no invite to the reason. An invite that expired after its mail is no reason. */
async function getSkipReasons(database: Database, orgId: string, now: Date): Promise<Map<string, SkipReason>> {
    // Invites are read first, so that one accepted meanwhile appears in at least one of the two results.
    const invites = await selectUnusedInvites(database, orgId)
        .select('email')
        .where(builder => builder('expiresAt', '>', now.toISOString()).or('mailStatus', '=', 'pending'))
        .execute();
    const members = await database
        .selectFrom('users')
        .select('email')
        .where('orgId', '=', orgId)
        .where('removedAt', 'is', null)
        .execute();
    return new Map<string, SkipReason>([
        ...invites.map(({ email }) => [email, 'already_invited'] as const),
        ...members.map(({ email }) => [email, 'already_member'] as const),
    ]);
}

export async function previewImport(
    database: Database,
    orgId: string,
    entries: ImportEntry[],
    now: Date
): Promise<InviteImportResult> {
    const skipReasons = await getSkipReasons(database, orgId, now);
    const result: InviteImportResult = { invited: [], skipped: [] };
    for (const entry of entries) {
        const reason = 'reason' in entry ? entry.reason : skipReasons.get(entry.email);
        if (reason) {
            result.skipped.push({ rowNumber: entry.rowNumber, reason });
        } else if ('email' in entry) {
            result.invited.push({ email: entry.email, role: entry.role });
            skipReasons.set(entry.email, 'duplicate');
        }
    }
    return result;
}

export function importInvites(
    dependencies: ServerDependencies,
    caller: MemberCaller & InviteSender,
    entries: ImportEntry[]
): Promise<InviteImportResult> {
    const now = dependencies.clock.now();
    return dependencies.database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const result = await previewImport(transaction, caller.orgId, entries, now);
        if (result.invited.length === 0) return result;

        const inviteIds = await issueInvites(transaction, caller, result.invited, now);
        await enqueueInviteMails(dependencies, transaction, caller, inviteIds);
        await recordAuditEvent(transaction, {
            caller,
            type: 'invites_imported',
            detail: String(inviteIds.length),
            createdAt: now.toISOString(),
        });
        return result;
    });
}
