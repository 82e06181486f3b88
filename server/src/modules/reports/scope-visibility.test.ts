import { apiRoutes } from '@nookwell/contract';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { createScopedOrganisation } from '../../../test/scope-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();

const RANDOM_TEXT_PATTERN = /[\da-f]{8}-[\da-f-]{27}|\w+@example\.com/g;

/** Every read that an administrator can make about `employee`, without ids and addresses. */
async function readEverything(administrator, employee, assessmentId: string) {
    const personPath = `/users/${employee.user.id}`;
    const paths = [
        ...Object.values(apiRoutes)
            .filter(route => route.method === 'GET' && route.requiredRole === 'admin' && !route.path.includes('/:'))
            .map(route => route.path),
        ...['', '/assessments', '/training', '/checkins'].map(suffix => personPath + suffix),
        `/assessments/${assessmentId}`,
        '/users?filter=high_risk',
        '/open-risks?section=wellbeing',
        '/open-risks?section=chair',
        '/actions?status=completed',
        '/support',
    ];
    const responses = {};
    for (const path of paths) {
        const { status, text, bytes } = await administrator.sendRequest('GET', path);
        const content = status === 200 && path.endsWith('.xlsx') ? (await readSheet(bytes)).join('\r\n') : text;
        const lines = content.replace(RANDOM_TEXT_PATTERN, '').split('\r\n');
        responses[path.replace(RANDOM_TEXT_PATTERN, ':id')] = { status, lines: lines.sort() };
    }
    return responses;
}

async function readPdf(client, assessmentId: string) {
    const { bytes } = await client.requestRoute(apiRoutes.downloadAssessmentReport, { params: { id: assessmentId } });
    const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
    return text.replace(RANDOM_TEXT_PATTERN, '');
}

async function readAsWorkstation(earlierColour: string, colour: string, addRecords?) {
    const { workstation, employee, submitAssessment } = await createScopedOrganisation(server);
    await submitAssessment({ workstation: 'green', wellbeing: earlierColour });
    const { id } = await submitAssessment({ workstation: 'amber', wellbeing: colour });
    await addRecords?.(employee);
    return { ...(await readEverything(workstation, employee, id)), pdf: await readPdf(workstation, id) };
}

async function readAsWellbeing(earlierColour: string, colour: string) {
    const { wellbeing, employee, submitAssessment } = await createScopedOrganisation(server);
    await submitAssessment({ workstation: earlierColour, wellbeing: 'green' });
    const { id } = await submitAssessment({ workstation: colour, wellbeing: 'amber' });
    return readEverything(wellbeing, employee, id);
}

it('answers scope workstation alike, whatever the confidential answers', async () => {
    expect(await readAsWorkstation('amber', 'red')).toEqual(await readAsWorkstation('green', 'green'));
});

it('answers scope workstation alike, with or without a check-in and a request', async () => {
    const responses = await readAsWorkstation('green', 'green', async employee => {
        await employee.callApi(apiRoutes.createCheckIn, { body: { localId: 'check-in', mood: 1, source: 'manual' } });
        await employee.callApi(apiRoutes.createSupportRequest, {
            body: { localId: 'request', category: 'workload', urgency: 'urgent' },
        });
    });

    expect(responses).toEqual(await readAsWorkstation('green', 'green'));
});

it('answers scope wellbeing alike, whatever the workstation answers', async () => {
    expect(await readAsWellbeing('amber', 'red')).toEqual(await readAsWellbeing('green', 'green'));
});

it.each([
    ['workstation', { overallLevel: 'amber', score: 2 }, ['Chair amber risk']],
    ['wellbeing', { overallLevel: 'red', score: 5 }, ['Stress red risk']],
    ['owner', { overallLevel: 'red', score: 7 }, ['Stress red risk', 'Chair amber risk']],
])('gives %s the level, score, risks and actions of the visible answers', async (callerName, result, titles) => {
    const organisation = await createScopedOrganisation(server);
    const { id } = await organisation.submitAssessment({ workstation: 'amber', wellbeing: 'red' });
    const { callApi } = organisation[callerName];

    const assessment = await callApi(apiRoutes.getAssessment, { params: { id } });
    const person = await callApi(apiRoutes.getPerson, { params: { id: assessment.userId } });

    expect(assessment).toMatchObject({ ...result, answers: { length: titles.length } });
    expect(person.overallLevel).toBe(result.overallLevel);
    expect((await callApi(apiRoutes.listOpenRisks)).items.map(risk => risk.title)).toEqual(titles);
    expect((await callApi(apiRoutes.listActions)).items.map(action => action.riskTitle).sort()).toEqual(
        titles.toSorted()
    );
});

