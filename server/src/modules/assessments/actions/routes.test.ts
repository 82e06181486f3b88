import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    createAnswer,
    createOrganisationWithQuestion,
    createOrganisationWithRisk,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function requestAction(client, { id }) {
    return client.requestRoute(apiRoutes.requestAction, {
        params: { id },
        body: { kind: 'equipment', note: 'A desk' },
    });
}

function updateAction(client, { id }, fields) {
    const body = { assigneeId: null, dueDate: null, isCompleted: false, version: 1, ...fields };
    return client.requestRoute(apiRoutes.updateAction, { params: { id }, body });
}

async function createOrganisationWithAction() {
    const fixture = await createOrganisationWithRisk(server);
    return { ...fixture, action: (await requestAction(fixture.employee, fixture.riskItem)).body };
}

async function getOwnAction(employee) {
    return (await employee.callApi(apiRoutes.listRiskItems)).items[0].action;
}

describe('POST /risk-items/:id/action', () => {
    it('stores one action for simultaneous requests', async () => {
        const { owner, employee, riskItem } = await createOrganisationWithRisk(server);

        const responses = await Promise.all([1, 2, 3].map(() => requestAction(employee, riskItem)));

        expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
        expect((await owner.callApi(apiRoutes.listActions)).items).toMatchObject([
            { status: 'requested', note: 'A desk', riskTitle: 'Desk red', person: { id: employee.user.id } },
        ]);
    });

    it('returns assessment_superseded after a newer submission', async () => {
        const { employee, question, riskItem } = await createOrganisationWithRisk(server);
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect((await requestAction(employee, riskItem)).body.code).toBe('assessment_superseded');
    });
});

describe('PUT /actions/:id', () => {
    it('shows the employee the assignee and due date', async () => {
        const { owner, employee, action } = await createOrganisationWithAction();

        await updateAction(owner, action, { assigneeId: owner.user.id, dueDate: '2027-02-01' });

        const expectedAction = { status: 'assigned', assignee: { displayName: 'Owner' }, dueDate: '2027-02-01' };
        expect(await getOwnAction(employee)).toMatchObject(expectedAction);
    });

    it('shows the employee the completion', async () => {
        const { owner, employee, action } = await createOrganisationWithAction();

        await updateAction(owner, action, { isCompleted: true, completionNote: 'Sent' });

        expect(await getOwnAction(employee)).toMatchObject({ status: 'completed', completionNote: 'Sent' });
    });

    it('keeps completedAt on a later edit', async () => {
        const { owner, employee, action } = await createOrganisationWithAction();
        const completedAt = server.clock.now().toISOString();
        await updateAction(owner, action, { isCompleted: true });
        server.clock.advance({ minutes: 5 });

        await updateAction(owner, action, { isCompleted: true, completionNote: 'Sent', version: 2 });

        expect(await getOwnAction(employee)).toMatchObject({ completedAt, completionNote: 'Sent' });
    });

    it('returns edit_conflict for an older version, and keeps the completion', async () => {
        const { owner, action } = await createOrganisationWithAction();
        await updateAction(owner, action, { isCompleted: true, completionNote: 'Sent' });

        const response = await updateAction(owner, action, { dueDate: '2027-02-01' });

        expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
        const expectedAction = { status: 'completed', completionNote: 'Sent', dueDate: null, version: 2 };
        expect(await owner.callApi(apiRoutes.getAction, { params: action })).toMatchObject(expectedAction);
    });

    it("returns 400 for reopening a removed person's action, which would leave every list", async () => {
        const { owner, employee, action } = await createOrganisationWithAction();
        await updateAction(owner, action, { isCompleted: true });
        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        expect((await updateAction(owner, action, { isCompleted: false, version: 2 })).status).toBe(400);
    });

    it('accepts one of several simultaneous updates of a version', async () => {
        const { owner, action } = await createOrganisationWithAction();

        const responses = await Promise.all([1, 2, 3].map(() => updateAction(owner, action, { isCompleted: true })));

        expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
    });

    it('returns edit_conflict after a demotion has unassigned the action', async () => {
        const { owner, addAdministrator, action } = await createOrganisationWithAction();
        const { user } = await addAdministrator();
        const { body: assignedAction } = await updateAction(owner, action, { assigneeId: user.id });
        await owner.callApi(apiRoutes.changeRole, { params: user, body: { role: 'employee' } });

        const response = await updateAction(owner, action, { assigneeId: user.id, version: assignedAction.version });

        expect(response.body.code).toBe('edit_conflict');
    });

    it("returns 400 when the assignee is a colleague or another organisation's administrator", async () => {
        const { owner, addEmployee, action } = await createOrganisationWithAction();
        const { owner: foreignOwner } = await server.createOrganisation();

        for (const { user } of [await addEmployee(), foreignOwner]) {
            expect((await updateAction(owner, action, { assigneeId: user.id })).status).toBe(400);
        }
    });
});

