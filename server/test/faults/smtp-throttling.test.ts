import { apiRoutes } from '@nookwell/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { startThrottledSmtpSink } from '../../../dev/server/throttled-smtp-sink.ts';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';
import { createTestClient } from '../test-client.ts';
import { createTestEmail, startTestServer } from '../test-server.ts';
import { waitUntil } from '../wait-until.ts';
import { createSupportRequest } from '../wellbeing-requests.ts';

describe.each([
    { description: '2 s a message, on one replica', replyDelayMs: 2000, replicaCount: 1, inviteCount: 1 },
    { description: '2 s a message, on two replicas', replyDelayMs: 2000, replicaCount: 2, inviteCount: 1 },
    { description: "the minute's invites sent, on two replicas", replyDelayMs: 0, replicaCount: 2, inviteCount: 10 },
])('3 connections and 30 messages a minute, with $description', async ({ replyDelayMs, replicaCount, inviteCount }) => {
    const sink = await startThrottledSmtpSink(replyDelayMs);
    afterAll(sink.stop);
    const server = await startTestServer({ mailer: createSmtpMailer(sink.url, 'nookwell@example.com') });
    const replicas = replicaCount === 1 ? [server] : [server, await server.startReplica()];

    it('sends six sign-in codes and four urgent alerts ahead of 800 invites', async () => {
        const { owner, addAdministrator, addEmployee } = await server.createOrganisation();
        const administrators = [owner, await addAdministrator(), await addAdministrator(), await addAdministrator()];
        const employee = await addEmployee();
        const emails = Array.from({ length: 800 }, () => createTestEmail('invited'));
        await owner.callApi(apiRoutes.importInvites, { bytes: emails.join('\n') });
        await waitUntil(() => sink.mails.length >= inviteCount);

        await createSupportRequest(employee, { urgency: 'urgent' });
        const responses = await Promise.all(
            emails.slice(-6).map((email, index) =>
                createTestClient(replicas[index % replicaCount].url).requestRoute(apiRoutes.requestCode, {
                    body: { email },
                })
            )
        );

        expect(responses.map(response => response.status)).toEqual(Array(6).fill(204));
        await waitUntil(() => administrators.every(({ email }) => sink.mails.some(mail => mail.recipient === email)));
        expect(sink.mails.length).toBeLessThanOrEqual(20);
        expect(sink.rejections).toEqual([]);
    });
});
