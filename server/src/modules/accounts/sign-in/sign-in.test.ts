import { apiRoutes } from '@nookwell/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../../test/find-tables.ts';
import { createTestClient } from '../../../../test/test-client.ts';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();
const replica = createTestClient((await server.startReplica()).url);

afterEach(() => {
    server.mailer.onSend = undefined;
});

async function requestCode(email: string) {
    await server.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
    return server.mailer.getLatestSignInCode(email);
}

const verifyCode = (body, client = server.anonymous) => client.requestRoute(apiRoutes.verifyCode, { body });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('POST /auth/request-code', () => {
    it('answers and mails the same for a known and an unknown address', async () => {
        const { owner } = await server.createOrganisation();
        const emails = [owner.email, createTestEmail()];

        const responses = await Promise.all(
            emails.map(email => server.anonymous.requestRoute(apiRoutes.requestCode, { body: { email } }))
        );

        const texts = emails.map(email => server.mailer.getMailsTo(email)[0].text.replace(/\d{6}/, ''));
        expect(responses.map(response => response.status)).toEqual([204, 204]);
        expect(texts[0]).toBe(texts[1]);
    });

    it('mails the code in the requested language', async () => {
        const email = createTestEmail();

        await server.anonymous.callApi(apiRoutes.requestCode, { body: { email, language: 'de' } });

        expect(server.mailer.getMailsTo(email)[0].subject).toBe('Dein Anmeldecode für Nookwell');
    });

    it('returns 503 when the mail cannot be sent', async () => {
        server.mailer.onSend = () => Promise.reject(new Error('Connection reset'));

        const response = await server.anonymous.requestRoute(apiRoutes.requestCode, {
            body: { email: createTestEmail() },
        });

        expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    });

    it('returns 400 when the SMTP server rejects the address permanently', async () => {
        const rejection = Object.assign(new Error('No such mailbox'), { command: 'RCPT TO', responseCode: 550 });
        server.mailer.onSend = () => Promise.reject(rejection);

        const response = await server.anonymous.requestRoute(apiRoutes.requestCode, {
            body: { email: createTestEmail() },
        });

        expect(response).toMatchObject({ status: 400, body: { code: 'email_rejected' } });
    });
});

describe('POST /auth/verify', () => {
    it('returns a token and no user for a new address', async () => {
        const email = createTestEmail();

        const { body } = await verifyCode({ email, code: await requestCode(email) });

        expect(body.user).toBeNull();
        expect(await createTestClient(server.url, body.token).callApi(apiRoutes.getMe)).toEqual({
            organisation: null,
            user: null,
        });
    });

    it("returns the user of a member's address", async () => {
        const { owner } = await server.createOrganisation();

        const { body } = await verifyCode({ email: owner.email, code: await requestCode(owner.email) });

        expect(body.user).toEqual(owner.user);
    });

    it('accepts the address and code as people paste them', async () => {
        const email = createTestEmail();
        const code = await requestCode(email);

        const response = await verifyCode({
            email: ` ${email.toUpperCase()} `,
            code: `${code.slice(0, 3)} ${code.slice(3)}\n`,
        });

        expect(response.status).toBe(200);
    });

    it('returns 400 for a wrong code', async () => {
        const email = createTestEmail();

        const response = await verifyCode({ email, code: getWrongCode(await requestCode(email)) });

        expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
    });

    it("returns 400 for another address's code", async () => {
        const code = await requestCode(createTestEmail());

        expect((await verifyCode({ email: createTestEmail(), code })).status).toBe(400);
    });

    it.each([
        [4, 200],
        [5, 400],
    ])('answers the right code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
        const email = createTestEmail();
        const code = await requestCode(email);

        await Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ email, code: getWrongCode(code) })));

        expect((await verifyCode({ email, code })).status).toBe(expectedStatus);
    });

    it('accepts a code once when two replicas receive it concurrently', async () => {
        const email = createTestEmail();
        const code = await requestCode(email);

        const responses = await Promise.all(
            [server.anonymous, replica, server.anonymous, replica].map(client => verifyCode({ email, code }, client))
        );

        expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400, 400]);
    });
});

it('stores neither the code nor the token', async () => {
    const email = createTestEmail();
    const { token } = (await verifyCode({ email, code: await requestCode(email) })).body;
    const code = await requestCode(email);

    expect(await findTablesContaining(server.database, token)).toEqual([]);
    expect(await findTablesContaining(server.database, `"${code}"`)).toEqual([]);
});
