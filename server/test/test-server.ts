import { randomBytes } from 'node:crypto';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/databases.ts';
import { FakeClock } from '../../dev/server/fake-clock.ts';
import { FakeMailer } from '../../dev/server/fake-mailer.ts';
import { FakePushSender } from '../../dev/server/fake-push-sender.ts';
import { createLogger } from '../src/logger.ts';
import { startServer, type ServerOptions } from '../src/server.ts';
import { createAccountFactory } from './test-accounts.ts';
import { createTestClient } from './test-client.ts';
import { waitForJobs } from './wait-for-jobs.ts';

export { createTestEmail } from './test-accounts.ts';

/** A Wednesday. */
const START_TIME = '2027-01-13T10:00:00.000Z';

/** Clones `templateName`, by default the migrated template. The run's teardown drops any clone that is left. */
export async function createTestDatabase(templateName = inject('templateDatabaseName')) {
    const databaseName = `${inject('templateDatabaseName')}_${randomBytes(4).toString('hex')}`;
    await createDatabase(databaseName, templateName);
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
        settings: { publicUrl: 'https://nookwell.example.com', organisationCreators: ['*'] },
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

    /** A second server on the same database, mailer and clock. */
    async function startReplica() {
        const replica = await startServer(serverOptions);
        runningServers.push(replica);
        return replica;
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
        ...createAccountFactory(server.url, database, clock),
        startReplica,
        waitForJobs: () => waitForJobs(database),
    };
}
