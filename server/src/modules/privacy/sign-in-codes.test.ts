import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { findTablesContaining } from '../../../test/find-tables.ts';
import { createTestEmail, startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

async function requestCode(email) {
    await server.anonymous.callApi(apiRoutes.requestCode, { body: { email } });
    return server.mailer.getLatestSignInCode(email);
}

it("deletes a used sign-in code with its address's account", async () => {
    const employee = await (await server.createOrganisation()).addEmployee();
    const { email } = employee;
    const body = { email, code: await requestCode(email), localId: crypto.randomUUID() };
    await server.anonymous.callApi(apiRoutes.verifyCode, { body });

    await employee.callApi(apiRoutes.deleteAccount);

    expect(await findTablesContaining(server.database, email)).toEqual([]);
});

it('deletes the code of an unfinished change of address with the account', async () => {
    const employee = await (await server.createOrganisation()).addEmployee();
    const email = createTestEmail();
    await employee.callApi(apiRoutes.requestEmailChange, { body: { email } });

    await employee.callApi(apiRoutes.deleteAccount);

    expect(await findTablesContaining(server.database, email)).toEqual([]);
});

it("keeps a colleague's sign-in code valid when an account is deleted", async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const body = { email: owner.email, code: await requestCode(owner.email) };

    await (await addEmployee()).callApi(apiRoutes.deleteAccount);

    expect((await server.anonymous.requestRoute(apiRoutes.verifyCode, { body })).status).toBe(200);
});
