import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterEach, describe, expect, it } from 'vitest';
import { HIGH_MAIL_LIMITS } from '../../../dev/server/fake-mailer.ts';
import { createTestEmail, startTestServer } from '../../test/test-server.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { createSupportRequest } from '../../test/wellbeing-requests.ts';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import { assessmentMail } from '../modules/assessments/reassessment/mail.ts';
import { getMailUsage, purgeMailUsage } from './connections.ts';
import { MICROSOFT_365_LIMITS } from './mailer.ts';
import { enqueueMails } from './outbox.ts';

const server = await startTestServer();
const { database, mailer } = server;

afterEach(async () => {
    mailer.onSend = undefined;
    await database.transaction().execute(async transaction => {
        // The lock waits for a reservation in progress, whose mail would otherwise be sent during the next test.
        await acquireAdvisoryLock(transaction, 'smtp connections');
        await transaction.deleteFrom('outboxMails').execute();
    });
    await resumeMail();
    await server.waitForJobs();
    await database.deleteFrom('sentMails').execute();
    Object.assign(mailer.limits, HIGH_MAIL_LIMITS);
    mailer.mails.length = 0;
});

/** Leaves the account one connection, and leases it as another replica would. */
async function pauseMail() {
    mailer.limits.connections = 1;
    await database.insertInto('smtpConnections').values({ concurrencyKey: 'other', expiresAt: 'infinity' }).execute();
}

function resumeMail() {
    return database.deleteFrom('smtpConnections').where('concurrencyKey', '=', 'other').execute();
}

function importInvites(owner, prefix, inviteCount) {
    const emails = Array.from({ length: inviteCount }, () => createTestEmail(prefix));
    return owner.callApi(apiRoutes.importInvites, { bytes: emails.join('\n') });
}

function recordSentMails(mailCount, age) {
    return sql`
        insert into sent_mails (priority, sent_at)
        select 'bulk', now() - ${age}::interval from generate_series(1, ${mailCount})
    `.execute(database);
}

/** Returns the letters that start each of the first `mailCount` recipients. */
async function waitForRecipients(mailCount) {
    await waitUntil(() => mailer.mails.length >= mailCount);
    return mailer.mails.slice(0, mailCount).map(mail => /^[a-z]+/.exec(mail.to)[0]);
}

describe('order', () => {
    it('is an urgent alert, then a normal alert, then an invite, whatever their age', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        await pauseMail();
        await importInvites(owner, 'invited', 1);
        await createSupportRequest(await addEmployee(), { urgency: 'normal' });
        await createSupportRequest(await addEmployee(), { urgency: 'urgent' });

        await resumeMail();
        await server.waitForJobs();

        expect(mailer.mails.map(mail => mail.subject)).toEqual([
            'Urgent support request',
            'New support request',
            'Join Example Ltd on Nookwell',
        ]);
    });

    it("alternates between one organisation's 50,000 reminders and another's import", async () => {
        const [first, second] = [await server.createOrganisation(), await server.createOrganisation()];
        const { user } = await first.addEmployee();
        await pauseMail();
        await first.owner.callApi(apiRoutes.requestReassessment, { params: { id: user.id } });
        const payloads = Array(50_000).fill({ orgId: user.orgId, userId: user.id, type: 'requested' });
        await enqueueMails(database, assessmentMail, payloads, { priority: 'bulk' });
        await importInvites(second.owner, 'invited', 3);

        await resumeMail();

        expect((await waitForRecipients(7)).join(' ')).toContain('invited employee invited employee invited');
    });

    it("puts a single invite before the organisation's own import", async () => {
        const { owner } = await server.createOrganisation();
        await pauseMail();
        await importInvites(owner, 'imported', 20);
        await owner.callApi(apiRoutes.createInvite, { body: { email: createTestEmail('single'), role: 'employee' } });

        await resumeMail();

        expect(await waitForRecipients(2)).toEqual(['single', 'imported']);
    });
});

describe('the daily quota', () => {
    it('holds an invite back and not an alert', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        Object.assign(mailer.limits, MICROSOFT_365_LIMITS);
        await recordSentMails(7000, '1 hour');
        await importInvites(owner, 'invited', 1);

        await createSupportRequest(await addEmployee());

        expect(await waitForRecipients(1)).toEqual(['owner']);
    });

    it('counts the mails of the past 24 hours', async () => {
        await recordSentMails(5, '25 hours');
        await recordSentMails(3, '23 hours');
        await recordSentMails(2, '1 second');

        expect(await getMailUsage(database)).toMatchObject({ dayCount: 5, minuteCount: 2 });
    });

    it('keeps no record of older mails', async () => {
        await recordSentMails(5, '25 hours');
        await recordSentMails(3, '23 hours');

        await purgeMailUsage(database);

        expect(await database.selectFrom('sentMails').selectAll().execute()).toHaveLength(3);
    });
});

describe('a waiting invite', () => {
    it.each([
        [0, '2027-01-13T11:20:00.000Z'],
        [100, '2027-01-13T11:30:00.000Z'],
        [1000, '2027-01-13T12:40:00.000Z'],
    ])('is the last of 800, with %i of another organisation, at %s', async (otherCount, expectedTime) => {
        const [first, second] = [await server.createOrganisation(), await server.createOrganisation()];
        Object.assign(mailer.limits, MICROSOFT_365_LIMITS);
        await pauseMail();
        if (otherCount > 0) await importInvites(second.owner, 'other', otherCount);

        await importInvites(first.owner, 'invited', 800);

        expect((await first.owner.callApi(apiRoutes.getInviteDelivery)).estimatedCompletionAt).toBe(expectedTime);
    });

    it('is valid for 7 days from when it is sent, after waiting for 8', async () => {
        const { owner } = await server.createOrganisation();
        await pauseMail();
        await importInvites(owner, 'invited', 1);
        server.clock.advance({ days: 8 });

        await resumeMail();
        await server.waitForJobs();

        expect(mailer.mails[0].text).toContain('until 28 January 2027');
        expect((await owner.callApi(apiRoutes.listInvites)).items).toMatchObject([
            { mailStatus: 'sent', expiresAt: '2027-01-28T10:00:00.000Z' },
        ]);
    });

    it.each([
        ['10 seconds', false],
        ['2 minutes', true],
    ])('that is being retried, %s after the last bulk mail, has isDelayed %s', async (age, isDelayed) => {
        const { owner } = await server.createOrganisation();
        await pauseMail();
        await importInvites(owner, 'invited', 1);
        await database.updateTable('outboxMails').set({ failureCount: 1 }).execute();
        await recordSentMails(1, age);

        expect(await owner.callApi(apiRoutes.getInviteDelivery)).toMatchObject({ isDelayed });
    });

    it('fails after its last attempt', async () => {
        const { owner } = await server.createOrganisation();
        await pauseMail();
        await importInvites(owner, 'invited', 1);
        await database.updateTable('outboxMails').set({ failureCount: 300 }).execute();
        mailer.onSend = () => Promise.reject(new Error('Connection reset'));

        await resumeMail();
        await server.waitForJobs();

        expect(await owner.callApi(apiRoutes.getInviteDelivery)).toMatchObject({ pendingCount: 0, failedCount: 1 });
    });
});
