import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

it('changes only the given profile fields', async () => {
    const { owner } = await server.createOrganisation();

    await owner.callApi(apiRoutes.updateMe, { body: { displayName: ' Łucja  N. ', muteReminder: true } });

    expect((await owner.callApi(apiRoutes.getMe)).user).toEqual({
        ...owner.user,
        displayName: 'Łucja N.',
        muteReminder: true,
    });
});

it('ignores a role in the profile', async () => {
    const employee = await (await server.createOrganisation()).addEmployee();

    expect(await employee.callApi(apiRoutes.updateMe, { body: { role: 'admin' } })).toEqual(employee.user);
});
