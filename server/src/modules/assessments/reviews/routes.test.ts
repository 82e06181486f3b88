import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    createAnswer,
    createOrganisationWithQuestion,
    createOrganisationWithRisk,
    listAuditEvents,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { createScopedOrganisation } from '../../../../test/scope-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function signOff(client, { id }, comment?) {
    return client.requestRoute(apiRoutes.signOffAssessment, { params: { id }, body: { comment } });
}

describe('GET /reviews', () => {
    it('lists red first, then the oldest', async () => {
        const { owner, addEmployee, question } = await createOrganisationWithQuestion(server);
        const ids = [];
        for (const colour of ['green', 'red', 'amber', 'red']) {
            ids.push((await submitAnswers(await addEmployee(), [createAnswer(question, colour)])).id);
            server.clock.advance({ minutes: 1 });
        }

        const reviews = await listAllPages(owner, apiRoutes.listReviews);

        expect(reviews.map(review => review.id)).toEqual([ids[1], ids[3], ids[2], ids[0]]);
    });

    it('sorts by the workstation answers for scope workstation', async () => {
        const { workstation, addEmployee, submitAssessment } = await createScopedOrganisation(server);
        const ids = [];
        for (const colour of ['green', 'amber', 'red', 'green', 'amber']) {
            ids.push((await submitAssessment({ workstation: colour, wellbeing: 'red' }, await addEmployee())).id);
            server.clock.advance({ minutes: 1 });
        }

        const reviews = await listAllPages(workstation, apiRoutes.listReviews);

        expect(reviews.map(review => review.id)).toEqual([ids[2], ids[1], ids[4], ids[0], ids[3]]);
    });

    it('omits superseded and signed-off assessments', async () => {
        const { owner, employee, question } = await createOrganisationWithRisk(server);

        await signOff(owner, await submitAnswers(employee, [createAnswer(question, 'green')]));

        expect((await owner.callApi(apiRoutes.listReviews)).items).toEqual([]);
    });

    it('omits the assessment of a removed person', async () => {
        const { owner, employee } = await createOrganisationWithRisk(server);

        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        expect((await owner.callApi(apiRoutes.listReviews)).items).toEqual([]);
    });
});

describe('POST /assessments/:id/sign-off', () => {
    it('shows the employee the comment', async () => {
        const { owner, employee, assessment } = await createOrganisationWithRisk(server);

        await signOff(owner, assessment, 'A desk is on its way');

        expect((await employee.callApi(apiRoutes.getAssessmentState)).latest.signOff).toEqual({
            administratorName: 'Owner',
            comment: 'A desk is on its way',
            isBulk: false,
            signedAt: server.clock.now().toISOString(),
            isSelfSigned: false,
        });
    });

    it('accepts and audits one of two simultaneous sign-offs', async () => {
        const { owner, addAdministrator, employee, assessment } = await createOrganisationWithRisk(server);
        const administrators = [owner, await addAdministrator()];

        const responses = await Promise.all(administrators.map(administrator => signOff(administrator, assessment)));

        expect(responses.map(response => response.body.code).sort()).toEqual(['already_signed_off', undefined]);
        expect(await listAuditEvents(owner)).toMatchObject([
            { type: 'question_created' },
            { type: 'assessment_signed_off', subjectName: employee.user.displayName, detail: null },
        ]);
    });

    it('answers a repeat with the same sign-off', async () => {
        const { owner, assessment } = await createOrganisationWithRisk(server);
        const { body } = await signOff(owner, assessment, 'Thanks');
        server.clock.advance({ minutes: 1 });

        expect(await signOff(owner, assessment, 'Thanks')).toMatchObject({ status: 200, body });
    });

    it('returns already_signed_off for a repeat with another comment', async () => {
        const { owner, assessment } = await createOrganisationWithRisk(server);
        await signOff(owner, assessment, 'Thanks');

        expect((await signOff(owner, assessment, 'A desk is on its way')).body.code).toBe('already_signed_off');
    });

    it('records that a sole administrator signed off their own', async () => {
        const { owner, question } = await createOrganisationWithQuestion(server);

        const { body } = await signOff(owner, await submitAnswers(owner, [createAnswer(question, 'red')]));

        expect(body.signOff.isSelfSigned).toBe(true);
    });

    it('returns own_record when the organisation has another administrator', async () => {
        const { owner, addAdministrator, question } = await createOrganisationWithQuestion(server);
        await addAdministrator();

        const response = await signOff(owner, await submitAnswers(owner, [createAnswer(question, 'red')]));

        expect(response).toMatchObject({ status: 403, body: { code: 'own_record' } });
    });

    it('returns assessment_superseded after a newer submission', async () => {
        const { owner, employee, question, assessment } = await createOrganisationWithRisk(server);
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect((await signOff(owner, assessment)).body.code).toBe('assessment_superseded');
    });
});
