import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import {
    createAnswer,
    createOrganisationWithQuestion,
    createOrganisationWithRisk,
    resolveRisk,
    submitAnswers,
} from '../../../../test/assessment-fixtures.ts';
import { downloadRows, getReportText } from '../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

it("gives an administrator's action and confirmation in the risks export and the PDF", async () => {
    const { owner, employee, assessment, riskItem: params } = await createOrganisationWithRisk(server);
    const body = { instruction: 'Fit an alarm', assigneeId: owner.user.id, dueDate: '2027-01-20' };
    await owner.callApi(apiRoutes.assignAction, { params, body });
    const { resolvedAt } = await resolveRisk(employee, params, 'Fitted');

    await owner.callApi(apiRoutes.confirmRisk, { params, body: { resolvedAt } });

    expect(await downloadRows(owner, apiRoutes.exportRisks)).toMatchObject([
        { 'Help requested': 'Set by an administrator', 'What to do': 'Fit an alarm', 'Fix confirmed': '2027-01-13' },
    ]);
    expect(await getReportText(owner, assessment)).toMatch(/What to do Fit an alarm .* Fix confirmed 13 January 2027/);
});

it("ends the validity at the person's own review date in the people export and the PDF", async () => {
    const { owner, employee, assessment } = await createOrganisationWithRisk(server);
    const body = { date: '2027-03-01', previousDate: null };

    await owner.callApi(apiRoutes.setReviewDate, { params: employee.user, body });

    expect((await downloadRows(owner, apiRoutes.exportPeople))[0]).toMatchObject({ 'Valid until': '2027-03-01' });
    expect(await getReportText(owner, assessment)).toContain('Valid until 1 March 2027');
});

it('says in the PDF that a sign-off was in bulk', async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    const assessment = await submitAnswers(employee, [createAnswer(question, 'green')]);

    await owner.callApi(apiRoutes.signOffLowRisk, { body: { assessmentIds: [assessment.id] } });

    expect(await getReportText(owner, assessment)).toContain('Signed off in bulk: low workstation risk');
});

it("prints the assessment's note in the PDF", async () => {
    const { owner, employee, question } = await createOrganisationWithQuestion(server);
    const body = { localId: '1', answers: [createAnswer(question, 'green')], note: 'The room is damp.' };

    const assessment = await employee.callApi(apiRoutes.submitAssessment, { body });

    expect(await getReportText(owner, assessment)).toContain('Anything else? The room is damp.');
});
