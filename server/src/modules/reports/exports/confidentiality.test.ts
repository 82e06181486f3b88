import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addQuestion, createAnswer, submitAnswers } from '../../../../test/assessment-fixtures.ts';
import { getReportText } from '../../../../test/evidence-fixtures.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

async function getRisksText(owner) {
    return (await owner.requestRoute(apiRoutes.exportRisks)).text;
}

/** An employee has answered "Private?" in red, and asked for help with the note "Private note". */
async function createAnsweredQuestion(fields) {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    const [employee, question] = [await addEmployee(), await addQuestion(owner, 'Private', fields)];
    const submitColour = colour => submitAnswers(employee, [createAnswer(question, colour)]);
    await submitColour('amber');
    const assessment = await submitColour('red');
    const body = { kind: 'advice', note: 'Private note' };
    await employee.callApi(apiRoutes.requestAction, { params: assessment.riskItems[0], body });
    const setConfidential = isConfidential =>
        owner.callApi(apiRoutes.updateQuestion, { params: question, body: { ...question, isConfidential } });
    return { owner, addAdministrator, assessment, submitColour, setConfidential };
}

describe.each([
    ["an employer's PDF", getReportText],
    ['risks.csv', getRisksText],
])('%s', (_description, getText) => {
    it('withholds a question of a new section by default', async () => {
        const { owner, assessment } = await createAnsweredQuestion({ section: 'Mental health' });

        const text = await getText(owner, assessment);

        expect(text).toContain('Mental health');
        expect(text).not.toContain('Private');
    });

    it('names a question of a new section that is not confidential', async () => {
        const { owner, assessment } = await createAnsweredQuestion({ section: 'Garden', isConfidential: false });

        expect(await getText(owner, assessment)).toContain('Private red');
    });

    it('withholds a question that became confidential after the answer', async () => {
        const { owner, assessment, setConfidential } = await createAnsweredQuestion();

        await setConfidential(true);

        expect(await getText(owner, assessment)).not.toContain('Private');
    });

    it('withholds an answer that was given while its question was confidential', async () => {
        const { owner, assessment, setConfidential } = await createAnsweredQuestion({ isConfidential: true });

        await setConfidential(false);

        expect(await getText(owner, assessment)).not.toContain('Private');
    });

    it('withholds a carried-over action that was requested in confidence', async () => {
        const { owner, submitColour, setConfidential } = await createAnsweredQuestion({ isConfidential: true });
        await setConfidential(false);

        const assessment = await submitColour('red');

        expect(await getText(owner, assessment)).not.toContain('Private note');
    });

    it('withholds a confidential action whose risk is no longer found', async () => {
        const { owner, submitColour } = await createAnsweredQuestion({ isConfidential: true });

        const assessment = await submitColour('green');

        expect(await getText(owner, assessment)).not.toContain('Private');
    });
});

it('hides from scope workstation an item through which a confidential action was carried', async () => {
    const { addAdministrator, submitColour, setConfidential } = await createAnsweredQuestion({ isConfidential: true });
    await setConfidential(false);
    const { riskItems } = await submitColour('red');
    await submitColour('red');
    const assessor = await addAdministrator({ adminScope: 'workstation' });

    const { status } = await assessor.requestRoute(apiRoutes.getRiskRecord, { params: riskItems[0] });

    expect(status).toBe(404);
});
