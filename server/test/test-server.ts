import { randomBytes } from 'node:crypto';
import { apiRoutes, type Language, type Role, type User } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/databases.ts';
import { FakeClock } from '../../dev/server/fake-clock.ts';
import { FakeMailer } from '../../dev/server/fake-mailer.ts';
import { FakePushSender } from '../../dev/server/fake-push-sender.ts';
import { createLogger } from '../src/logger.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { startServer, type ServerOptions } from '../src/server.ts';
import { createTestClient } from './test-client.ts';
import { waitUntil } from './wait-until.ts';

/** A Wednesday. */
const START_TIME = '2027-01-13T10:00:00.000Z';

let emailCount = 0;

export function createTestEmail(prefix = 'person') {
    return `${prefix}${++emailCount}@example.com`;
}

/** Clones the migrated template. The run's teardown drops any clone that is left. */
async function createTestDatabase() {
    const databaseName = `${inject('templateDatabaseName')}_${randomBytes(4).toString('hex')}`;
    await createDatabase(databaseName, inject('templateDatabaseName'));
    return databaseName;
}

/**
 * Starts the real server on its own database, and stops it after the file's tests. Await it at the top level of the
 * file. The tests share the server and its clock, and stay independent by creating an organisation each.
 */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
    const databaseName = await createTestDatabase();
    const clock = new FakeClock(START_TIME);
    const mailer = new FakeMailer();
    const pushSender = new FakePushSender();
    const logLines: string[] = [];
    const serverOptions = {
        databaseUrl: getDatabaseUrl(databaseName),
        mailer,
        pushSender,
        clock,
        logger: createLogger({ write: line => logLines.push(line) }),
        host: '127.0.0.1',
        port: 0,
        ...options,
    };
    const server = await startServer(serverOptions);
    const runningServers = [server];
    const { database } = server.dependencies;

    afterAll(async () => {
        await Promise.all(runningServers.map(runningServer => runningServer.stop()));
        await dropDatabase(databaseName);
    });

    async function createSessionClient(email: string, userId: string | null) {
        const token = await createSession(database, { email, userId, createdAt: clock.now().toISOString() });
        return { ...createTestClient(server.url, token), email };
    }

    /** A session with a verified address and no organisation. */
    function signInAsVerified(email = createTestEmail()) {
        return createSessionClient(email, null);
    }

    /** A new session of `user`: a second device, or a replacement after the clock has passed the session's expiry. */
    async function signInAs(user: Pick<User, 'id' | 'email'>) {
        const client = await createSessionClient(user.email, user.id);
        const me = await client.call(apiRoutes.getMe);
        return { ...client, user: me.user };
    }

    async function addMember(orgId: string, role: Role, fields: { displayName?: string; language?: Language } = {}) {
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
                ...fields,
            })
            .returning(['id', 'email'])
            .executeTakeFirstOrThrow();
        return signInAs(user);
    }

    async function createOrganisation({ name = 'Example Ltd', timezone = 'Europe/London' } = {}) {
        const client = await signInAsVerified(createTestEmail('owner'));
        const { organisation, user } = await client.call(apiRoutes.createOrganisation, {
            body: { name, timezone, displayName: 'Owner' },
        });
        return {
            organisation,
            owner: { ...client, user },
            addEmployee: (fields?: Parameters<typeof addMember>[2]) => addMember(organisation.id, 'employee', fields),
            addAdministrator: (fields?: Parameters<typeof addMember>[2]) => addMember(organisation.id, 'admin', fields),
        };
    }

    /** A second server on the same database, mailer and clock. */
    async function startReplica() {
        const replica = await startServer(serverOptions);
        runningServers.push(replica);
        return replica;
    }

    /** Waits until no job is running or due. A job that waits for a retry or its `startAfter` does not count. */
    function waitForJobs() {
        return waitUntil(async () => {
            const { rows } = await sql`
                select from pgboss.job where state = 'active' or (state < 'active' and start_after <= now()) limit 1
            `.execute(database);
            return rows.length === 0;
        });
    }

    return {
        url: server.url,
        dependencies: server.dependencies,
        database,
        databaseName,
        clock,
        mailer,
        pushSender,
        logLines,
        anonymous: createTestClient(server.url),
        createOrganisation,
        signInAsVerified,
        signInAs,
        startReplica,
        waitForJobs,
    };
}
