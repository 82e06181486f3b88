import { apiRoutes } from '@nookwell/contract';
import { pino } from 'pino';
import { dropDatabase, getDatabaseUrl } from '../../../../dev/server/databases.ts';
import { getMailCode } from '../../../../dev/server/fake-mailer.ts';
import { startSmtpSink } from '../../../../dev/server/smtp-sink.ts';
import { spawnServer } from '../../../../dev/server/spawn-server.ts';
import { systemClock } from '../../../src/clock.ts';
import { connectDatabase } from '../../../src/database/connection.ts';
import { createAccountFactory } from '../../test-accounts.ts';
import { createTestClient } from '../../test-client.ts';
import { createTestDatabase } from '../../test-server.ts';
import { waitUntil } from '../../wait-until.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const POSTGRES_PORT = 5432;

/** Covers the job expiry, the longest timeout that a fault has to outlast, on a slow machine. */
export const RECOVERY_TIMEOUT_MS = 180_000;

async function startMailServer() {
    const mails: { to: string; text: string }[] = [];
    /** A test sets these to delay or reject; see `startSmtpSink`. */
    const hooks: { onRecipient?(recipient: string): unknown; onMail?(recipient: string): unknown } = {};
    const sink = await startSmtpSink({
        onRecipient: async recipient => void (await hooks.onRecipient?.(recipient)),
        async onMail(to, text) {
            mails.push({ to, text });
            await hooks.onMail?.(to);
        },
    });
    const getMailsTo = (email: string) => mails.filter(mail => mail.to === email);
    const waitForMailTo = (email: string) => waitUntil(() => getMailsTo(email).at(-1), RECOVERY_TIMEOUT_MS);
    return { ...sink, mails, hooks, getMailsTo, waitForMailTo };
}

/**
 * A database and an SMTP server, each behind a TCP proxy, for replicas that run the production entry.
 * `registerCleanup` is `afterAll` or `onTestFinished`. `database` bypasses the proxy.
 */
export async function createDeployment(
    registerCleanup: (cleanup: () => Promise<void>) => void,
    { isEmpty = false } = {}
) {
    const resources = new AsyncDisposableStack();
    registerCleanup(() => resources.disposeAsync());
    const stopResource = resource => resource.stop();

    const databaseName = resources.adopt(await createTestDatabase(isEmpty ? 'template0' : undefined), dropDatabase);
    const databaseUrl = getDatabaseUrl(databaseName);
    const database = resources.adopt(connectDatabase(databaseUrl, pino({ enabled: false })), pool => pool.destroy());
    const databaseProxy = resources.adopt(await startTcpProxy(databaseUrl, POSTGRES_PORT), stopResource);
    const mailServer = resources.adopt(await startMailServer(), stopResource);
    const smtpProxy = resources.adopt(await startTcpProxy(mailServer.url), stopResource);
    const outputLines: string[] = [];

    async function startReplica() {
        const server = spawnServer({
            databaseUrl: databaseProxy.url,
            smtpUrl: smtpProxy.url,
            onOutputLine: line => outputLines.push(line),
        });
        resources.defer(() => server.stop('SIGKILL'));
        const url = await server.waitForUrl();
        const anonymous = createTestClient(url);

        async function requestSignInCode(email: string) {
            await anonymous.callApi(apiRoutes.requestCode, { body: { email } });
            return mailServer
                .getMailsTo(email)
                .map(getMailCode)
                .findLast(code => code?.length === 6);
        }

        async function signInByMail(email: string) {
            const code = await requestSignInCode(email);
            const { token, user } = await anonymous.callApi(apiRoutes.verifyCode, { body: { email, code } });
            return { ...createTestClient(url, token), email, user };
        }

        /** The same session as `client`, sending to this replica. */
        const connectClient = client => ({ ...client, ...createTestClient(url, client.token) });

        const accountFactory = createAccountFactory(url, database, systemClock);
        return { ...server, ...accountFactory, url, anonymous, requestSignInCode, signInByMail, connectClient };
    }

    return { database, databaseUrl, databaseProxy, mailServer, smtpProxy, outputLines, startReplica };
}
