import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createAnswer, createOrganisationWithRisk, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function requestAction(employee, riskItem) {
    return employee.requestRoute(apiRoutes.requestAction, { params: riskItem, body: { kind: 'equipment' } });
}

async function createOrganisationWithAction() {
    const { owner, employee, question, assessment, riskItem } = await createOrganisationWithRisk(server);
    const { body: action } = await requestAction(employee, riskItem);
    async function setCompletion(isCompleted) {
        const { version } = await owner.callApi(apiRoutes.getAction, { params: action });
        const body = { assigneeId: null, dueDate: null, isCompleted, completionNote: 'Sent', version };
        await owner.callApi(apiRoutes.updateAction, { params: action, body });
    }
    return {
        owner,
        employee,
        assessment,
        action,
        setCompletion,
        reassess: colour => submitAnswers(employee, [createAnswer(question, colour)]),
        getState: () => employee.callApi(apiRoutes.getAssessmentState),
    };
}

describe('after a reassessment that still finds the risk', () => {
    it('an open action is on the new risk item only', async () => {
        const { action, reassess, getState } = await createOrganisationWithAction();

        await reassess('amber');

        expect(await getState()).toMatchObject({
            latest: { riskItems: [{ action: { id: action.id } }] },
            earlierOpenActions: [],
        });
    });

    it("administrators see the action with the risk's new rating", async () => {
        const { owner, reassess } = await createOrganisationWithAction();

        const { id: assessmentId } = await reassess('amber');

        expect((await owner.callApi(apiRoutes.listActions)).items).toMatchObject([{ assessmentId, colour: 'amber' }]);
    });

    it('a second request returns the first action', async () => {
        const { employee, action, reassess } = await createOrganisationWithAction();
        const { riskItems } = await reassess('red');

        expect(await requestAction(employee, riskItems[0])).toMatchObject({ status: 200, body: { id: action.id } });
    });

    it('the new risk item shows the completion', async () => {
        const { reassess, setCompletion, getState } = await createOrganisationWithAction();
        await reassess('red');

        await setCompletion(true);

        expect((await getState()).latest.riskItems[0].action).toMatchObject({ status: 'completed' });
    });

    it('the assessment of the request keeps the action', async () => {
        const { employee, assessment, action, reassess } = await createOrganisationWithAction();

        await reassess('red');
        await reassess('amber');

        const { riskItems } = await employee.callApi(apiRoutes.getAssessment, { params: assessment });
        expect(riskItems[0].action.id).toBe(action.id);
    });

    it('help can be requested again if the action was completed before', async () => {
        const { employee, reassess, setCompletion } = await createOrganisationWithAction();
        await setCompletion(true);
        const { riskItems } = await reassess('red');

        expect((await requestAction(employee, riskItems[0])).status).toBe(201);
    });

    it('a reopened action moves to the new risk item', async () => {
        const { action, reassess, setCompletion, getState } = await createOrganisationWithAction();
        await setCompletion(true);
        await reassess('red');

        await setCompletion(false);

        expect((await getState()).latest.riskItems[0].action.id).toBe(action.id);
    });
});

describe('after a reassessment that no longer finds the risk', () => {
    it('the completion is listed', async () => {
        const { reassess, setCompletion, getState } = await createOrganisationWithAction();
        await reassess('green');

        await setCompletion(true);

        expect((await getState()).earlierCompletedActions).toMatchObject([{ completionNote: 'Sent' }]);
    });

    it('the completion is no longer listed 30 days later', async () => {
        const { reassess, setCompletion, getState } = await createOrganisationWithAction();
        await reassess('green');
        await setCompletion(true);

        server.clock.advance({ days: 30 });

        expect((await getState()).earlierCompletedActions).toEqual([]);
    });

    it('an open action moves to the risk when it returns', async () => {
        const { action, reassess } = await createOrganisationWithAction();
        await reassess('green');

        expect((await reassess('red')).riskItems[0].action.id).toBe(action.id);
    });
});
