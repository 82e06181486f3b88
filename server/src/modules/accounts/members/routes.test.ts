import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function listOwners(orgId: string) {
    const users = await server.database.selectFrom('users').selectAll().where('orgId', '=', orgId).execute();
    return users.filter(user => user.role === 'owner' && user.removedAt === null).map(user => user.id);
}

describe('the owner', () => {
    it.each([
        ['demoting', apiRoutes.changeRole, { role: 'employee' }],
        ['removing', apiRoutes.removePerson, undefined],
        ['deleting', apiRoutes.deleteAccount, undefined],
    ])('is told to transfer ownership before %s themselves', async (_action, route, body) => {
        const { owner, organisation } = await server.createOrganisation();

        const response = await owner.requestRoute(route, { params: { id: owner.user.id }, body });

        expect(response).toMatchObject({ status: 409, body: { code: 'owner_must_transfer' } });
        expect(await listOwners(organisation.id)).toEqual([owner.user.id]);
    });

    it('cannot be removed by an administrator', async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        const administrator = await addAdministrator();

        expect(
            (await administrator.requestRoute(apiRoutes.removePerson, { params: { id: owner.user.id } })).status
        ).toBe(409);
    });
});

describe('POST /orgs/current/transfer', () => {
    it('makes the member the owner and the caller an administrator', async () => {
        const { owner, organisation, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();

        const { user } = await owner.callApi(apiRoutes.transferOwnership, { body: { userId: employee.user.id } });

        expect(user.role).toBe('admin');
        expect(await listOwners(organisation.id)).toEqual([employee.user.id]);
    });

    it('lets one of two concurrent transfers succeed', async () => {
        const { owner, organisation, addEmployee } = await server.createOrganisation();
        const employees = [await addEmployee(), await addEmployee()];

        const responses = await Promise.all(
            employees.map(({ user }) => owner.requestRoute(apiRoutes.transferOwnership, { body: { userId: user.id } }))
        );

        expect(responses.map(response => response.status).sort()).toEqual([200, 403]);
        expect(await listOwners(organisation.id)).toHaveLength(1);
    });

    it('leaves one owner when the new owner deletes their account at the same time', async () => {
        const { owner, organisation, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();

        await Promise.all([
            owner.requestRoute(apiRoutes.transferOwnership, { body: { userId: employee.user.id } }),
            employee.requestRoute(apiRoutes.deleteAccount),
        ]);

        expect(await listOwners(organisation.id)).toHaveLength(1);
    });

    it('returns 404 for a removed person', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const { user } = await addEmployee();
        await owner.callApi(apiRoutes.removePerson, { params: { id: user.id } });

        expect((await owner.requestRoute(apiRoutes.transferOwnership, { body: { userId: user.id } })).status).toBe(404);
    });
});

describe('PATCH /users/:id', () => {
    it("rejects a demoted administrator's next request", async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        const administrator = await addAdministrator();

        await owner.callApi(apiRoutes.changeRole, {
            params: { id: administrator.user.id },
            body: { role: 'employee' },
        });

        expect(await administrator.requestRoute(apiRoutes.listInvites)).toMatchObject({
            status: 403,
            body: { code: 'forbidden' },
        });
    });

    it('never grants owner', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const { user } = await addEmployee();

        const response = await owner.requestRoute(apiRoutes.changeRole, {
            params: { id: user.id },
            body: { role: 'owner' },
        });

        expect(response.status).toBe(400);
    });
});

describe('DELETE /users/:id', () => {
    it("answers the removed person's next request with user_removed", async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const employee = await addEmployee();

        await owner.callApi(apiRoutes.removePerson, { params: { id: employee.user.id } });

        expect(await employee.requestRoute(apiRoutes.getMe)).toMatchObject({
            status: 401,
            body: { code: 'user_removed' },
        });
    });

    it('lets the address join again as a new user', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        const { user } = await addEmployee();
        await owner.callApi(apiRoutes.removePerson, { params: { id: user.id } });
        const invite = await owner.callApi(apiRoutes.createInvite, { body: { email: user.email, role: 'employee' } });
        const person = await server.signInAsVerified(user.email);

        const membership = await person.callApi(apiRoutes.acceptInvite, {
            body: { inviteCode: invite.code, displayName: 'Employee' },
        });

        expect(membership.user.id).not.toBe(user.id);
    });

    it("revokes the removed administrator's invites for administrators only", async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        const administrator = await addAdministrator();
        for (const role of ['admin', 'employee']) {
            await administrator.callApi(apiRoutes.createInvite, { body: { email: createTestEmail(), role } });
        }

        await owner.callApi(apiRoutes.removePerson, { params: { id: administrator.user.id } });

        expect((await owner.callApi(apiRoutes.listInvites)).items).toMatchObject([{ role: 'employee' }]);
    });
});

it('names the active administrators to an employee', async () => {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    const employee = await addEmployee();
    const administrator = await addAdministrator({ displayName: 'Administrator' });
    await owner.callApi(apiRoutes.removePerson, { params: { id: (await addAdministrator()).user.id } });

    expect((await employee.callApi(apiRoutes.listAdministrators)).items).toEqual([
        { id: administrator.user.id, displayName: 'Administrator', adminScope: 'all' },
        { id: owner.user.id, displayName: 'Owner', adminScope: 'all' },
    ]);
});
