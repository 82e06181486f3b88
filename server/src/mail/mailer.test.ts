import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { isRecipientRejected } from './mailer.ts';
import { renderMail } from './render-mail.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const deliveries = [];
const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
        callback(address === 'unknown@example.com' ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, callback) {
        deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await readText(stream) });
        callback();
    },
});
await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpServer.server.address().port}`, 'nookwell@example.com');
const createMail = fields =>
    renderMail({
        to: 'one@example.com',
        language: 'en',
        subject: 'Subject',
        heading: 'Heading',
        paragraphs: [],
        ...fields,
    });

it('delivers a text part and an HTML part', async () => {
    await mailer.send(createMail({}));

    expect(deliveries.at(-1).source).toMatch(/Content-Type: text\/plain.*Content-Type: text\/html/s);
});

it('keeps a line break in the subject from starting a header', async () => {
    await mailer.send(createMail({ subject: 'Join\r\nBcc: other@example.com' }));

    expect(deliveries.at(-1).recipients).toEqual(['one@example.com']);
    expect(deliveries.at(-1).source).toContain('\r\nSubject: Join Bcc: other@example.com\r\n');
});

it('throws when the server rejects the recipient', async () => {
    await expect(mailer.send(createMail({ to: 'unknown@example.com' }))).rejects.toMatchObject({ code: 'EENVELOPE' });
});

it('escapes every value in the HTML part and none in the text part', () => {
    const markup = '"><img src=x>';
    const action = { label: markup, url: markup };

    const mail = createMail({
        subject: markup,
        heading: markup,
        paragraphs: [markup],
        code: markup,
        action,
        footer: markup,
    });

    expect(mail.html).not.toContain('<img');
    expect(mail.text).toContain(markup);
});

it.each([
    ['550 5.1.1 <one@example.com>: Recipient address rejected: User unknown', true],
    ['550-5.1.1 The email account that you tried to reach does not exist', true],
    ['550 5.1.10 RESOLVER.ADR.RecipientNotFound', true],
    ['501 5.1.3 Invalid address', true],
    ['550 Requested action not taken: mailbox unavailable', true],
    ['554 5.7.1 Relay access denied', false],
    ['530 5.7.0 Authentication required', false],
    ['550 5.1.0 Sender address rejected: User unknown', false],
    ['550 5.1.8 Access denied, bad outbound sender', false],
    ['550 5.4.5 Daily user sending limit exceeded', false],
    ['550 relay not permitted', false],
    ['550 Unknown sender', false],
    ['450 4.1.1 User unknown', false],
])('for the RCPT TO reply %s, isRecipientRejected is %s', (reply, isRejected) => {
    const error = Object.assign(new Error(reply), { command: 'RCPT TO', responseCode: parseInt(reply) });

    expect(isRecipientRejected(error)).toBe(isRejected);
});
