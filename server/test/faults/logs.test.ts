import { apiRoutes } from '@nookwell/contract';
import { expect, it, onTestFinished } from 'vitest';
import { getMailCode } from '../../../dev/server/fake-mailer.ts';
import { createTestEmail } from '../test-accounts.ts';
import { waitUntil } from '../wait-until.ts';
import { createSupportRequest } from '../wellbeing-requests.ts';
import { createDeployment } from './support/deployment.ts';
import { createRouteFixture } from './support/route-fixture.ts';

const PRIVATE_TEXT = 'Confidential';
// These end the access of the other routes, so they come last.
const FINAL_ROUTE_NAMES = ['transferOwnership', 'removePerson', 'deleteAccount', 'deleteOrganisation', 'signOut'];

it('logs no token, code, address, note or message in a run of every route and fault', async () => {
    const { databaseProxy, mailServer, outputLines, startReplica } = await createDeployment(onTestFinished);
    const replica = await startReplica();
    const secrets = [PRIVATE_TEXT, '@example.com', '%40example.com'];

    async function createFixture() {
        const fixture = await createRouteFixture(replica, PRIVATE_TEXT);
        secrets.push(fixture.owner.token, fixture.employee.token, fixture.records.invite.code);
        return fixture;
    }

    async function callRoutes(fixture, routeNames: string[]) {
        for (const routeName of routeNames) {
            const { client, request } = fixture.getValidRequest(routeName);
            const query = { search: `${PRIVATE_TEXT} ${client.email}` };
            if (request.body)
                await client.requestRoute(apiRoutes[routeName], { ...request, bytes: `{${query.search}` });
            await client.requestRoute(apiRoutes[routeName], { ...request, query });
        }
    }

    const fixture = await createFixture();
    const { owner, employee } = fixture;
    const { token } = await replica.signInByMail(employee.email);
    secrets.push(token);

    mailServer.hooks.onRecipient = recipient => Promise.reject(new Error(`<${recipient}> is unknown`));
    await replica.anonymous.requestRoute(apiRoutes.requestCode, { body: { email: employee.email } });
    await owner.callApi(apiRoutes.createInvite, { body: { email: createTestEmail(), role: 'employee' } });
    await createSupportRequest(employee, { message: PRIVATE_TEXT });
    await waitUntil(() => outputLines.some(line => line.includes('support-alert-mail')));

    mailServer.hooks.onRecipient = recipient => Promise.reject(new Error(`<${recipient}> relay access denied`));
    await createSupportRequest(employee, { message: PRIVATE_TEXT });
    await waitUntil(() => outputLines.some(line => line.includes('Mail failed')));
    mailServer.hooks.onRecipient = undefined;

    databaseProxy.resetConnections();
    await callRoutes(fixture, Object.keys(apiRoutes));
    databaseProxy.restoreConnections();

    await callRoutes(
        fixture,
        Object.keys(apiRoutes).filter(routeName => !FINAL_ROUTE_NAMES.includes(routeName))
    );
    for (const routeName of FINAL_ROUTE_NAMES) await callRoutes(await createFixture(), [routeName]);
    await replica.stop();

    // The time, process id and host name could contain the six digits of a code by chance.
    const entries = outputLines.map(line => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '', jobId: '' }));
    const logText = JSON.stringify(entries).toLowerCase();
    secrets.push(...mailServer.mails.flatMap(mail => getMailCode(mail) ?? []));
    expect(entries.map(entry => entry.msg)).toEqual(
        expect.arrayContaining(['Server started', 'Request failed', 'Mail failed', 'Server stopping'])
    );
    expect(secrets.filter(secret => logText.includes(secret.toLowerCase()))).toEqual([]);
});
