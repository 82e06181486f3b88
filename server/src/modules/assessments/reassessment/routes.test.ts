import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import {
    createAnswer,
    createOrganisationWithRisk,
    listAuditEvents,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function reportChange(client, createdAt?) {
    return client.requestRoute(apiRoutes.reportWorkspaceChange, { body: { createdAt } });
}

async function getReassessment(client) {
    return (await client.callApi(apiRoutes.getAssessmentState)).reassessment;
}

describe('POST /me/reassessment', () => {
    it('makes the assessment due', async () => {
        const { owner, employee } = await createOrganisationWithRisk(server);

        await reportChange(employee);

        expect(await getReassessment(employee)).toMatchObject({ reason: 'workspace_changed' });
        expect((await owner.callApi(apiRoutes.getPerson, { params: employee.user })).isAssessmentDue).toBe(true);
    });

    it('is cleared by the next submission', async () => {
        const { employee, question } = await createOrganisationWithRisk(server);
        await reportChange(employee);

        await submitAnswers(employee, [createAnswer(question, 'green')]);

        expect(await getReassessment(employee)).toBeNull();
    });

    it('changes nothing when the report is older than the latest submission', async () => {
        const { employee } = await createOrganisationWithRisk(server);

        const response = await reportChange(employee, '2027-01-12T09:00:00Z');

        expect(response).toMatchObject({ status: 200, body: { reassessment: null } });
        expect(await getReassessment(employee)).toBeNull();
    });

    it("keeps an administrator's pending request", async () => {
        const { owner, employee } = await createOrganisationWithRisk(server);
        await owner.callApi(apiRoutes.requestReassessment, { params: employee.user });

        await reportChange(employee);

        expect(await getReassessment(employee)).toMatchObject({ reason: 'administrator_request' });
    });

    it('returns data_deleted for a report that was queued before the deletion', async () => {
        const { employee } = await createOrganisationWithRisk(server);
        await employee.callApi(apiRoutes.deleteMyData);

        expect((await reportChange(employee, '2027-01-12T09:00:00Z')).body.code).toBe('data_deleted');
    });
});

describe('POST /users/:id/reassessment', () => {
    async function requestReassessmentTwice() {
        const { owner, employee } = await createOrganisationWithRisk(server);
        await Promise.all([1, 2].map(() => owner.callApi(apiRoutes.requestReassessment, { params: employee.user })));
        await server.waitForJobs();
        return { owner, employee };
    }

    it('sends one e-mail for repeated requests', async () => {
        const { employee } = await requestReassessmentTwice();

        expect(server.mailer.getMailsTo(employee.email)).toMatchObject([{ subject: 'Please assess your workspace' }]);
    });

    it('writes one audit event for repeated requests', async () => {
        const { owner } = await requestReassessmentTwice();

        const events = await listAuditEvents(owner);
        expect(events.map(event => event.type)).toEqual(['question_created', 'reassessment_requested']);
    });

    it('returns 404 for a removed person', async () => {
        const { owner, employee } = await createOrganisationWithRisk(server);
        await owner.callApi(apiRoutes.removePerson, { params: employee.user });

        expect((await owner.requestRoute(apiRoutes.requestReassessment, { params: employee.user })).status).toBe(404);
    });
});