it('orders and pages the reviews of scope workstation by the visible level', async () => {
    const { workstation, addEmployee, submitAssessment } = await createScopedOrganisation(server);
    const green = await submitAssessment({ workstation: 'green', wellbeing: 'red' });
    const amber = await submitAssessment({ workstation: 'amber', wellbeing: 'green' }, await addEmployee());

    const firstPage = await workstation.callApi(apiRoutes.listReviews, { query: { limit: 1 } });
    const secondPage = await workstation.callApi(apiRoutes.listReviews, { query: { cursor: firstPage.nextCursor } });

    expect([...firstPage.items, ...secondPage.items].map(review => review.id)).toEqual([amber.id, green.id]);
});

it("shows a narrowed administrator's own assessment whole", async () => {
    const { workstation, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'amber', wellbeing: 'red' }, workstation);

    const assessment = await workstation.callApi(apiRoutes.getAssessment, { params: { id } });

    expect(assessment).toMatchObject({ overallLevel: 'red', score: 7, answers: { length: 2 } });
});

it('leaves confidential answers out of the response to a sign-off', async () => {
    const { workstation, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'amber', wellbeing: 'red' });

    const { body, text } = await workstation.requestRoute(apiRoutes.signOffAssessment, {
        params: { id },
        body: { comment: 'Chair ordered' },
    });

    expect(body).toMatchObject({ overallLevel: 'amber', signOff: { comment: 'Chair ordered' } });
    expect(text).not.toContain('Stress');
});

it("withholds another administrator's sign-off comment from a narrowed scope", async () => {
    const { owner, workstation, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'amber', wellbeing: 'red' });
    await owner.callApi(apiRoutes.signOffAssessment, { params: { id }, body: { comment: 'Spoke about the stress' } });

    const { signOff } = await workstation.callApi(apiRoutes.getAssessment, { params: { id } });

    expect(signOff).toMatchObject({ administratorName: 'Owner', comment: null });
});

it('hides earlier answers from scope workstation once their question is confidential', async () => {
    const { owner, workstation, questions, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'red', wellbeing: 'green' });
    const body = { ...questions.workstation, isConfidential: true };
    await owner.callApi(apiRoutes.updateQuestion, { params: { id: body.id }, body });

    const assessment = await workstation.callApi(apiRoutes.getAssessment, { params: { id } });

    expect(assessment).toMatchObject({ overallLevel: 'green', score: 0, answers: [], riskItems: [] });
});

it('keeps an answer from scope workstation after its question stops being confidential', async () => {
    const { owner, workstation, questions, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'green', wellbeing: 'red' });
    const body = { ...questions.wellbeing, isConfidential: false };
    await owner.callApi(apiRoutes.updateQuestion, { params: { id: body.id }, body });

    const assessment = await workstation.callApi(apiRoutes.getAssessment, { params: { id } });

    expect(assessment).toMatchObject({ overallLevel: 'green', answers: [{ section: 'chair' }] });
});

it('returns 404 to scope workstation for a confidential action', async () => {
    const { workstation, submitAssessment } = await createScopedOrganisation(server);
    const { actions } = await submitAssessment({ workstation: 'green', wellbeing: 'red' });

    const { status } = await workstation.requestRoute(apiRoutes.getAction, { params: { id: actions.wellbeing.id } });

    expect(status).toBe(404);
});

it('states in the PDF of scope workstation that it is partial', async () => {
    const { workstation, submitAssessment } = await createScopedOrganisation(server);
    const { id } = await submitAssessment({ workstation: 'amber', wellbeing: 'red' });

    expect(await readPdf(workstation, id)).toContain('This copy leaves out confidential questions.');
});
