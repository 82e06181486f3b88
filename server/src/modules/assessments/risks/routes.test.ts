import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { createAnswer, createOrganisationWithRisk, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

function updateRiskItem(client, { id }, body) {
    return client.requestRoute(apiRoutes.updateRiskItem, { params: { id }, body });
}

describe('PATCH /risk-items/:id', () => {
    it('resolves the item with a note', async () => {
        const { employee, riskItem } = await createOrganisationWithRisk(server);

        await updateRiskItem(employee, riskItem, { status: 'resolved', resolvedNote: 'Moved to the table' });

        const resolvedAt = server.clock.now().toISOString();
        expect((await employee.callApi(apiRoutes.getAssessmentState)).latest).toMatchObject({
            riskItems: [{ status: 'resolved', resolvedNote: 'Moved to the table', resolvedAt }],
        });
    });

    it("keeps the assessment's level and score", async () => {
        const { employee, riskItem } = await createOrganisationWithRisk(server);

        await updateRiskItem(employee, riskItem, { status: 'resolved' });

        expect((await employee.callApi(apiRoutes.getAssessmentState)).latest).toMatchObject({
            overallLevel: 'red',
            score: 4,
        });
    });

    it('keeps resolvedAt on a repeat', async () => {
        const { employee, riskItem } = await createOrganisationWithRisk(server);
        const first = await updateRiskItem(employee, riskItem, { status: 'resolved' });
        server.clock.advance({ hours: 1 });

        const second = await updateRiskItem(employee, riskItem, { status: 'resolved' });

        expect(second.body.resolvedAt).toBe(first.body.resolvedAt);
    });

    it.each([
        [true, 'Done'],
        [undefined, null],
    ])(
        'with keepsStoredNote %s, a second resolution without a note leaves %s',
        async (keepsStoredNote, expectedNote) => {
            const { employee, riskItem } = await createOrganisationWithRisk(server);
            await updateRiskItem(employee, riskItem, { status: 'resolved', resolvedNote: 'Done' });

            const { body } = await updateRiskItem(employee, riskItem, { status: 'resolved', keepsStoredNote });

            expect(body.resolvedNote).toBe(expectedNote);
        }
    );

    it('clears the resolution when the item is reopened', async () => {
        const { employee, riskItem } = await createOrganisationWithRisk(server);
        await updateRiskItem(employee, riskItem, { status: 'resolved', resolvedNote: 'Done' });

        await updateRiskItem(employee, riskItem, { status: 'open' });

        expect((await employee.callApi(apiRoutes.listRiskItems)).items).toEqual([riskItem]);
    });

    it('returns assessment_superseded after a newer submission', async () => {
        const { employee, question, riskItem } = await createOrganisationWithRisk(server);
        await submitAnswers(employee, [createAnswer(question, 'green')]);

        const response = await updateRiskItem(employee, riskItem, { status: 'resolved' });

        expect(response.body.code).toBe('assessment_superseded');
    });

    it("returns 404 to an administrator for an employee's item", async () => {
        const { owner, riskItem } = await createOrganisationWithRisk(server);

        expect((await updateRiskItem(owner, riskItem, { status: 'resolved' })).status).toBe(404);
    });
});
