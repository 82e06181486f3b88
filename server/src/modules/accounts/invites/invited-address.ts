import type { Database } from '../../../database/connection.ts';

// The invites and audit events that hold one person's address, without those of others who had the same address.

interface AddressHolder {
    orgId: string;
    /** The users of one person. */
    userIds: string[];
    email: string;
}

export function selectOwnInviteIds(database: Database, { orgId, userIds, email }: AddressHolder) {
    return database
        .selectFrom('invites')
        .select('id')
        .where('orgId', '=', orgId)
        .where('email', '=', email)
        .where(eb => eb('usedBy', 'is', null).or('usedBy', 'in', userIds));
}

/** An event that precedes the removal of another holder of the address counts as theirs. */
export async function replaceAuditedAddress(
    transaction: Database,
    { orgId, userIds, email }: AddressHolder,
    replacement: string | null
): Promise<void> {
    await transaction
        .updateTable('auditEvents')
        .set({ detail: replacement })
        .where('orgId', '=', orgId)
        .where('type', '=', 'administrator_invited')
        .where('detail', '=', email)
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('users')
                        .select('users.id')
                        .where('users.orgId', '=', orgId)
                        .where('users.email', '=', email)
                        .where('users.id', 'not in', userIds)
                        .whereRef('users.removedAt', '>', 'auditEvents.createdAt')
                )
            )
        )
        .execute();
}
