import type { InviteImportResult } from '@nookwell/contract';
import type { Database } from '../../../../database/connection.ts';
import type { ServerDependencies } from '../../../../dependencies.ts';
import type { MemberCaller } from '../../../../http/caller.ts';
import { recordAuditEvent } from '../../../audit/audit-log/record-audit-event.ts';
import { getKnownAddresses } from '../../members/known-addresses.ts';
import { lockOrganisation } from '../../organisations/lock-organisation.ts';
import { applyTeamChanges, createTeamNameResolver, createTeams } from '../../teams/team-names.ts';
import { issueInvites } from '../issue-invites.ts';
import { enqueueInviteMails } from '../mail.ts';
import type { InviteSender } from '../mail-limits.ts';
import type { ImportEntry } from './parse-file.ts';

export async function previewImport(database: Database, orgId: string, entries: ImportEntry[], now: Date) {
    const knownAddresses = await getKnownAddresses(database, orgId, now);
    const resolveTeamName = await createTeamNameResolver(database, orgId);
    const result: InviteImportResult = { invited: [], skipped: [], teamChanges: [], removedEmails: [] };
    const seenEmails = new Set<string>();
    for (const entry of entries) {
        const { rowNumber, value } = entry;
        if ('reason' in entry || seenEmails.has(entry.email)) {
            result.skipped.push({ rowNumber, value, reason: 'reason' in entry ? entry.reason : 'duplicate' });
            continue;
        }
        const { email } = entry;
        const team = entry.team && resolveTeamName(entry.team);
        const known = knownAddresses.get(email);
        seenEmails.add(email);
        if (known && known.status !== 'removed') {
            result.skipped.push({ rowNumber, value, reason: `already_${known.status}` });
            if (team && team !== known.team)
                result.teamChanges.push({ rowNumber, email, team, previousTeam: known.team });
        } else {
            result.invited.push({ email, role: 'employee', team });
            if (known) result.removedEmails.push(email);
        }
    }
    return result;
}

export function importInvites(
    dependencies: ServerDependencies,
    caller: MemberCaller & InviteSender,
    entries: ImportEntry[]
) {
    const now = dependencies.clock.now();
    return dependencies.database.transaction().execute(async transaction => {
        await lockOrganisation(transaction, caller, 'admin');
        const result = await previewImport(transaction, caller.orgId, entries, now);
        const { invited, teamChanges } = result;
        const teamNames = [...invited, ...teamChanges].flatMap(({ team }) => team ?? []);
        const teamIds = await createTeams(transaction, caller.orgId, teamNames);
        const event = { caller, createdAt: now.toISOString() };
        if (teamChanges.length > 0) {
            await applyTeamChanges(transaction, caller.orgId, teamChanges);
            await recordAuditEvent(transaction, { ...event, type: 'teams_imported', detail: `${teamChanges.length}` });
        }
        if (invited.length > 0) {
            const recipients = invited.map(invite => ({ ...invite, teamId: teamIds.get(invite.team ?? '') }));
            const inviteIds = await issueInvites(transaction, caller, recipients, now);
            await enqueueInviteMails(dependencies, transaction, caller, inviteIds);
            await recordAuditEvent(transaction, { ...event, type: 'invites_imported', detail: `${invited.length}` });
        }
        return result;
    });
}
