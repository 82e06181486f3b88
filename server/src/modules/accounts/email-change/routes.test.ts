import { apiRoutes } from '@nookwell/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../../test/find-tables.ts';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn, removePerson } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

beforeEach(() => {
    server.mailer.onSend = undefined;
});

function requestChange(member, email) {
    return member.requestRoute(apiRoutes.requestEmailChange, { body: { email } });
}

function submitCode(member, email, code = server.mailer.getLatestSignInCode(email)) {
    return member.requestRoute(apiRoutes.changeEmail, { body: { email, code } });
}

async function changeEmail(member, email = createTestEmail()) {
    await requestChange(member, email);
    expect((await submitCode(member, email)).status).toBe(200);
    return email;
}

async function signIn(email) {
    await server.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
    const code = server.mailer.getLatestSignInCode(email);
    return server.anonymous.callApi(apiRoutes.verifyCode, { body: { email, code } });
}

async function joinByInvite(owner, email, role = 'employee') {
    const invite = await owner.callApi(apiRoutes.createInvite, { body: { email, role } });
    const client = await server.signInAsVerified(email);
    const body = { inviteCode: invite.code, displayName: 'Anna Smith' };
    return { ...client, user: (await client.callApi(apiRoutes.acceptInvite, { body })).user };
}

async function listDownloadedNotes(member) {
    return (await member.callApi(apiRoutes.downloadMyData)).checkIns.map(checkIn => checkIn.note);
}

async function createEmployee() {
    const organisation = await server.createOrganisation();
    return { ...organisation, employee: await organisation.addEmployee({ displayName: 'Anna Smith' }) };
}

/** The employee checked in with the note "Earlier", and was then removed. */
async function createRemovedEmployee() {
    const fixture = await createEmployee();
    await createCheckIn(fixture.employee, { note: 'Earlier' });
    await removePerson(fixture.owner, fixture.employee);
    return fixture;
}

describe('after a change of address', () => {
    it('signs the new address in as the same user', async () => {
        const { employee } = await createEmployee();
        const email = await changeEmail(employee);
        expect((await signIn(email)).user).toMatchObject({ id: employee.user.id, email });
    });

    it('signs the old address in as nobody', async () => {
        const { employee } = await createEmployee();
        await changeEmail(employee);
        expect((await signIn(employee.email)).user).toBeNull();
    });

    it('keeps a second phone signed in, under the new address', async () => {
        const { employee } = await createEmployee();
        const secondPhone = await server.signInAs(employee.user);
        const email = await changeEmail(employee);
        const otherOrganisation = await server.createOrganisation();
        await otherOrganisation.owner.callApi(apiRoutes.createInvite, {
            body: { email: employee.email, role: 'employee' },
        });

        expect((await secondPhone.callApi(apiRoutes.getMe)).user.email).toBe(email);
        expect((await secondPhone.callApi(apiRoutes.listReceivedInvites)).items).toEqual([]);
    });

    it('notifies the old address once, without naming the new one, when the request is repeated', async () => {
        const { employee } = await createEmployee();
        const email = await changeEmail(employee);

        expect((await submitCode(employee, email)).status).toBe(200);
        await server.waitForJobs();

        const mails = server.mailer.getMailsTo(employee.email);
        expect(mails.map(mail => mail.subject)).toEqual(['Your Nookwell address has changed']);
        expect(mails[0].text).not.toContain(email);
    });

    it('revokes an invite to the new address, and does not grant its role', async () => {
        const { owner, employee } = await createEmployee();
        const email = createTestEmail();
        await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'admin' } });

        await changeEmail(employee, email);

        expect((await owner.callApi(apiRoutes.listInvites)).items).toEqual([]);
        expect((await employee.callApi(apiRoutes.getMe)).user.role).toBe('employee');
    });

    it('ends a session that had verified the new address earlier', async () => {
        const { employee } = await createEmployee();
        const earlierHolder = await server.signInAsVerified();
        await changeEmail(employee, earlierHolder.email);
        expect((await earlierHolder.requestRoute(apiRoutes.getMe)).status).toBe(401);
    });

    it('lists the old address in the download', async () => {
        const { employee } = await createEmployee();
        await changeEmail(employee);
        const { emailChanges } = await employee.callApi(apiRoutes.downloadMyData);
        expect(emailChanges).toMatchObject([{ previousEmail: employee.email }]);
    });

    it('stores neither address once the account is deleted', async () => {
        const { owner } = await server.createOrganisation();
        const administrator = await joinByInvite(owner, createTestEmail('former'), 'admin');
        const email = await changeEmail(administrator);
        await server.waitForJobs();

        await administrator.callApi(apiRoutes.deleteAccount);

        expect(await findTablesContaining(server.database, administrator.email)).toEqual([]);
        expect(await findTablesContaining(server.database, email)).toEqual([]);
    });
});

