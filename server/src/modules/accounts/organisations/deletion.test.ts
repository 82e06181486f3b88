import { apiRoutes } from '@nookwell/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { FakeMailer } from '../../../../../dev/server/fake-mailer.ts';
import { findTablesContaining } from '../../../../test/find-tables.ts';
import { createPersonalRecords } from '../../../../test/personal-records.ts';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import { createSupportRequest } from '../../../../test/wellbeing-requests.ts';
import { alertMail } from '../../wellbeing/alerts/delivery.ts';
import { deletionQueue } from './jobs.ts';

const server = await startTestServer();
const serverWithoutWorker = await startTestServer();
await serverWithoutWorker.dependencies.jobQueue.offWork(deletionQueue.name);

const DELETED_RESPONSE = { status: 401, body: { code: 'user_removed', reason: 'organisation_deleted' } };

function deleteOrganisation({ owner, organisation }) {
    return owner.callApi(apiRoutes.deleteOrganisation, { body: { name: organisation.name } });
}

describe('the confirmation', () => {
    it('rejects another name', async () => {
        const { owner } = await server.createOrganisation();

        const response = await owner.requestRoute(apiRoutes.deleteOrganisation, { body: { name: 'Other Ltd' } });

        expect(response).toMatchObject({ status: 400, body: { code: 'confirmation_mismatch' } });
    });

    it('accepts the name as a phone types it', async () => {
        const { owner } = await server.createOrganisation({ name: "Owner's Ltd" });

        expect(
            (await owner.requestRoute(apiRoutes.deleteOrganisation, { body: { name: 'owner’s ltd ' } })).status
        ).toBe(204);
    });
});

describe('before the deletion job has run', () => {
    it('tells a member that the organisation was deleted', async () => {
        const fixture = await serverWithoutWorker.createOrganisation();
        const employee = await fixture.addEmployee();

        await deleteOrganisation(fixture);

        expect(await employee.requestRoute(apiRoutes.listCheckIns)).toMatchObject(DELETED_RESPONSE);
    });

    it("has written to no user's row", async () => {
        const fixture = await serverWithoutWorker.createOrganisation();
        await fixture.addEmployee();
        const versionQuery = serverWithoutWorker.database
            .selectFrom('users')
            .select(sql`xmin`.as('version'))
            .orderBy('id');
        const versions = await versionQuery.execute();

        await deleteOrganisation(fixture);

        expect(await versionQuery.execute()).toEqual(versions);
    });

    it('signs a former member in without an organisation', async () => {
        const fixture = await serverWithoutWorker.createOrganisation();
        const { email } = await fixture.addEmployee();
        await deleteOrganisation(fixture);

        await serverWithoutWorker.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
        const body = { email, code: serverWithoutWorker.mailer.getLatestSignInCode(email) };

        expect((await serverWithoutWorker.anonymous.callApi(apiRoutes.verifyCode, { body })).user).toBeNull();
    });

    it('lets a former member join another organisation', async () => {
        const fixture = await serverWithoutWorker.createOrganisation();
        const { email } = await fixture.addEmployee();
        const otherFixture = await serverWithoutWorker.createOrganisation();
        const invite = await otherFixture.owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
        await deleteOrganisation(fixture);

        const client = await serverWithoutWorker.signInAsVerified(email);
        const body = { inviteCode: invite.code, displayName: 'Employee' };

        expect((await client.callApi(apiRoutes.acceptInvite, { body })).organisation.id).toBe(
            otherFixture.organisation.id
        );
    });

    it('rejects its invites', async () => {
        const fixture = await serverWithoutWorker.createOrganisation();
        const email = createTestEmail();
        const invite = await fixture.owner.callApi(apiRoutes.createInvite, { body: { email, role: 'employee' } });
        await deleteOrganisation(fixture);

        const client = await serverWithoutWorker.signInAsVerified(email);
        const body = { inviteCode: invite.code, displayName: 'Employee' };

        expect((await client.requestRoute(apiRoutes.acceptInvite, { body })).body.code).toBe('invite_invalid');
    });

    it('sends no reminder of its open requests', async () => {
        const fixture = await serverWithoutWorker.createOrganisation();
        await createSupportRequest(await fixture.addEmployee(), { urgency: 'urgent' });
        const { id: recipientId, orgId, email } = fixture.owner.user;
        const mailer = new FakeMailer();
        const sendReminder = () =>
            alertMail.send(
                { ...serverWithoutWorker.dependencies, mailer },
                { isReminder: true, urgency: 'urgent', orgId, recipientId }
            );
        await sendReminder();

        await deleteOrganisation(fixture);
        await sendReminder();

        expect(mailer.getMailsTo(email)).toHaveLength(1);
    });
});

describe('after the deletion job has run', () => {
    it('tells a member that the organisation was deleted', async () => {
        const fixture = await server.createOrganisation();
        const employee = await fixture.addEmployee();

        await deleteOrganisation(fixture);
        await server.waitForJobs();

        expect(await employee.requestRoute(apiRoutes.getMe)).toMatchObject(DELETED_RESPONSE);
    });

    it("tells the owner's other phone that the organisation was deleted", async () => {
        const fixture = await server.createOrganisation();
        const otherPhone = await server.signInAs(fixture.owner.user);

        await deleteOrganisation(fixture);
        await server.waitForJobs();

        expect(await otherPhone.requestRoute(apiRoutes.getMe)).toMatchObject(DELETED_RESPONSE);
    });

    it('gives no reason to a person who was removed earlier', async () => {
        const fixture = await server.createOrganisation();
        const employee = await fixture.addEmployee();
        await fixture.owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

        await deleteOrganisation(fixture);
        await server.waitForJobs();

        expect((await employee.requestRoute(apiRoutes.getMe)).body).toEqual({
            code: 'user_removed',
            message: expect.any(String),
        });
    });

    it('leaves nothing but the id in its own finished job', async () => {
        const { owner, organisation, addEmployee } = await server.createOrganisation({ name: 'Deleted Ltd' });
        const employee = await addEmployee();
        await createPersonalRecords(employee, owner, 'deleted content');
        await owner.callApi(apiRoutes.createInvite, { body: { email: 'deleted@example.com', role: 'employee' } });

        await deleteOrganisation({ owner, organisation });
        await server.waitForJobs();

        for (const text of [
            'Deleted Ltd',
            'deleted content',
            'deleted@example.com',
            employee.email,
            employee.user.id,
        ]) {
            expect(await findTablesContaining(server.database, text)).toEqual([]);
        }
        expect(await findTablesContaining(server.database, organisation.id)).toEqual(['pgboss.job']);
    });

    it('deletes an organisation of several batches, and no other', async () => {
        const otherFixture = await server.createOrganisation();
        const { owner, organisation } = await server.createOrganisation();
        const employee = {
            orgId: organisation.id,
            displayName: 'Employee',
            role: 'employee',
            createdAt: organisation.createdAt,
        };
        const employees = Array.from({ length: 250 }, () => ({ ...employee, email: createTestEmail() }));
        await server.database.insertInto('users').values(employees).execute();

        await deleteOrganisation({ owner, organisation });
        await server.waitForJobs();

        expect(await findTablesContaining(server.database, organisation.id)).toEqual(['pgboss.job']);
        expect((await otherFixture.owner.callApi(apiRoutes.getMe)).organisation).toEqual(otherFixture.organisation);
    });
});
