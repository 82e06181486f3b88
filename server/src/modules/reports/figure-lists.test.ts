import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { addQuestion, createAnswer, submitAnswers } from '../../../test/assessment-fixtures.ts';
import { listAllPages } from '../../../test/list-all-pages.ts';
import { startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

it('lists the employees of the assessment share, without administrators', async () => {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    const question = await addQuestion(owner, 'Desk');
    const [current, due] = [await addEmployee(), await addEmployee()];
    for (const member of [current, await addAdministrator()]) {
        await submitAnswers(member, [createAnswer(question, 'green')]);
    }
    const listEmployees = isAssessmentDue =>
        listAllPages(owner, apiRoutes.listPeople, { query: { role: 'employee', isAssessmentDue } });

    expect(await listEmployees('false')).toMatchObject([{ id: current.user.id }]);
    expect(await listEmployees('true')).toMatchObject([{ id: due.user.id }]);
});

it('lists the people of a common risk, without the other risks of its section and colour', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const questions = [await addQuestion(owner, 'Cables'), await addQuestion(owner, 'Height')];
    const [first, second] = [await addEmployee(), await addEmployee()];
    await submitAnswers(first, [createAnswer(questions[0], 'red'), createAnswer(questions[1], 'green')]);
    await submitAnswers(second, [createAnswer(questions[0], 'green'), createAnswer(questions[1], 'red')]);
    const [{ title, section, colour }] = (await owner.callApi(apiRoutes.getInsights)).commonRisks;

    const risks = await listAllPages(owner, apiRoutes.listOpenRisks, { query: { title, section, colour } });

    expect(risks).toMatchObject([{ person: { id: first.user.id } }]);
});
