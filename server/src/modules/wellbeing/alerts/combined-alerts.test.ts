import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { afterEach, expect, it } from 'vitest';
import { getSubjects } from '../../../../test/mail-subjects.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createSupportRequest, updateSupportRequest } from '../../../../test/wellbeing-requests.ts';
import { sendDueReminders } from './reminders.ts';

const server = await startTestServer();

const SINGLE_SUBJECT = 'Urgent support request';
const COMBINED_SUBJECT = 'More urgent support requests from one person';

afterEach(() => server.database.deleteFrom('outboxMails').execute());

async function createOrganisationWithRequests(requestCount) {
    const organisation = await server.createOrganisation();
    const author = await organisation.addEmployee();
    const pushToken = randomUUID();
    await organisation.owner.callApi(apiRoutes.setPushToken, { body: { token: pushToken } });
    const requests = [];
    while (requests.length < requestCount) requests.push(await createSupportRequest(author, { urgency: 'urgent' }));
    await server.waitForJobs();
    return { ...organisation, author, pushToken, requests };
}

async function sendDelayedMails() {
    await server.database
        .updateTable('outboxMails')
        .set({ nextAttemptAt: sql`now()` })
        .execute();
    await server.waitForJobs();
}

it('alerts five requests singly, the sixth at once, and all later ones with one delayed mail', async () => {
    const { owner } = await createOrganisationWithRequests(30);
    const immediateSubjects = getSubjects(server, owner);

    await sendDelayedMails();

    expect(immediateSubjects.toSorted()).toEqual([COMBINED_SUBJECT, ...Array(5).fill(SINGLE_SUBJECT)]);
    expect(getSubjects(server, owner).slice(6)).toEqual([COMBINED_SUBJECT]);
});

it('combines the push alerts too', async () => {
    const { pushToken } = await createOrganisationWithRequests(30);

    expect(server.pushSender.getMessagesTo(pushToken)).toHaveLength(6);
});

it('alerts an excess request of the next quarter of an hour at once', async () => {
    const { owner, author } = await createOrganisationWithRequests(8);
    server.clock.advance({ minutes: 15 });

    await createSupportRequest(author, { urgency: 'urgent' });
    await server.waitForJobs();

    expect(getSubjects(server, owner).filter(subject => subject === COMBINED_SUBJECT)).toHaveLength(2);
});

it('links the delayed mail to a request that is still open', async () => {
    const { owner, requests } = await createOrganisationWithRequests(8);
    for (const request of requests.slice(5, 7)) await updateSupportRequest(owner, request, { status: 'closed' });

    await sendDelayedMails();

    expect(server.mailer.getMailsTo(owner.email).at(-1).text).toContain(requests[7].id);
});

it('sends no delayed mail once the excess requests are closed', async () => {
    const { owner, requests } = await createOrganisationWithRequests(7);
    for (const request of requests.slice(5)) await updateSupportRequest(owner, request, { status: 'closed' });

    await sendDelayedMails();

    expect(getSubjects(server, owner)).toHaveLength(6);
});

it("sends one reminder for 3,000 open requests, and another organisation's in the same run", async () => {
    const [frequent, other] = [await createOrganisationWithRequests(1), await createOrganisationWithRequests(1)];
    await sql`
        insert into support_requests
            (org_id, user_id, local_id, category, urgency, is_excess, created_at, received_at, next_reminder_at)
        select org_id, user_id, number, category, urgency, true, created_at, received_at, next_reminder_at
        from support_requests, generate_series(2, 3000) as number where id = ${frequent.requests[0].id}
    `.execute(server.database);
    server.clock.advance({ minutes: 15 });

    await sendDueReminders(server.dependencies);
    await server.waitForJobs();

    expect(getSubjects(server, frequent.owner).slice(1)).toEqual(['Reminder: urgent support requests are waiting']);
    expect(getSubjects(server, other.owner).slice(1)).toEqual(['Reminder: an urgent support request is waiting']);
});
