import { apiRoutes } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { createAnswer } from '../../../../test/assessment-fixtures.ts';
import { startUpgradedServer } from '../../../../test/released/start-upgraded-server.ts';

const employee = (await startUpgradedServer('1.1.0')).createClient('employee');

it('marks as confidential exactly the released answers outside the workstation sections', async () => {
    const { latest } = await employee.callApi(apiRoutes.getAssessmentState);

    const confidentialAnswers = latest.answers.filter(answer => answer.isConfidential);
    expect(confidentialAnswers.map(answer => answer.section).sort()).toEqual(['Mental health', 'wellbeing']);
});

it('merges a new answer into a released draft', async () => {
    const { draft } = await employee.callApi(apiRoutes.getAssessmentState);
    const { items: questions } = await employee.callApi(apiRoutes.listQuestions);
    const question = questions.find(({ id }) => !draft.answers.some(answer => answer.questionId === id));
    const answer = createAnswer(question, 'green');

    const { answers } = await employee.callApi(apiRoutes.saveDraft, { body: { localId: 'new', answers: [answer] } });

    expect(answers).toMatchObject([...draft.answers, answer]);
});
