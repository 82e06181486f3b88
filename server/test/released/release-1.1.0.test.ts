import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../find-tables.ts';
import { readReleasedFile, startUpgradedServer } from './start-upgraded-server.ts';

const { manifest, database, mailer, pushSender } = await startUpgradedServer('1.1.0');
const { supportRequestIds, inviteCodes } = manifest;

const getSubjects = (mails: { subject: string }[]) => mails.map(mail => mail.subject);

describe.each([
    { email: 'owner@example.com', pushToken: 'owner-phone' },
    { email: 'administrator@example.com', pushToken: 'administrator-phone' },
])('alerts to $email', ({ email, pushToken }) => {
    const getAlertMails = (requestId: string) => mailer.getMailsTo(email).filter(mail => mail.text.includes(requestId));
    const getPushAlerts = (requestId: string) =>
        pushSender.getMessagesTo(pushToken).filter(message => message.data.requestId === requestId);

    it('sends the pending alert mail', () => {
        expect(getSubjects(getAlertMails(supportRequestIds.pending))).toEqual(['Urgent support request']);
    });

    it('sends the alert mail that was waiting for a retry', () => {
        expect(getSubjects(getAlertMails(supportRequestIds.retried))).toEqual(['New support request']);
    });

    it('sends the pending push alert', () => {
        expect(getPushAlerts(supportRequestIds.pending)).toMatchObject([
            { data: { urgency: 'urgent', isReminder: false } },
        ]);
    });

    it('sends the pending reminder mail, and the next one that is due', () => {
        const subject = 'Reminder: urgent support requests are waiting';

        expect(getSubjects(getAlertMails(supportRequestIds.reminded))).toEqual([subject, subject]);
    });

    it('sends the pending push reminder, and the next one that is due', () => {
        const reminder = { data: { urgency: 'urgent', isReminder: true } };

        expect(getPushAlerts(supportRequestIds.reminded)).toMatchObject([reminder, reminder]);
    });
});

it('sends the pending invite mail', () => {
    expect(mailer.getMailsTo('pending@example.com')).toMatchObject([
        { text: expect.stringContaining(inviteCodes.pending) },
    ]);
});

it('does not repeat an invite mail that was sent', () => {
    expect(mailer.getMailsTo('invited@example.com')).toEqual([]);
});

it.each([
    ['requested@example.com', 'Please assess your workspace'],
    ['expiring@example.com', 'Your workspace assessment is due soon'],
    ['overdue@example.com', 'Your workspace assessment is due'],
])('sends the pending assessment mail to %s', (email, subject) => {
    expect(getSubjects(mailer.getMailsTo(email))).toEqual([subject]);
});

it.each([
    ['completes the pending deletion of an organisation', 'Deleted Ltd'],
    ['completes the pending purge of an expired sign-in code', 'expired-code@example.com'],
])('%s', async (_title, storedText) => {
    expect(await readReleasedFile('1.1.0', 'database.sql')).toContain(storedText);
    expect(await findTablesContaining(database, storedText)).toEqual([]);
});
