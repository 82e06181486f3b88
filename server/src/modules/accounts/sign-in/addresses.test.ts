import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getMailCode } from '../../../../../dev/server/fake-mailer.ts';
import { startSmtpSink } from '../../../../../dev/server/smtp-sink.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import { createSmtpMailer } from '../../../mail/smtp-mailer.ts';

const server = await startTestServer();

describe.each([
    ['worker@müller.example', 'Müller'],
    ['r&d@example.com', 'r&d'],
])('the address %s', (email, search) => {
    it('signs in with a code sent over SMTP', async () => {
        const sink = await startSmtpSink();
        onTestFinished(sink.stop);
        server.mailer.onSend = createSmtpMailer(sink.url, 'nookwell@example.com').send;
        onTestFinished(() => void (server.mailer.onSend = undefined));
        const delivery = sink.waitForMails([email]);

        await server.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
        const body = { email, code: getMailCode({ text: await delivery }) };

        expect((await server.anonymous.requestRoute(apiRoutes.verifyCode, { body })).status).toBe(200);
    });

    it.each([`Name;E-mail\nWorker;${email}`, `Worker <${email}>`])('is imported from %j', async bytes => {
        const { owner } = await server.createOrganisation();

        const result = await owner.callApi(apiRoutes.importInvites, { bytes, query: { dryRun: 'true' } });

        expect(result).toMatchObject({ invited: [{ email }], skipped: [] });
    });

    it('is found among invites', async () => {
        const { owner } = await server.createOrganisation();
        await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });

        expect((await owner.callApi(apiRoutes.listInvites, { query: { search } })).items).toMatchObject([{ email }]);
    });

    it('is found among people', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        await addEmployee({ email });

        expect((await owner.callApi(apiRoutes.listPeople, { query: { search } })).items).toMatchObject([{ email }]);
    });
});
