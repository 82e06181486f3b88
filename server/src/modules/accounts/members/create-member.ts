import type { AdminScope, Language, Role, User } from '@nookwell/contract';
import type { Database } from '../../../database/connection.ts';
import { claimEmail } from './claim-email.ts';
import { USER_COLUMNS } from './queries.ts';

interface NewMember {
    orgId: string;
    email: string;
    displayName: string;
    role: Role;
    adminScope?: AdminScope;
    language?: Language;
    teamId?: string | null;
    /** Of a removed person who returns. */
    personId?: string;
    createdAt: string;
}

/** Creates the user, and links every session of the address to it. Requires `lockEmail`. */
export async function createMember(transaction: Database, member: NewMember): Promise<User> {
    await claimEmail(transaction, member.email);
    const user = await transaction.insertInto('users').values(member).returning(USER_COLUMNS).executeTakeFirstOrThrow();
    await transaction
        .updateTable('sessions')
        .set({ userId: user.id })
        .where('email', '=', member.email)
        .where('userId', 'is', null)
        .execute();
    return user;
}
