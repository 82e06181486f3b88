import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { summariseError } from '../logger.ts';
import { createSmtpMailer, isTlsRequired } from './smtp-mailer.ts';

const MAIL = { to: 'one@example.com', subject: 'Subject', text: 'Text', html: 'Text' };
const PASSWORD = 'p@ss/w#rd';
// smtp-server's built-in certificate is self-signed.
const TRUST_ANY_CERTIFICATE = 'tls.rejectUnauthorized=false';

/** Returns the logins that the SMTP server receives, and a function that sends one message to it. */
async function startSmtpServer(options = {}) {
    const logins = [];
    const smtpServer = new SMTPServer({
        ...options,
        logger: false,
        disableReverseLookup: true,
        onAuth({ username, password }, { secure }, callback) {
            logins.push({ username, password, secure });
            callback(null, { user: username });
        },
        onData: (stream, _session, callback) => stream.on('end', callback).resume(),
    });
    // A client that rejects the certificate resets the connection.
    smtpServer.on('error', () => undefined);
    await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));

    const authority = `nookwell:${encodeURIComponent(PASSWORD)}@127.0.0.1:${smtpServer.server.address().port}`;
    const sendMail = (protocol, query) =>
        createSmtpMailer(`${protocol}://${authority}?${query}`, 'nookwell@example.com').send(MAIL);
    return { logins, sendMail };
}

it('logs in over TLS with a percent-encoded password', async () => {
    const { logins, sendMail } = await startSmtpServer({ secure: true });

    await sendMail('smtps', TRUST_ANY_CERTIFICATE);

    expect(logins).toEqual([{ username: 'nookwell', password: PASSWORD, secure: true }]);
});

it('logs in after STARTTLS', async () => {
    const { logins, sendMail } = await startSmtpServer();

    await sendMail('smtp', `requireTLS=true&${TRUST_ANY_CERTIFICATE}`);

    expect(logins).toMatchObject([{ secure: true }]);
});

it('sends no password with requireTLS when the server offers no STARTTLS', async () => {
    const { logins, sendMail } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

    await expect(sendMail('smtp', 'requireTLS=true')).rejects.toMatchObject({ code: 'ETLS' });
    expect(logins).toEqual([]);
});

it('sends no password to a server whose certificate is not trusted', async () => {
    const { logins, sendMail } = await startSmtpServer({ secure: true });

    await expect(sendMail('smtps', '')).rejects.toThrow(/certificate/);
    expect(logins).toEqual([]);
});

it.each([
    ['smtp://smtp.example.com:587', true],
    ['smtp://user:password@192.0.2.1:25', true],
    ['smtp://[2001:db8::1]', true],
    ['smtp://localhost.example.com', true],
    ['smtp://127.0.0.1.example.com', true],
    ['smtp://localhost:password@smtp.example.com', true],
    ['smtp://smtp.example.com?ignoreTLS=false', true],
    ['smtp://smtp.example.com?ignoreTLS=true', false],
    ['smtp://LOCALHOST:25', false],
    ['smtp://127.0.0.2:25', false],
    ['smtp://[::1]:25', false],
])('for %s, isTlsRequired is %s', (smtpUrl, isRequired) => {
    expect(isTlsRequired(smtpUrl)).toBe(isRequired);
});

it('names STARTTLS in the logged summary of a rejection', async () => {
    const { sendMail } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

    const error = await sendMail('smtp', 'requireTLS=true').catch(cause => cause);

    expect(summariseError(error)).toMatchObject({ code: 'ETLS', command: 'STARTTLS' });
});
