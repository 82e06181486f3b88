import {
    COUNT_LIMITS,
    INVITE_CODE_ALPHABET,
    INVITE_CODE_LENGTH,
    type AdminScope,
    type GrantableRole,
} from '@nookwell/contract';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MemberCaller } from '../../../http/caller.ts';
import { ApiError } from '../../../http/errors.ts';
import { recordAuditEvent } from '../../audit/audit-log/record-audit-event.ts';
import { generateCode } from '../sign-in/secrets.ts';
import { isUnused, selectUnusedInvites } from './queries.ts';

const INVITE_LIFETIME_HOURS = 7 * 24;

export interface Recipient {
    email: string;
    role: GrantableRole;
    /** Defaults to `all` from the owner, and otherwise to the scope of the invite that this one replaces. */
    adminScope?: AdminScope;
    /** Defaults to the team of the invite that this one replaces. */
    teamId?: string | null;
    /** Null for someone new, which is also the default if the invite that this one replaces said so. */
    returningUserId?: string | null;
}

export function getInviteExpiry(now: Date): string {
    return addHours(now, INVITE_LIFETIME_HOURS).toISOString();
}

export async function auditAdministratorInvites(
    transaction: Database,
    caller: MemberCaller,
    recipients: Recipient[],
    now: Date
): Promise<void> {
    const createdAt = now.toISOString();
    for (const { email } of recipients.filter(({ role }) => role === 'admin')) {
        await recordAuditEvent(transaction, { caller, type: 'administrator_invited', detail: email, createdAt });
    }
}

/** The invites are in the caller's language. Returns their ids. */
async function insertInvites(
    transaction: Database,
    caller: MemberCaller,
    recipients: Recipient[],
    now: Date
): Promise<string[]> {
    const rows = recipients.map(({ email, role, adminScope = 'all', teamId, returningUserId }) => ({
        email,
        role,
        admin_scope: adminScope,
        team_id: teamId,
        is_returning: returningUserId === undefined ? null : returningUserId !== null,
        returning_user_id: returningUserId,
        code: generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH),
    }));
    const { rows: invites } = await sql<{ id: string; email: string }>`
        insert into invites (
            email, role, admin_scope, team_id, is_returning, returning_user_id, code,
            org_id, language, invited_by, created_at, expires_at
        )
        select recipient.*, inviter.org_id, inviter.language, inviter.id, ${now.toISOString()}, ${getInviteExpiry(now)}
        from json_to_recordset(${JSON.stringify(rows)}) as recipient (
            email text, role user_role, admin_scope admin_scope, team_id uuid,
            is_returning boolean, returning_user_id uuid, code text
        )
        join users as inviter on inviter.id = ${caller.userId}
        on conflict (code) do nothing
        returning id, email
    `.execute(transaction);

    // A recipient whose random code was taken gets another.
    const invitedEmails = new Set(invites.map(invite => invite.email));
    const remainingRecipients = recipients.filter(recipient => !invitedEmails.has(recipient.email));
    const otherIds =
        remainingRecipients.length > 0 ? await insertInvites(transaction, caller, remainingRecipients, now) : [];
    return [...invites.map(invite => invite.id), ...otherIds];
}

/** Replaces any unused invite of each recipient, and returns the new ids. Requires `lockOrganisation`. */
export async function issueInvites(
    transaction: Database,
    caller: MemberCaller,
    recipients: Recipient[],
    now: Date
): Promise<string[]> {
    const replacedInvites = await transaction
        .updateTable('invites')
        .set({ revokedAt: now.toISOString() })
        .where('orgId', '=', caller.orgId)
        .where('email', 'in', sql<string>`(select unnest(${recipients.map(recipient => recipient.email)}::text[]))`)
        .where(isUnused)
        .returning(['email', 'teamId', 'adminScope', 'isReturning'])
        .execute();

    const { unusedCount } = await selectUnusedInvites(transaction, caller.orgId)
        .select(({ fn }) => fn.countAll<number>().as('unusedCount'))
        .executeTakeFirstOrThrow();
    if (unusedCount + recipients.length > COUNT_LIMITS.unusedInvites) {
        throw new ApiError('limit_reached', `an organisation can have ${COUNT_LIMITS.unusedInvites} unused invites`);
    }
    await auditAdministratorInvites(transaction, caller, recipients, now);
    const replacedInvitesByEmail = new Map(replacedInvites.map(invite => [invite.email, invite]));
    const completeRecipients = recipients.map(recipient => {
        const replacedInvite = replacedInvitesByEmail.get(recipient.email);
        return {
            // A user id is not inherited, since the address may have passed to someone else meanwhile.
            returningUserId: replacedInvite?.isReturning === false ? null : undefined,
            ...recipient,
            teamId: recipient.teamId ?? replacedInvite?.teamId,
            adminScope: caller.role === 'owner' ? recipient.adminScope : replacedInvite?.adminScope,
        };
    });
    return insertInvites(transaction, caller, completeRecipients, now);
}
