import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

it('pages through who changed what, newest first', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const params = { id: (await addEmployee({ displayName: 'Employee' })).user.id };
    await owner.callApi(apiRoutes.importInvites, { bytes: 'one@example.com, two@example.com' });
    await owner.callApi(apiRoutes.changeRole, { params, body: { role: 'admin' } });
    await owner.callApi(apiRoutes.removePerson, { params });

    const firstPage = await owner.callApi(apiRoutes.listAuditEvents, { query: { limit: 2 } });
    const secondPage = await owner.callApi(apiRoutes.listAuditEvents, { query: { cursor: firstPage.nextCursor } });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
        { type: 'person_removed', actorName: 'Owner', subjectName: 'Employee', detail: null },
        { type: 'role_changed', actorName: 'Owner', subjectName: 'Employee', detail: 'admin' },
        { type: 'invites_imported', actorName: 'Owner', subjectName: null, detail: '2' },
    ]);
});

it('records nothing for a rejected change', async () => {
    const { owner } = await server.createOrganisation();

    await owner.requestRoute(apiRoutes.removePerson, { params: { id: owner.user.id } });

    expect((await owner.callApi(apiRoutes.listAuditEvents)).items).toEqual([]);
});

it('keeps the events of a deleted account without the name', async () => {
    const { owner, addAdministrator } = await server.createOrganisation();
    const administrator = await addAdministrator();
    await administrator.callApi(apiRoutes.updateOrganisation, {
        body: { name: 'Renamed Ltd', assessmentValidityDays: 30, version: 1 },
    });

    await administrator.callApi(apiRoutes.deleteAccount);

    expect((await owner.callApi(apiRoutes.listAuditEvents)).items).toMatchObject([
        { type: 'settings_changed', actorName: null },
    ]);
});
