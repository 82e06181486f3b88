import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import { createCheckIn, removePerson } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();
const LEAVER_NAME = "Zoë O'Neill";

async function checkInAndLeave(owner, member, note) {
    await createCheckIn(member, { note });
    await removePerson(owner, member);
    server.clock.advance({ minutes: 1 });
}

/** The leaver checked in with the note "Earlier". */
async function createLeaver({ displayName = LEAVER_NAME, email = createTestEmail() } = {}) {
    const { owner, addEmployee } = await server.createOrganisation();
    const leaver = await addEmployee({ displayName, email });
    await checkInAndLeave(owner, leaver, 'Earlier');
    return { owner, leaver, email };
}

function createInvite(owner, email, fields = {}) {
    return owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee', ...fields } });
}

async function acceptInvite({ email, code }, displayName) {
    const client = await server.signInAsVerified(email);
    const { user } = await client.callApi(apiRoutes.acceptInvite, { body: { inviteCode: code, displayName } });
    return { ...client, user };
}

async function listDownloadedNotes(member) {
    return (await member.callApi(apiRoutes.downloadMyData)).checkIns.map(checkIn => checkIn.note);
}

async function listLeaverIds(administrator, email) {
    const { items } = await administrator.callApi(apiRoutes.listLeavers, { query: { email } });
    return items.map(leaver => leaver.id);
}

describe('an invite that names the returning person', () => {
    it('gives them their records under a new name', async () => {
        const { owner, leaver, email } = await createLeaver();
        const invite = await createInvite(owner, email, { returningUserId: leaver.user.id });
        expect(await listDownloadedNotes(await acceptInvite(invite, 'Zoë Brandt'))).toEqual(['Earlier']);
    });

    it('still names them after it is resent', async () => {
        const { owner, leaver, email } = await createLeaver();
        const { id } = await createInvite(owner, email, { returningUserId: leaver.user.id });
        const invite = await owner.callApi(apiRoutes.resendInvite, { params: { id } });
        expect(await listDownloadedNotes(await acceptInvite(invite, 'Zoë Brandt'))).toEqual(['Earlier']);
    });

    it('gives no records to another name once it has expired and a list renews it', async () => {
        const { owner, leaver, email } = await createLeaver();
        const invite = await createInvite(owner, email, { returningUserId: leaver.user.id });
        await server.waitForJobs();
        server.clock.advance({ days: 60 });
        await owner.callApi(apiRoutes.sendReminders, { body: { filter: 'invites' } });
        expect(await listDownloadedNotes(await acceptInvite(invite, 'Sam Lee'))).toEqual([]);
    });

    it('still names them after a list renews it before its expiry', async () => {
        const { owner, leaver, email } = await createLeaver();
        const invite = await createInvite(owner, email, { returningUserId: leaver.user.id });
        await server.waitForJobs();
        server.clock.advance({ days: 2 });
        await owner.callApi(apiRoutes.sendReminders, { body: { filter: 'invites' } });
        expect(await listDownloadedNotes(await acceptInvite(invite, 'Zoë Brandt'))).toEqual(['Earlier']);
    });

    it('does not pass the name to an invite that replaces it', async () => {
        const { owner, leaver, email } = await createLeaver();
        await createInvite(owner, email, { returningUserId: leaver.user.id });
        expect(await listDownloadedNotes(await acceptInvite(await createInvite(owner, email), 'Sam Lee'))).toEqual([]);
    });

    it('is rejected for a removed person with another address', async () => {
        const { owner, leaver } = await createLeaver();
        const body = { email: createTestEmail(), role: 'employee', returningUserId: leaver.user.id };
        expect((await owner.requestRoute(apiRoutes.createInvite, { body })).body.code).toBe('invalid_request');
    });

    it("is rejected for another organisation's removed person", async () => {
        const { leaver, email } = await createLeaver();
        const { owner } = await server.createOrganisation();
        const body = { email, role: 'employee', returningUserId: leaver.user.id };
        expect((await owner.requestRoute(apiRoutes.createInvite, { body })).body.code).toBe('invalid_request');
    });

    it('keeps the session in which they wait for it', async () => {
        const { owner, leaver, email } = await createLeaver();
        const waitingPhone = await server.signInAsVerified(email);
        const { user } = await acceptInvite(
            await createInvite(owner, email, { returningUserId: leaver.user.id }),
            'Zoë'
        );
        expect((await waitingPhone.callApi(apiRoutes.getMe)).user.id).toBe(user.id);
    });
});

