import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createAnswer, createOrganisationWithRisk, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function updateAction(administrator, params, fields) {
    const { version } = await administrator.callApi(apiRoutes.getAction, { params });
    const body = { assigneeId: null, dueDate: null, isCompleted: true, version, ...fields };
    return administrator.requestRoute(apiRoutes.updateAction, { params, body });
}

/** The employee requested equipment, and the owner completed it with the note "Sent" a minute later. */
async function createCompletedRequest() {
    const fixture = await createOrganisationWithRisk(server);
    const { owner, employee, riskItem: params } = fixture;
    const request = { kind: 'equipment', note: 'I rent', createdAt: server.clock.now().toISOString() };
    const requestedAction = await employee.callApi(apiRoutes.requestAction, { params, body: request });
    server.clock.advance({ minutes: 1 });
    const { body: completedAction } = await updateAction(owner, requestedAction, { completionNote: 'Sent' });
    server.clock.advance({ minutes: 1 });

    async function addAction() {
        const body = { instruction: 'Fit it', assigneeId: employee.user.id, dueDate: '2030-01-01' };
        return (await owner.callApi(apiRoutes.assignAction, { params, body })).action;
    }
    const getRecord = () => owner.callApi(apiRoutes.getRiskRecord, { params });
    return { ...fixture, request, completedAction, addAction, getRecord };
}

it('keeps a completed action in the Completed list when the next one is added', async () => {
    const { owner, completedAction, addAction } = await createCompletedRequest();

    await addAction();

    const { items } = await owner.callApi(apiRoutes.listActions, { query: { status: 'completed' } });
    expect(items).toEqual([completedAction]);
    expect(completedAction).toMatchObject({ note: 'I rent', completionNote: 'Sent', completedByName: 'Owner' });
});

it("returns the open action as the risk's action, and the completed one beside it", async () => {
    const { completedAction, addAction, getRecord } = await createCompletedRequest();

    await addAction();

    expect(await getRecord()).toMatchObject({
        action: { instruction: 'Fit it', isRequested: false, note: null },
        previousActions: [{ id: completedAction.id }],
    });
});

it("keeps an administrator's completed action when the employee then asks for help", async () => {
    const { owner, employee, riskItem, addAction, getRecord } = await createCompletedRequest();
    await updateAction(owner, await addAction(), { completionNote: 'Fitted' });

    await employee.callApi(apiRoutes.requestAction, { params: riskItem, body: { kind: 'advice' } });

    expect(await getRecord()).toMatchObject({
        action: { kind: 'advice', status: 'requested' },
        previousActions: [{ completionNote: 'Sent' }, { completionNote: 'Fitted' }],
    });
});

it('recognises a repeated request for help after the next action was added', async () => {
    const { employee, riskItem, request, completedAction, addAction } = await createCompletedRequest();
    await addAction();

    const response = await employee.requestRoute(apiRoutes.requestAction, { params: riskItem, body: request });

    expect(response).toMatchObject({ status: 200, body: { id: completedAction.id } });
});

it('returns risk_changed for reopening an action while the next one is open', async () => {
    const { owner, completedAction, addAction } = await createCompletedRequest();
    await addAction();

    expect((await updateAction(owner, completedAction, { isCompleted: false })).body).toMatchObject({
        code: 'risk_changed',
        reason: 'open_action_exists',
    });
});

it('carries only the open action over to a new assessment', async () => {
    const { employee, question, addAction } = await createCompletedRequest();
    const { id } = await addAction();

    const { riskItems } = await submitAnswers(employee, [createAnswer(question, 'red')]);

    expect(riskItems).toMatchObject([{ action: { id }, previousActions: [] }]);
});

it("records another administrator's correction of the note as a change, not as a second completion", async () => {
    const { addAdministrator, completedAction, getRecord } = await createCompletedRequest();

    await updateAction(await addAdministrator(), completedAction, { completionNote: 'Sent by post' });

    const { action, timeline } = await getRecord();
    expect(action.completedByName).toBe('Owner');
    expect(timeline.slice(2)).toMatchObject([
        { type: 'action_completed', note: 'Sent' },
        { type: 'assigned', assigneeName: null, note: 'Sent by post' },
    ]);
});
