import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';
import { createRatedQuestion, submitColours } from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

it.each([
    ['equipment', 400],
    ['advice', 201],
])('answers a request for %s on a confidential risk with %i', async (kind, expectedStatus) => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();
    const { riskItems } = await submitColours(employee, [await createRatedQuestion(owner, 'wellbeing'), 'red']);

    const response = await employee.requestRoute(apiRoutes.requestAction, {
        params: { id: riskItems[0].id },
        body: { kind },
    });

    expect(response.status).toBe(expectedStatus);
});
