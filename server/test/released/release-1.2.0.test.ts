import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { findTablesContaining } from '../find-tables.ts';
import { getRequestStatus } from '../support-conversations.ts';
import { readReleasedFile, startUpgradedServer } from './start-upgraded-server.ts';

const { manifest, database, mailer, pushSender, anonymous, createClient } = await startUpgradedServer('1.2.0');
const { supportRequestIds, inviteCodes, riskItemIds } = manifest;

it.each([
    ['reader@example.com', 'Urgent support request'],
    ['reader@example.com', 'New support request'],
    ['owner@example.com', 'New support request'],
    ['new-address@example.com', 'There is an update in Nookwell'],
    ['assessor@example.com', 'An accident or near miss was reported'],
    ['returner@example.com', 'Please assess your workspace'],
    ['employee@example.com', 'There is news about your workplace'],
    ['pending@example.com', 'Join Example Ltd on Nookwell'],
])('sends %s the pending mail "%s" once', (email, subject) => {
    expect(mailer.getMailsTo(email).filter(mail => mail.subject === subject)).toHaveLength(1);
});

it('sends the pending push alert', () => {
    expect(pushSender.getMessagesTo('reader-phone').map(message => message.data)).toContainEqual({
        requestId: supportRequestIds.pending,
        urgency: 'urgent',
        isReminder: false,
    });
});

it('completes the pending retention job', async () => {
    const note = 'Expired by the pending retention job.';

    expect(await readReleasedFile('1.2.0', 'database.sql')).toContain(note);
    expect(await findTablesContaining(database, note)).toEqual([]);
});

it('hides a request from an administrator who was not chosen', async () => {
    expect(await getRequestStatus(createClient('owner'), { id: supportRequestIds.conversation })).toBe(404);
});

it('restores the completed action that a later one overwrote', async () => {
    const params = { id: riskItemIds.replacedAction };

    const { previousActions } = await createClient('employee').callApi(apiRoutes.getRiskRecord, { params });

    expect(previousActions).toMatchObject([
        { kind: 'equipment', note: 'I need a desk.', completionNote: 'Desk delivered.', completedByName: 'Assessor' },
    ]);
});

it("gives a leaver their records through a released invite, under the leaver's name", async () => {
    const email = 'leaver@example.com';
    await anonymous.callApi(apiRoutes.requestCode, { body: { email } });
    const body = {
        email,
        code: mailer.getLatestSignInCode(email),
        inviteCode: inviteCodes.leaver,
        displayName: 'Leaver',
    };
    const { token } = await anonymous.callApi(apiRoutes.verifyCode, { body });

    const headers = { authorization: `Bearer ${token}` };
    const { assessments } = await anonymous.callApi(apiRoutes.downloadMyData, { headers });

    expect(assessments).toMatchObject([{ overallLevel: 'red' }]);
});
