import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/find-tables.ts';
import { createPersonalRecords } from '../../../test/personal-records.ts';
import { createTestEmail, startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

/** An administrator who has signed off, acknowledged and written a note as `displayName`, and is now "Owner". */
async function createRenamedAdministrator(displayName = 'Earlier name') {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    const [employee, administrator] = [await addEmployee(), await addAdministrator({ displayName })];
    const { assessment, supportRequest } = await createPersonalRecords(employee, administrator, 'Text');
    await administrator.callApi(apiRoutes.signOffAssessment, { params: { id: assessment.id }, body: {} });
    await administrator.callApi(apiRoutes.updateSupportRequest, {
        params: { id: supportRequest.id },
        body: { status: 'acknowledged' },
    });
    await administrator.callApi(apiRoutes.updateMe, { body: { displayName: 'Owner' } });
    return { owner, employee, administrator, assessment, supportRequest };
}

describe("after an administrator's change of name", () => {
    it('shows the earlier name and the address in the audit log', async () => {
        const { owner, administrator } = await createRenamedAdministrator();

        const [event] = (await owner.callApi(apiRoutes.listAuditEvents)).items;

        expect(event).toMatchObject({ actorName: 'Earlier name', actorEmail: administrator.email });
    });

    it('shows the earlier name and the address in the access history', async () => {
        const { employee, administrator } = await createRenamedAdministrator();

        const [event] = (await employee.callApi(apiRoutes.listAccessEvents)).items;

        expect(event).toMatchObject({ administratorName: 'Earlier name', administratorEmail: administrator.email });
    });

    it('shows the earlier name on a sign-off', async () => {
        const { owner, assessment } = await createRenamedAdministrator();

        const { signOff } = await owner.callApi(apiRoutes.getAssessment, { params: { id: assessment.id } });

        expect(signOff.administratorName).toBe('Earlier name');
    });

    it('exports the earlier name as the signer', async () => {
        const { owner } = await createRenamedAdministrator();

        expect((await owner.requestRoute(apiRoutes.exportPeople)).text).toContain('Earlier name');
    });

    it('shows the earlier name on an acknowledgement and a note', async () => {
        const { owner, supportRequest } = await createRenamedAdministrator();

        expect(await owner.callApi(apiRoutes.getSupportRequest, { params: { id: supportRequest.id } })).toMatchObject({
            acknowledgedByName: 'Earlier name',
            adminNotes: [{ by: 'Earlier name' }],
        });
    });
});

describe('deleting an account', () => {
    it('removes the earlier name from every table', async () => {
        const { administrator } = await createRenamedAdministrator('Name to delete');

        await administrator.callApi(apiRoutes.deleteAccount);

        expect(await findTablesContaining(server.database, 'Name to delete')).toEqual([]);
    });

    it("removes the address from the audit event of the administrator's invite", async () => {
        const { owner, addAdministrator } = await server.createOrganisation();
        const email = createTestEmail();
        await owner.callApi(apiRoutes.createInvite, { body: { email, role: 'admin' } });

        await (await addAdministrator({ email })).callApi(apiRoutes.deleteAccount);

        expect((await owner.callApi(apiRoutes.listAuditEvents)).items).toMatchObject([
            { type: 'administrator_invited', detail: null },
        ]);
    });
});