describe('GET /actions', () => {
    async function createOrganisationWithActions(updates) {
        const { owner, addEmployee, question } = await createOrganisationWithQuestion(server);
        for (const update of updates) {
            const employee = await addEmployee();
            const { riskItems } = await submitAnswers(employee, [createAnswer(question, 'red')]);
            await updateAction(owner, (await requestAction(employee, riskItems[0])).body, update);
            await submitAnswers(employee, [createAnswer(question, 'green')]);
            server.clock.advance({ seconds: 1 });
        }
        return owner;
    }

    it('lists open actions by due date, those of superseded assessments included', async () => {
        const updates = [{}, { dueDate: '2027-03-01' }, { isCompleted: true }, { dueDate: '2027-02-01' }];
        const owner = await createOrganisationWithActions(updates);

        const actions = await listAllPages(owner, apiRoutes.listActions);

        expect(actions.map(action => action.dueDate)).toEqual(['2027-02-01', '2027-03-01', null]);
    });

    it('lists completed actions, most recent first', async () => {
        const updates = ['First', 'Second', 'Third'].map(completionNote => ({ isCompleted: true, completionNote }));
        const owner = await createOrganisationWithActions(updates);

        const actions = await listAllPages(owner, apiRoutes.listActions, { query: { status: 'completed' } });

        expect(actions.map(action => action.completionNote)).toEqual(['Third', 'Second', 'First']);
    });

    it("counts an action as overdue from the day after its due date in the organisation's time zone", async () => {
        server.clock.setTime('2027-06-01T23:30:00Z');
        const owner = await createOrganisationWithActions([{ dueDate: '2027-06-01' }, { dueDate: '2027-06-02' }]);

        const actions = await listAllPages(owner, apiRoutes.listActions, { query: { status: 'overdue' } });

        expect(actions).toMatchObject([{ dueDate: '2027-06-01', isOverdue: true }]);
    });

    it("records the administrator's access to each listed person's risk", async () => {
        const { owner, employee } = await createOrganisationWithAction();

        await owner.callApi(apiRoutes.listActions);

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([{ recordType: 'risks' }]);
    });

    it('records the access of an update, whose response holds the risk and the note', async () => {
        const { owner, employee, action } = await createOrganisationWithAction();

        await updateAction(owner, action, { isCompleted: true });

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([{ recordType: 'risks' }]);
    });

    it('omits the open actions of a removed person', async () => {
        const { owner, employee } = await createOrganisationWithAction();

        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        expect((await owner.callApi(apiRoutes.listActions)).items).toEqual([]);
    });

    it('keeps the completed actions of a removed person', async () => {
        const { owner, employee, action } = await createOrganisationWithAction();
        await updateAction(owner, action, { isCompleted: true });

        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        const actions = await listAllPages(owner, apiRoutes.listActions, { query: { status: 'completed' } });
        expect(actions).toMatchObject([{ id: action.id, isPersonRemoved: true }]);
    });
});

describe('earlierOpenActions of GET /assessments/current', () => {
    async function listEarlierOpenActions(employee) {
        return (await employee.callApi(apiRoutes.getAssessmentState)).earlierOpenActions;
    }

    it('omits an action of the latest assessment', async () => {
        const { employee } = await createOrganisationWithAction();

        expect(await listEarlierOpenActions(employee)).toEqual([]);
    });

    it('lists an open action after a newer submission', async () => {
        const { employee, question, riskItem, action } = await createOrganisationWithAction();
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect(await listEarlierOpenActions(employee)).toEqual([
            {
                ...action,
                assessmentId: riskItem.assessmentId,
                isConfidential: false,
                riskTitle: 'Desk red',
                colour: 'red',
            },
        ]);
    });

    it('omits a completed action', async () => {
        const { owner, employee, question, action } = await createOrganisationWithAction();
        await submitAnswers(employee, [createAnswer(question, 'green')]);
        await updateAction(owner, action, { isCompleted: true });

        expect(await listEarlierOpenActions(employee)).toEqual([]);
    });

    it("omits another person's action", async () => {
        const { owner, employee, question } = await createOrganisationWithAction();
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect(await listEarlierOpenActions(owner)).toEqual([]);
    });
});
