import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { waitUntil } from '../../../../test/wait-until.ts';
import { createSupportRequest, updateSupportRequest } from '../../../../test/wellbeing-requests.ts';
import { sendDueReminders } from './reminders.ts';

const server = await startTestServer();

async function createOrganisationWithRequest(fields) {
    const organisation = await server.createOrganisation();
    const request = await createSupportRequest(await organisation.addEmployee(), fields);
    await server.waitForJobs();
    return { ...organisation, request };
}

async function sendRemindersAfter(duration) {
    server.clock.advance(duration);
    await sendDueReminders(server.dependencies);
    await server.waitForJobs();
}

function countReminders(member) {
    return server.mailer.getMailsTo(member.email).filter(mail => mail.subject.startsWith('Reminder')).length;
}

describe('sendDueReminders', () => {
    it('reminds at 15 minutes and not before', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'urgent' });
        await sendRemindersAfter({ minutes: 14 });
        expect(countReminders(owner)).toBe(0);
        await sendRemindersAfter({ minutes: 1 });
        expect(countReminders(owner)).toBe(1);
    });

    it('reminds every 15 minutes for 2 hours, then every hour for a day', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'urgent' });
        const minuteOffsets = [];
        for (let minutes = 15; minutes <= 28 * 60; minutes += 15) {
            await sendRemindersAfter({ minutes: 15 });
            if (countReminders(owner) > minuteOffsets.length) minuteOffsets.push(minutes);
        }
        const hourlyOffsets = Array.from({ length: 24 }, (_, index) => 180 + index * 60);
        expect(minuteOffsets).toEqual([15, 30, 45, 60, 75, 90, 105, 120, ...hourlyOffsets]);
    });

    it('sends one reminder in 15 minutes for requests of different ages', async () => {
        const { owner, addEmployee } = await createOrganisationWithRequest({ urgency: 'urgent' });
        server.clock.advance({ minutes: 5 });
        await createSupportRequest(await addEmployee(), { urgency: 'urgent' });
        await sendRemindersAfter({ minutes: 10 });
        await sendRemindersAfter({ minutes: 14 });
        expect(countReminders(owner)).toBe(1);
    });

    it('keeps one pending reminder through an SMTP outage', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'urgent' });
        server.mailer.onSend = mail =>
            mail.to === owner.email ? Promise.reject(new Error('Connection reset')) : undefined;
        await sendRemindersAfter({ minutes: 15 });
        await sendRemindersAfter({ minutes: 15 });
        server.mailer.onSend = undefined;
        await waitUntil(async () => !(await server.database.selectFrom('outboxMails').select('id').executeTakeFirst()));
        expect(countReminders(owner)).toBe(1);
    });

    it('counts from the receipt of a request that was queued on the phone', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'urgent', createdAt: '2027-01-01T00:00:00Z' });
        await sendRemindersAfter({ minutes: 15 });
        expect(countReminders(owner)).toBe(1);
    });

    it('reminds once when several replicas run it together', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'urgent' });
        server.clock.advance({ minutes: 15 });
        await Promise.all([1, 2, 3].map(() => sendDueReminders(server.dependencies)));
        await server.waitForJobs();
        expect(countReminders(owner)).toBe(1);
    });

    it('sends one reminder for all that were missed during downtime', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'urgent' });
        await sendRemindersAfter({ hours: 5 });
        expect(countReminders(owner)).toBe(1);
    });

    it('reminds an administrator who was added after the request', async () => {
        const { addAdministrator } = await createOrganisationWithRequest({ urgency: 'urgent' });
        const administrator = await addAdministrator();
        await sendRemindersAfter({ minutes: 15 });
        expect(countReminders(administrator)).toBe(1);
    });

    it('sends none for a normal request', async () => {
        const { owner } = await createOrganisationWithRequest({ urgency: 'normal' });
        await sendRemindersAfter({ minutes: 15 });
        expect(countReminders(owner)).toBe(0);
    });

    it.each(['acknowledged', 'closed'])('sends none once the request is %s', async status => {
        const { owner, request } = await createOrganisationWithRequest({ urgency: 'urgent' });
        await updateSupportRequest(owner, request, { status });
        await sendRemindersAfter({ minutes: 15 });
        expect(countReminders(owner)).toBe(0);
    });
});