describe('an invite for someone new', () => {
    it("gives a namesake none of the leaver's records", async () => {
        const { owner, email } = await createLeaver();
        const invite = await createInvite(owner, email, { returningUserId: null });
        expect(await listDownloadedNotes(await acceptInvite(invite, LEAVER_NAME))).toEqual([]);
    });

    it('passes that answer to an invite that replaces it without one', async () => {
        const { owner, email } = await createLeaver();
        await createInvite(owner, email, { returningUserId: null });
        expect((await createInvite(owner, email)).isReturning).toBe(false);
    });

    it('is corrected by an invite that names the returning person', async () => {
        const { owner, leaver, email } = await createLeaver();
        await createInvite(owner, email, { returningUserId: null });
        expect((await createInvite(owner, email, { returningUserId: leaver.user.id })).isReturning).toBe(true);
    });

    it('ends the session that the leaver opened after their removal', async () => {
        const { owner, email } = await createLeaver();
        const leaverPhone = await server.signInAsVerified(email);
        await createInvite(owner, email, { returningUserId: null });
        expect((await leaverPhone.requestRoute(apiRoutes.listReceivedInvites)).status).toBe(401);
    });
});

describe('an invite that does not say', () => {
    it.each([LEAVER_NAME, "ZOË O'NEILL", " zoë \u00A0o'neill ", "Zoe\u0308 O'Neill", 'Zoë O\u2019Neill'])(
        'gives the records to someone who joins as %j',
        async displayName => {
            const { owner, email } = await createLeaver();
            const member = await acceptInvite(await createInvite(owner, email), displayName);
            expect(await listDownloadedNotes(member)).toEqual(['Earlier']);
        }
    );

    it('gives no records to someone with another name', async () => {
        const { owner, email } = await createLeaver();
        expect(await listDownloadedNotes(await acceptInvite(await createInvite(owner, email), 'Sam Lee'))).toEqual([]);
    });

    it('gives no records to someone whose name defaults to the address', async () => {
        const { owner, email } = await createLeaver({ displayName: 'reception', email: 'reception@example.com' });
        const invite = await createInvite(owner, email);
        await server.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
        const body = { email, code: server.mailer.getLatestSignInCode(email), inviteCode: invite.code };

        const { user } = await server.anonymous.callApi(apiRoutes.verifyCode, { body });

        expect(await listDownloadedNotes(await server.signInAs(user))).toEqual([]);
    });

    it.each([
        [LEAVER_NAME, ['Earlier']],
        ['Sam Lee', []],
    ])('comes from an import, and gives %s the notes %j', async (displayName, expectedNotes) => {
        const { owner, email } = await createLeaver();
        await owner.callApi(apiRoutes.importInvites, { bytes: email });
        const [invite] = (await owner.callApi(apiRoutes.listInvites)).items;
        expect(await listDownloadedNotes(await acceptInvite(invite, displayName))).toEqual(expectedNotes);
    });

    it('gives no records of a person who was removed after it was made', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const invite = await createInvite(owner, createTestEmail());
        await checkInAndLeave(owner, await addEmployee({ email: invite.email }), 'Earlier');
        expect(await listDownloadedNotes(await acceptInvite(invite, 'Sam Lee'))).toEqual([]);
    });

    it("does not sign the leaver's later session in as the new person", async () => {
        const { owner, email } = await createLeaver();
        const leaverPhone = await server.signInAsVerified(email);
        await acceptInvite(await createInvite(owner, email), 'Sam Lee');
        expect((await leaverPhone.requestRoute(apiRoutes.getMe)).status).toBe(401);
    });
});

