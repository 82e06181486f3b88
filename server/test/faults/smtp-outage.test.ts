import { apiRoutes } from '@nookwell/contract';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';
import { waitUntil } from '../wait-until.ts';
import { createSupportRequest } from '../wellbeing-requests.ts';
import { createDeployment, RECOVERY_TIMEOUT_MS } from './support/deployment.ts';

const { mailServer, smtpProxy, startReplica } = await createDeployment(afterAll);
const replica = await startReplica();

let owner;
let administrator;
let employee;

beforeEach(async () => {
    const organisation = await replica.createOrganisation();
    owner = organisation.owner;
    administrator = await organisation.addAdministrator();
    employee = await organisation.addEmployee();
});

function restoreSmtp() {
    smtpProxy.restoreConnections();
    mailServer.hooks.onRecipient = undefined;
    mailServer.hooks.onMail = undefined;
}

afterEach(restoreSmtp);

const createPendingPromise = () => new Promise(() => undefined);

async function hasUndeliveredAlert() {
    const { items } = await administrator.callApi(apiRoutes.listSupportRequests);
    return items[0].hasUndeliveredAlert;
}

it('accepts a request while SMTP rejects connections, and shows its alert as undelivered', async () => {
    smtpProxy.resetConnections();

    await createSupportRequest(employee);

    expect(await waitUntil(hasUndeliveredAlert)).toBe(true);
});

it('delivers an undelivered alert once when SMTP is back', async () => {
    smtpProxy.resetConnections();
    await createSupportRequest(employee);
    await waitUntil(hasUndeliveredAlert);

    restoreSmtp();
    await mailServer.waitForMailTo(owner.email);
    await mailServer.waitForMailTo(administrator.email);

    await waitUntil(async () => !(await hasUndeliveredAlert()));
    expect([owner, administrator].map(({ email }) => mailServer.getMailsTo(email).length)).toEqual([1, 1]);
});

it('answers a sign-in with 503 while SMTP rejects connections', async () => {
    smtpProxy.resetConnections();

    const response = await replica.anonymous.requestRoute(apiRoutes.requestCode, { body: { email: employee.email } });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

it('alerts the other administrator while SMTP hangs on one, whose alert then shows as undelivered', async () => {
    let hungAttemptCount = 0;
    const ownerAttempt = Promise.withResolvers<void>();
    mailServer.hooks.onRecipient = recipient => {
        // The other alert is accepted only during the hang, so a worker that sent them in turn would have to retry.
        if (recipient !== owner.email) return ownerAttempt.promise;
        hungAttemptCount++;
        ownerAttempt.resolve();
        return createPendingPromise();
    };

    await createSupportRequest(employee);
    await mailServer.waitForMailTo(administrator.email);

    expect({ hungAttemptCount, isUndelivered: await hasUndeliveredAlert() }).toEqual({
        hungAttemptCount: 1,
        isUndelivered: false,
    });
    expect(await waitUntil(hasUndeliveredAlert, RECOVERY_TIMEOUT_MS)).toBe(true);
});

it('alerts the other administrator when SMTP rejects one, whose alert shows as undelivered', async () => {
    const rejectedEmail = owner.email;
    mailServer.hooks.onRecipient = recipient => {
        if (recipient === rejectedEmail) throw Object.assign(new Error('No such mailbox'), { responseCode: 550 });
    };

    await createSupportRequest(employee);

    await mailServer.waitForMailTo(administrator.email);
    expect(await waitUntil(hasUndeliveredAlert)).toBe(true);
    expect(mailServer.getMailsTo(rejectedEmail)).toEqual([]);
});

it('repeats an alert with the same Message-ID when the acceptance of the first is lost', async () => {
    mailServer.hooks.onMail = recipient => {
        if (recipient !== owner.email) return;
        smtpProxy.resetConnections();
        restoreSmtp();
    };

    await createSupportRequest(employee);
    await waitUntil(() => mailServer.getMailsTo(owner.email).length === 2);
    await mailServer.waitForMailTo(administrator.email);

    const getMessageIds = ({ email }) =>
        mailServer.getMailsTo(email).map(mail => /^Message-ID:\s+(.+)/m.exec(mail.text)[1]);
    const [firstId, secondId] = getMessageIds(owner);
    expect(secondId).toBe(firstId);
    expect(getMessageIds(administrator)).not.toContain(firstId);
});
