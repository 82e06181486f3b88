import { apiRoutes } from '@nookwell/contract';
import { signIn } from '../../dev/server/api-client.ts';
import { submitOptions } from './assessment.ts';
import { expect } from './fixtures.ts';

const OUTBOX_TIMEOUT_MS = 120_000;

export function waitForOutbox(server, { user }) {
    const query = server.dependencies.database.selectFrom('outboxMails').select('id').where('orgId', '=', user.orgId);
    return expect.poll(() => query.limit(1).execute(), { timeout: OUTBOX_TIMEOUT_MS }).toEqual([]);
}

export function countReminders(server, { email }) {
    return server.mailer.getMailsTo(email).filter(mail => mail.subject.startsWith('Reminder')).length;
}

/** Signs the person in, and accepts the invite that is waiting for them. */
async function acceptInvite(server, { email, name }) {
    const session = await signIn(server, email);
    const { items } = await session.callApi(apiRoutes.listReceivedInvites);
    const body = { inviteCode: items[0].code, displayName: name };
    return { ...session, user: (await session.callApi(apiRoutes.acceptInvite, { body })).user };
}

/** Of `people`, the first `joinedCount` join, the first `assessedCount` submit, and so on. */
export async function advancePeople(server, owner, people, { joinedCount, assessedCount, signedOffCount }) {
    for (const [index, person] of people.slice(0, joinedCount).entries()) {
        const member = await acceptInvite(server, person);
        if (index >= assessedCount) continue;
        const { id } = await submitOptions(member, options => options[0]);
        if (index < signedOffCount) await owner.callApi(apiRoutes.signOffAssessment, { params: { id }, body: {} });
    }
}