describe('several leavers at one address', () => {
    async function createTwoLeavers(secondName) {
        const { owner, leaver, email } = await createLeaver();
        const secondLeaver = await acceptInvite(
            await createInvite(owner, email, { returningUserId: null }),
            secondName
        );
        await checkInAndLeave(owner, secondLeaver, 'Later');
        return { owner, leaver, secondLeaver, email };
    }

    it('are listed once each, last removed first', async () => {
        const { owner, leaver, secondLeaver, email } = await createTwoLeavers('Sam Lee');
        const returner = await acceptInvite(
            await createInvite(owner, email, { returningUserId: leaver.user.id }),
            'Zoë'
        );
        await removePerson(owner, returner);
        expect(await listLeaverIds(owner, email.toUpperCase())).toEqual([returner.user.id, secondLeaver.user.id]);
    });

    it('are told apart by name', async () => {
        const { owner, email } = await createTwoLeavers('Sam Lee');
        const member = await acceptInvite(await createInvite(owner, email), LEAVER_NAME);
        expect(await listDownloadedNotes(member)).toEqual(['Earlier']);
    });

    it('pass on nothing by name if they are namesakes', async () => {
        const { owner, email } = await createTwoLeavers(LEAVER_NAME);
        const member = await acceptInvite(await createInvite(owner, email), LEAVER_NAME);
        expect(await listDownloadedNotes(member)).toEqual([]);
    });
});

it('deletes every membership of a person who has left twice', async () => {
    const { owner, leaver, email } = await createLeaver();
    const returner = await acceptInvite(await createInvite(owner, email), LEAVER_NAME);
    await checkInAndLeave(owner, returner, 'Later');

    await owner.callApi(apiRoutes.deletePersonData, { params: { id: returner.user.id } });

    expect((await owner.callApi(apiRoutes.exportPersonData, { params: { id: leaver.user.id } })).checkIns).toEqual([]);
});

it('lists no leavers of another organisation', async () => {
    const { email } = await createLeaver();
    expect(await listLeaverIds((await server.createOrganisation()).owner, email)).toEqual([]);
});

describe("the new holder of a leaver's address", () => {
    async function createNewHolder() {
        const { owner } = await server.createOrganisation();
        const email = createTestEmail();
        const leaver = await acceptInvite(await createInvite(owner, email, { role: 'admin' }), LEAVER_NAME);
        server.clock.advance({ minutes: 1 });
        await createCheckIn(leaver, { note: 'Earlier' });
        await owner.callApi(apiRoutes.listPersonCheckIns, { params: { id: leaver.user.id } });
        await removePerson(owner, leaver);
        const invite = await createInvite(owner, email, { role: 'admin', returningUserId: null });
        return { owner, leaver, email, newHolder: await acceptInvite(invite, 'Sam Lee') };
    }

    async function listInvitedAddresses(owner) {
        const { items } = await owner.callApi(apiRoutes.listAuditEvents);
        return items.filter(event => event.type === 'administrator_invited').map(event => event.detail);
    }

    it('has an empty access history', async () => {
        const { newHolder } = await createNewHolder();
        expect((await newHolder.callApi(apiRoutes.listAccessEvents)).items).toEqual([]);
    });

    it("gets none of the leaver's records in an access request", async () => {
        const { owner, newHolder } = await createNewHolder();
        const personData = await owner.callApi(apiRoutes.exportPersonData, { params: { id: newHolder.user.id } });
        expect(personData.checkIns).toEqual([]);
    });

    it("deletes none of the leaver's records with their account", async () => {
        const { owner, leaver, newHolder } = await createNewHolder();
        await newHolder.callApi(apiRoutes.deleteAccount);
        const { items } = await owner.callApi(apiRoutes.listPersonCheckIns, { params: { id: leaver.user.id } });
        expect(items).toMatchObject([{ note: 'Earlier' }]);
    });

    it("leaves the leaver's invite in the audit log when they delete their account", async () => {
        const { owner, email, newHolder } = await createNewHolder();
        await newHolder.callApi(apiRoutes.deleteAccount);
        expect(await listInvitedAddresses(owner)).toEqual([null, email]);
    });

    it("leaves the leaver's invite in the audit log when they change their address", async () => {
        const { owner, email, newHolder } = await createNewHolder();
        const newEmail = createTestEmail();
        await newHolder.callApi(apiRoutes.requestEmailChange, { body: { email: newEmail } });
        const code = server.mailer.getLatestSignInCode(newEmail);

        await newHolder.callApi(apiRoutes.changeEmail, { body: { email: newEmail, code } });

        expect(await listInvitedAddresses(owner)).toEqual([newEmail, email]);
    });
});
