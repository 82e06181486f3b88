import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createAnswer, createOrganisationWithRisk, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const assignAction = (administrator, riskItem, assignee, instruction = 'Fit an alarm') =>
    administrator.requestRoute(apiRoutes.assignAction, {
        params: { id: riskItem.id },
        body: { instruction, assigneeId: assignee.user.id, dueDate: '2030-01-01' },
    });
const completeAction = (employee, { id, version }) =>
    employee.requestRoute(apiRoutes.completeAction, { params: { id }, body: { version, completionNote: 'Fitted' } });
const getTimeline = async (member, { id }) =>
    (await member.callApi(apiRoutes.getRiskRecord, { params: { id } })).timeline;
const getOwnAction = async member => (await member.callApi(apiRoutes.listRiskItems)).items[0].action;

async function createEmployeeAction() {
    const fixture = await createOrganisationWithRisk(server);
    const { body } = await assignAction(fixture.owner, fixture.riskItem, fixture.employee);
    return { ...fixture, action: body.action };
}

it('gives the employee the action', async () => {
    const { employee } = await createEmployeeAction();

    expect(await getOwnAction(employee)).toMatchObject({
        isRequested: false,
        instruction: 'Fit an alarm',
        assignee: { id: employee.user.id },
        dueDate: '2030-01-01',
    });
});

it('mails the employee about it', async () => {
    const { employee } = await createEmployeeAction();

    await server.waitForJobs();

    expect(server.mailer.getMailsTo(employee.email)).toMatchObject([{ subject: 'There is news about your workplace' }]);
});

it('records a repeated assignment and a repeated completion once', async () => {
    const { owner, employee, riskItem, action } = await createEmployeeAction();

    await assignAction(owner, riskItem, employee);
    await completeAction(employee, action);
    await completeAction(employee, action);

    expect(await getTimeline(owner, riskItem)).toMatchObject([
        { type: 'found' },
        { type: 'assigned', assigneeName: employee.user.displayName, note: 'Fit an alarm' },
        { type: 'action_completed', note: 'Fitted' },
    ]);
});

it('keeps a completion when the assignment is repeated after it', async () => {
    const { owner, employee, riskItem, action } = await createEmployeeAction();
    await completeAction(employee, action);

    await assignAction(owner, riskItem, employee);

    expect(await getOwnAction(employee)).toMatchObject({ status: 'completed', completionNote: 'Fitted' });
});

it('adds a completed action again with the same values once its risk has been reopened', async () => {
    const { owner, employee, riskItem, action } = await createEmployeeAction();
    const params = { id: riskItem.id };
    await completeAction(employee, action);
    const { resolvedAt } = await employee.callApi(apiRoutes.updateRiskItem, { params, body: { status: 'resolved' } });
    server.clock.advance({ minutes: 1 });
    await owner.callApi(apiRoutes.reopenRisk, { params, body: { resolvedAt, comment: 'It does not sound' } });

    await assignAction(owner, riskItem, employee);

    expect((await getOwnAction(employee)).status).toBe('assigned');
});

it('does not overwrite an open action', async () => {
    const { owner, riskItem } = await createEmployeeAction();

    expect((await assignAction(owner, riskItem, owner, 'Order one')).body.code).toBe('risk_changed');
});

it('rejects a colleague as the assignee', async () => {
    const { owner, riskItem, addEmployee } = await createOrganisationWithRisk(server);

    expect((await assignAction(owner, riskItem, await addEmployee())).status).toBe(400);
});

it('does not let a stale completion complete the next action', async () => {
    const { owner, employee, riskItem, action } = await createEmployeeAction();
    await completeAction(employee, action);
    await assignAction(owner, riskItem, employee, 'Upstairs too');

    await completeAction(employee, action);

    expect(await getOwnAction(employee)).toMatchObject({ instruction: 'Upstairs too', status: 'assigned' });
});

it('rejects the completion of an action that has changed since the employee saw it', async () => {
    const { owner, employee, action } = await createEmployeeAction();
    const body = { assigneeId: employee.user.id, dueDate: null, isCompleted: false, version: action.version };
    await owner.callApi(apiRoutes.updateAction, { params: action, body: { ...body, instruction: 'Upstairs too' } });

    expect((await completeAction(employee, action)).body.code).toBe('risk_changed');
});

it("makes a request for help with the employee's own action a new request", async () => {
    const { owner, employee, riskItem } = await createEmployeeAction();

    await employee.callApi(apiRoutes.requestAction, { params: riskItem, body: { kind: 'equipment', note: 'I rent' } });

    expect((await owner.callApi(apiRoutes.listActions, { query: { status: 'new' } })).items).toMatchObject([
        { kind: 'equipment', note: 'I rent', instruction: 'Fit an alarm' },
    ]);
});

it('keeps the instruction when an update omits it', async () => {
    const { owner, action } = await createEmployeeAction();
    const body = { assigneeId: owner.user.id, dueDate: null, isCompleted: false, version: action.version };

    expect((await owner.callApi(apiRoutes.updateAction, { params: action, body })).instruction).toBe('Fit an alarm');
});

it("carries the action's steps over to the risk item of a new assessment", async () => {
    const { employee, question } = await createEmployeeAction();
    server.clock.advance({ days: 1 });

    const { riskItems } = await submitAnswers(employee, [createAnswer(question, 'red')]);

    expect((await getTimeline(employee, riskItems[0])).map(event => event.type)).toEqual(['assigned', 'found']);
});

it("keeps an administrator's action on their own risk when they become an employee", async () => {
    const { owner, addAdministrator, question } = await createOrganisationWithRisk(server);
    const administrator = await addAdministrator();
    const { riskItems } = await submitAnswers(administrator, [createAnswer(question, 'red')]);
    await assignAction(owner, riskItems[0], administrator);

    await owner.callApi(apiRoutes.changeRole, { params: administrator.user, body: { role: 'employee' } });

    expect((await getOwnAction(administrator)).assignee.id).toBe(administrator.user.id);
});
