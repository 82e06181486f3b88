import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { DAILY_INVITE_MAIL_LIMITS, reserveSenderQuota } from './mail-limits.ts';

const server = await startTestServer({ trustedProxies: ['127.0.0.1'] });
const RATE_LIMITED_RESPONSE = { status: 429, body: { code: 'rate_limited' } };

let networkCount = 0;
const createIpAddress = () => `192.0.2.${++networkCount}`;

/** An owner who sends from `ipAddress`, and whose organisation has sent `sentCount` invite e-mails from there. */
async function createSender({ sentCount = 0, ipAddress = createIpAddress() } = {}) {
    const { owner, organisation } = await server.createOrganisation();
    if (sentCount > 0) {
        await reserveSenderQuota(server.database, { orgId: organisation.id, ipAddress }, sentCount, server.clock.now());
    }
    const sendRequest = (route, request) =>
        owner.requestRoute(route, { ...request, headers: { 'x-forwarded-for': ipAddress } });
    return {
        createInvite: (email = createTestEmail()) =>
            sendRequest(apiRoutes.createInvite, { body: { email, role: 'employee' } }),
        resendInvite: invite => sendRequest(apiRoutes.resendInvite, { params: { id: invite.id } }),
        importTwoRows: ({ dryRun = false } = {}) =>
            sendRequest(apiRoutes.importInvites, {
                bytes: `${createTestEmail()}\n${createTestEmail()}`,
                query: { dryRun },
            }),
        listInvites: async () => (await owner.callApi(apiRoutes.listInvites)).items,
    };
}

describe('an organisation', () => {
    const maximum = DAILY_INVITE_MAIL_LIMITS.organisation;

    it('can invite 10,000 people twice in a day', async () => {
        const sender = await createSender({ sentCount: 2 * 10_000 - 1 });

        expect((await sender.createInvite()).status).toBe(201);
    });

    it('can neither invite, resend nor import past its limit', async () => {
        const sender = await createSender({ sentCount: maximum - 1 });
        const { body: lastInvite } = await sender.createInvite();

        const responses = [
            await sender.createInvite(),
            await sender.resendInvite(lastInvite),
            await sender.importTwoRows(),
        ];

        expect(responses).toMatchObject(Array(3).fill(RATE_LIMITED_RESPONSE));
        expect(await sender.listInvites()).toHaveLength(1);
    });

    it('stores no row of an import that fits only in part', async () => {
        const sender = await createSender({ sentCount: maximum - 1 });

        expect(await sender.importTwoRows()).toMatchObject(RATE_LIMITED_RESPONSE);
        expect(await sender.listInvites()).toEqual([]);
    });

    it('is charged for each row of an import, and not for a preview', async () => {
        const sender = await createSender({ sentCount: maximum - 2 });

        const responses = [
            await sender.importTwoRows({ dryRun: true }),
            await sender.importTwoRows(),
            await sender.createInvite(),
        ];

        expect(responses.map(response => response.status)).toEqual([200, 200, 429]);
    });

    it('can invite again after the time in Retry-After', async () => {
        const sender = await createSender({ sentCount: maximum });
        const rejection = await sender.createInvite();

        server.clock.advance({ seconds: Number(rejection.headers.get('retry-after')) });

        expect((await sender.createInvite()).status).toBe(201);
    });
});

it('holds the limit of a network over simultaneous invites of new organisations', async () => {
    const ipAddress = createIpAddress();
    await createSender({ ipAddress, sentCount: DAILY_INVITE_MAIL_LIMITS.network / 2 });
    await createSender({ ipAddress, sentCount: DAILY_INVITE_MAIL_LIMITS.network / 2 - 1 });
    const senders = await Promise.all([1, 2, 3, 4].map(() => createSender({ ipAddress })));

    const responses = await Promise.all(senders.map(sender => sender.createInvite()));

    expect(responses.map(response => response.status).sort()).toEqual([201, 429, 429, 429]);
});

describe('a recipient', () => {
    const maximum = DAILY_INVITE_MAIL_LIMITS.recipient;

    async function inviteRepeatedly(email: string, inviteCount: number) {
        const sender = await createSender();
        for (let index = 0; index < inviteCount; index++) {
            await sender.createInvite(email);
            await server.waitForJobs();
        }
        return sender;
    }

    it('gets no e-mail past the limit from any organisation', async () => {
        const email = createTestEmail();
        await inviteRepeatedly(email, maximum);

        const [invite] = await (await inviteRepeatedly(email, 1)).listInvites();

        expect(server.mailer.getMailsTo(email)).toHaveLength(maximum);
        expect(invite.mailStatus).toBe('failed');
    });

    it('can still join past the limit', async () => {
        const invitee = await server.signInAsVerified();
        await inviteRepeatedly(invitee.email, maximum);

        const [invite] = await (await inviteRepeatedly(invitee.email, 1)).listInvites();
        const body = { inviteCode: invite.code, displayName: 'Employee' };

        expect(await invitee.callApi(apiRoutes.acceptInvite, { body })).toMatchObject({
            user: { orgId: invite.orgId },
        });
    });

    it('is not charged for an attempt that SMTP rejected', async () => {
        const email = createTestEmail();
        const sender = await inviteRepeatedly(email, maximum - 1);
        server.mailer.onSend = mail => {
            if (mail.to !== email) return;
            server.mailer.onSend = undefined;
            throw new Error('SMTP is unavailable');
        };

        await sender.createInvite(email);
        await waitUntil(async () => (await sender.listInvites())[0].mailStatus !== 'pending');

        expect(server.mailer.getMailsTo(email)).toHaveLength(maximum);
    });
});
