import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createAnswer, createOrganisationWithRisk, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

/** Two employees have a red risk with a request for help. Only `employee` is in the team. */
async function createTeamWithRequest() {
    const { owner, employee, addEmployee, question, riskItem } = await createOrganisationWithRisk(server);
    const colleague = await addEmployee();
    const { riskItems } = await submitAnswers(colleague, [createAnswer(question, 'red')]);
    await employee.callApi(apiRoutes.requestAction, { params: riskItem, body: { kind: 'advice' } });
    await colleague.callApi(apiRoutes.requestAction, { params: riskItems[0], body: { kind: 'advice' } });
    const { id: teamId } = await owner.callApi(apiRoutes.createTeam, { body: { name: 'Sales' } });
    await server.database.updateTable('users').set({ teamId }).where('id', '=', employee.user.id).execute();
    return { owner, employee, teamId };
}

it.each(['listActions', 'listOpenRisks'])('limits %s to the people of teamId', async routeName => {
    const { owner, employee, teamId } = await createTeamWithRequest();

    const { items } = await owner.callApi(apiRoutes[routeName], { query: { teamId } });

    expect(items.map(item => item.person.id)).toEqual([employee.user.id]);
});
