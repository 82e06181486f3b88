import { setTimeout } from 'node:timers/promises';
import { apiRoutes } from '@nookwell/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { waitForJobs } from '../wait-for-jobs.ts';
import { waitUntil } from '../wait-until.ts';
import { createSupportRequest } from '../wellbeing-requests.ts';
import { createTestEmail } from '../test-server.ts';
import { createDeployment, RECOVERY_TIMEOUT_MS } from './support/deployment.ts';

const { database, mailServer, outputLines, startReplica } = await createDeployment(afterAll);
const replica = await startReplica();

const replyDelaysMs = new Map<string, number>();
const rejections = new Map<string, Error>();
mailServer.hooks.onMail = recipient => setTimeout(replyDelaysMs.get(recipient) ?? 0);
mailServer.hooks.onRecipient = recipient => rejections.has(recipient) && Promise.reject(rejections.get(recipient));

const rejectRecipient = (email, responseCode, message) =>
    rejections.set(email, Object.assign(new Error(message), { responseCode }));
const requestCode = email => replica.anonymous.requestRoute(apiRoutes.requestCode, { body: { email } });

async function inviteAddress(email) {
    const { owner } = await replica.createOrganisation();
    await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
    return () => owner.callApi(apiRoutes.getInviteDelivery);
}

/** Returns the first entry with `message` that the replica logs after the start of `runTask`. */
async function waitForLogEntry(message: string, runTask: () => Promise<unknown>) {
    const startIndex = outputLines.length;
    await runTask();
    return JSON.parse(await waitUntil(() => outputLines.slice(startIndex).find(line => line.includes(`"${message}"`))));
}

describe('554 5.7.1 at RCPT TO', () => {
    const denyRelay = email => rejectRecipient(email, 554, '5.7.1 Relay access denied');

    it('answers sign-ins with 503, which do not count toward the lockout', async () => {
        const { owner } = await replica.createOrganisation();
        denyRelay(owner.email);
        const errorCodes = [];
        while (errorCodes.length < 6) errorCodes.push((await requestCode(owner.email)).body.code);

        rejections.delete(owner.email);

        expect(errorCodes).toEqual(Array(6).fill('mail_unavailable'));
        expect((await requestCode(owner.email)).status).toBe(204);
    });

    it('reports an invite as delayed until the server is repaired', async () => {
        const email = createTestEmail();
        denyRelay(email);
        const getDelivery = await inviteAddress(email);
        await waitUntil(async () => (await getDelivery()).isDelayed);

        rejections.delete(email);

        await expect.poll(getDelivery, { timeout: 30_000 }).toMatchObject({ sentCount: 1 });
    });

    it('logs the reply to a failed invite', async () => {
        const email = createTestEmail();
        denyRelay(email);

        const entry = await waitForLogEntry('Mail failed', () => inviteAddress(email));

        rejections.delete(email);
        expect(entry).toMatchObject({ mailType: 'invite-mail', error: { responseCode: 554, command: 'RCPT TO' } });
    });
});

describe('550 5.1.1 at RCPT TO', () => {
    it('tells the person to check the address', async () => {
        const { owner } = await replica.createOrganisation();
        rejectRecipient(owner.email, 550, '5.1.1 User unknown');

        expect((await requestCode(owner.email)).body.code).toBe('email_rejected');
    });

    it('fails an invite', async () => {
        const email = createTestEmail();
        rejectRecipient(email, 550, '5.1.1 User unknown');

        const getDelivery = await inviteAddress(email);
        await waitForJobs(database);

        expect(await getDelivery()).toMatchObject({ pendingCount: 0, failedCount: 1 });
    });

    it('logs the rejection of an invite', async () => {
        const email = createTestEmail();
        rejectRecipient(email, 550, '5.1.1 User unknown');

        const entry = await waitForLogEntry('Mail recipient rejected', () => inviteAddress(email));

        expect(entry).toMatchObject({ mailType: 'invite-mail' });
    });
});

it('repeats a sign-in code that the server defers once', async () => {
    const { owner } = await replica.createOrganisation();
    rejectRecipient(owner.email, 432, '4.3.2 Concurrent connections limit exceeded');
    const { onRecipient } = mailServer.hooks;
    mailServer.hooks.onRecipient = recipient => {
        const reply = onRecipient(recipient);
        rejections.delete(owner.email);
        mailServer.hooks.onRecipient = onRecipient;
        return reply;
    };

    expect((await requestCode(owner.email)).status).toBe(204);
});

describe.concurrent('a slow final 250', () => {
    // The longer delay outlasts the transmission timeout, and the lease on the connection unless that is renewed.
    it.for([12, 22])('sends one alert when it takes %i s', async (seconds, { expect }) => {
        const { owner, organisation, addEmployee } = await replica.createOrganisation();
        replyDelaysMs.set(owner.email, seconds * 1000);
        const pendingMails = database.selectFrom('outboxMails').select('id').where('orgId', '=', organisation.id);

        await createSupportRequest(await addEmployee());
        await waitUntil(async () => !(await pendingMails.executeTakeFirst()), RECOVERY_TIMEOUT_MS);

        expect(mailServer.getMailsTo(owner.email)).toHaveLength(1);
    });

    it("signs in with the code when it outlasts the app's timeout", async ({ expect }) => {
        const { owner } = await replica.createOrganisation();
        replyDelaysMs.set(owner.email, 16_000);

        expect((await replica.signInByMail(owner.email)).user.id).toBe(owner.user.id);
    });
});
