import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { downloadRows } from '../../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../../test/test-server.ts';

const server = await startTestServer();

it('describes each event, oldest first, and ends with the export itself', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const { user } = await addEmployee({ displayName: 'Employee 1' });
    await owner.callApi(apiRoutes.changeRole, { params: user, body: { role: 'admin' } });

    expect(await downloadRows(owner, apiRoutes.exportAuditLog)).toMatchObject([
        { Event: 'Role changed', 'E-mail': owner.email, 'Person concerned': 'Employee 1', Detail: 'Administrator' },
        { Event: 'Audit log exported', By: 'Owner' },
    ]);
});

it("lists each event once across batches, in the organisation's time zone", async () => {
    const { owner, organisation } = await server.createOrganisation({ timezone: 'Pacific/Auckland' });
    const event = { orgId: organisation.id, type: 'settings_changed', createdAt: '2027-01-12T20:00:00Z' };
    await server.database.insertInto('auditEvents').values(Array(250).fill(event)).execute();

    const rows = await downloadRows(owner, apiRoutes.exportAuditLog);

    expect(rows.filter(row => row['Date and time'] === '2027-01-13 09:00:00')).toHaveLength(250);
});