describe('the records of an earlier membership', () => {
    it('stay with the person who changes their address', async () => {
        const { owner, employee } = await createRemovedEmployee();
        const rejoined = await joinByInvite(owner, employee.email);
        await changeEmail(rejoined);
        expect(await listDownloadedNotes(rejoined)).toEqual(['Earlier']);
    });

    it('do not pass to someone who joins with the former address', async () => {
        const { owner, employee } = await createRemovedEmployee();
        await changeEmail(await joinByInvite(owner, employee.email));
        expect(await listDownloadedNotes(await joinByInvite(owner, employee.email))).toEqual([]);
    });

    it("do not pass to a member who changes to a removed person's address", async () => {
        const { owner, employee } = await createRemovedEmployee();
        await changeEmail(owner, employee.email);
        expect(await listDownloadedNotes(owner)).toEqual([]);
    });

    it('stay with the removed person when a member has held their address in between', async () => {
        const { owner, employee } = await createRemovedEmployee();
        await changeEmail(owner, employee.email);
        await changeEmail(owner);
        expect(await listDownloadedNotes(await joinByInvite(owner, employee.email))).toEqual(['Earlier']);
    });
});

describe("another member's address", () => {
    it('gets a code like any other address', async () => {
        const { owner, employee } = await createEmployee();
        expect((await requestChange(employee, owner.email)).status).toBe(204);
        expect(server.mailer.getLatestSignInCode(owner.email)).toBeDefined();
    });

    it('answers a wrong code like any other address', async () => {
        const { owner, employee } = await createEmployee();
        await requestChange(employee, owner.email);
        expect((await submitCode(employee, owner.email, '000000')).body.code).toBe('invalid_code');
    });

    it('is rejected with the right code', async () => {
        const { owner, employee } = await createEmployee();
        await requestChange(employee, owner.email);
        expect((await submitCode(employee, owner.email)).body.code).toBe('already_member');
    });
});

describe('the code', () => {
    it('signs nobody in', async () => {
        const { owner, employee } = await createEmployee();
        await requestChange(employee, owner.email);
        const body = { email: owner.email, code: server.mailer.getLatestSignInCode(owner.email) };
        expect((await server.anonymous.requestRoute(apiRoutes.verifyCode, { body })).status).toBe(400);
    });

    it('works only for the member who asked for it', async () => {
        const { owner, employee } = await createEmployee();
        const email = createTestEmail();
        await requestChange(employee, email);
        expect((await submitCode(owner, email)).status).toBe(400);
    });

    it('is void after five wrong attempts', async () => {
        const { employee } = await createEmployee();
        const email = createTestEmail();
        await requestChange(employee, email);
        for (let index = 0; index < 5; index += 1) await submitCode(employee, email, '000000');
        expect((await submitCode(employee, email)).body.code).toBe('code_expired');
    });

    it("counts towards the address's limit of five sign-in codes", async () => {
        const { employee } = await createEmployee();
        const email = createTestEmail();
        for (let index = 0; index < 5; index += 1) await signIn(email);
        expect((await requestChange(employee, email)).status).toBe(429);
    });

    it('is sent at most ten times a day for one member', async () => {
        const { employee } = await createEmployee();
        for (let index = 0; index < 10; index += 1) await requestChange(employee, createTestEmail());
        expect((await requestChange(employee, createTestEmail())).status).toBe(429);
    });

    it('returns 503 when the mail cannot be sent', async () => {
        const { employee } = await createEmployee();
        server.mailer.onSend = () => Promise.reject(new Error('connection refused'));
        expect((await requestChange(employee, createTestEmail())).body.code).toBe('mail_unavailable');
    });
});

it('makes one change for two simultaneous requests', async () => {
    const { employee } = await createEmployee();
    const email = createTestEmail();
    await requestChange(employee, email);

    const responses = await Promise.all([submitCode(employee, email), submitCode(employee, email)]);

    expect(responses.map(response => response.status)).toEqual([200, 200]);
    expect((await employee.callApi(apiRoutes.downloadMyData)).emailChanges).toHaveLength(1);
});

it('keeps the address of a person who is removed before they enter the code', async () => {
    const { owner, employee } = await createEmployee();
    const email = createTestEmail();
    await requestChange(employee, email);
    await removePerson(owner, employee);

    expect((await submitCode(employee, email)).body.code).toBe('user_removed');
    expect((await owner.callApi(apiRoutes.getPerson, { params: { id: employee.user.id } })).email).toBe(employee.email);
});

it("ignores an address in an administrator's change to a person", async () => {
    const { owner, employee } = await createEmployee();
    const body = { role: 'employee', email: createTestEmail() };
    await owner.requestRoute(apiRoutes.changeRole, { params: { id: employee.user.id }, body });
    expect((await employee.callApi(apiRoutes.getMe)).user.email).toBe(employee.email);
});
