import { apiRoutes, type AdminScope, type Language, type Role, type User } from '@nookwell/contract';
import type { Clock } from '../src/clock.ts';
import type { Database } from '../src/database/connection.ts';
import { listRemovedUsers } from '../src/modules/accounts/members/leavers.ts';
import { createSession } from '../src/modules/accounts/sign-in/sessions.ts';
import { createTestClient } from './test-client.ts';

let emailCount = 0;

export function createTestEmail(prefix = 'person') {
    return `${prefix}${++emailCount}@example.com`;
}

/** Creates signed-in clients of the server at `serverUrl` without sign-in mail, by writing to its database. */
export function createAccountFactory(serverUrl: string, database: Database, clock: Clock) {
    async function createSessionClient(email: string, userId: string | null) {
        const token = await createSession(database, { email, userId, createdAt: clock.now().toISOString() });
        return { ...createTestClient(serverUrl, token), email };
    }

    /** A session with a verified address and no organisation. */
    function signInAsVerified(email = createTestEmail()) {
        return createSessionClient(email, null);
    }

    /** A new session of `user`: a second device, or a replacement after the clock has passed the session's expiry. */
    async function signInAs(user: Pick<User, 'id' | 'email'>) {
        const client = await createSessionClient(user.email, user.id);
        const me = await client.callApi(apiRoutes.getMe);
        return { ...client, user: me.user };
    }

    async function addMember(
        orgId: string,
        role: Role,
        fields: { displayName?: string; email?: string; language?: Language; adminScope?: AdminScope } = {}
    ) {
        const email = createTestEmail(role);
        const displayName = `${role === 'admin' ? 'Administrator' : 'Employee'} ${emailCount}`;
        const user = await database
            .insertInto('users')
            .values({
                orgId,
                email,
                role,
                displayName,
                language: 'en',
                createdAt: clock.now().toISOString(),
                // A removed user's address adds that person again.
                personId: (await listRemovedUsers(database, orgId, fields.email ?? email))[0]?.personId,
                ...fields,
            })
            .returning(['id', 'email'])
            .executeTakeFirstOrThrow();
        return signInAs(user);
    }

    async function createOrganisation({ name = 'Example Ltd', timezone = 'Europe/London' } = {}) {
        const client = await signInAsVerified(createTestEmail('owner'));
        const { organisation, user } = await client.callApi(apiRoutes.createOrganisation, {
            body: { name, timezone, displayName: 'Owner' },
        });
        return {
            organisation,
            owner: { ...client, user },
            addEmployee: (fields?: Parameters<typeof addMember>[2]) => addMember(organisation.id, 'employee', fields),
            addAdministrator: (fields?: Parameters<typeof addMember>[2]) => addMember(organisation.id, 'admin', fields),
        };
    }

    return { createOrganisation, signInAsVerified, signInAs };
}
